import type { Model, ModelStatus } from '@/api/types';
import type { QueuedAction } from '@/store/actionQueueStore';
import type { DeviceModel } from '@/store/deviceIndexStore';

/** A model as the screens show it: the server's record, the device's copy and the queued actions combined. */
export interface LibraryModel extends Omit<DeviceModel, 'packageId' | 'processedSizeBytes' | 'unpackedSizeBytes'> {
  status: ModelStatus;
  packageId: string | null;
  processedSizeBytes: number | null;
  unpackedSizeBytes: number | null;
  /** True if the package is stored on this device. */
  offline: boolean;
  isRetryQueued: boolean;
  /** Null for an import, and for a download while the server's list is unavailable. */
  remote: Model | null;
}

export function convertDeviceModel(model: DeviceModel): LibraryModel {
  return { ...model, status: 'ready', offline: true, isRetryQueued: false, remote: null };
}

export function isJobActive(status: ModelStatus): boolean {
  return status === 'queued' || status === 'processing';
}

/** Returns the space that the offline copies of `models` occupy. */
export function sumStoredBytes(models: LibraryModel[]): number {
  return models.reduce((total, model) => total + (model.unpackedSizeBytes ?? 0), 0);
}

/** Keeps the identity of unchanged models, so that a poll re-renders one row instead of all. */
const convertedModels = new WeakMap<Model, LibraryModel>();

function convertRemoteModel(remote: Model, offline: boolean): LibraryModel {
  let model = convertedModels.get(remote);
  if (model?.offline !== offline) {
    model = { ...remote, offline, isRetryQueued: false, remote };
    convertedModels.set(remote, model);
  }
  return model;
}

export function mergeLibrary(
  remoteModels: Model[],
  deviceModels: DeviceModel[],
  queue: QueuedAction[],
): LibraryModel[] {
  const modelsById = new Map(deviceModels.map(model => [model.id, convertDeviceModel(model)]));
  for (const remote of remoteModels) {
    modelsById.set(remote.id, convertRemoteModel(remote, modelsById.has(remote.id)));
  }
  for (const { modelId, action } of queue) {
    const model = modelsById.get(modelId);
    if (action.type === 'delete') {
      modelsById.delete(modelId);
    } else if (model) {
      modelsById.set(
        modelId,
        action.type === 'rename' ? { ...model, name: action.name } : { ...model, isRetryQueued: true },
      );
    }
  }
  return [...modelsById.values()];
}
