import type { FileService, StoragePath } from '@/platform/types';
import { removeQueuedActions } from '@/store/actionQueueStore';
import { addDeviceModel, listDeviceModels, removeDeviceModel, type DeviceModel } from '@/store/deviceIndexStore';
import { abortDownload } from '@/store/transferStore';
import { removeSavedViews } from '@/store/savedViewStore';
import { removeViewerState } from '@/store/viewerStateStore';
import { createKeyedMutex } from '@/utils/mutex';
import {
  getPackageDirectory,
  getPackagesDirectory,
  getShareDirectory,
  getStagingDirectory,
  getThumbnailPath,
  getUserDirectory,
  STORAGE_ROOTS,
  withTemporaryDirectory,
  type ModelKey,
} from './storage';

// A package directory appears and disappears by one rename, and its index entry is written first and removed last.
// The only inconsistency that a killed process can leave is therefore an index entry without a directory.

/** Serialises the operations on the files of one model, keyed by model ID. */
export const withModelLock = createKeyedMutex();

/** `extractedDirectory` must be under the `documents` root. */
export async function saveOfflineCopy(
  files: FileService,
  model: DeviceModel,
  extractedDirectory: StoragePath,
): Promise<void> {
  const destination = getPackageDirectory('documents', model);
  try {
    await addDeviceModel(model);
    if (!(await files.exists(destination))) {
      await files.movePath(extractedDirectory, destination);
    }
  } catch (error) {
    await removeDeviceModel(model.id);
    throw error;
  }
}

function removeOfflineCopy(files: FileService, model: ModelKey): Promise<void> {
  abortDownload(model.id);
  return withModelLock(model.id, async () => {
    const directory = getPackageDirectory('documents', model);
    if (await files.exists(directory)) {
      await withTemporaryDirectory(files, 'documents', temporaryDirectory =>
        files.movePath(directory, temporaryDirectory),
      );
    }
    await removeDeviceModel(model.id);
  });
}

/** Removes everything that the device holds about `model`. */
export async function removeModelData(files: FileService, model: ModelKey): Promise<void> {
  await removeOfflineCopy(files, model);
  await files.removePath(getPackageDirectory('cache', model));
  await files.removePath(getThumbnailPath(model));
  await files.removePath(`${getShareDirectory(model.ownerId)}/${model.id}`);
  await removeViewerState(model.id);
  await removeSavedViews(model.id);
}

/** Removes a download, which keeps its viewer state, or deletes an import, which has no other copy. */
export function removeFromDevice(files: FileService, model: ModelKey & Pick<DeviceModel, 'origin'>): Promise<void> {
  return model.origin === 'shared' ? removeModelData(files, model) : removeOfflineCopy(files, model);
}

export async function removeCachedPackages(files: FileService, userId: string): Promise<void> {
  await files.removePath(getPackagesDirectory('cache', userId));
  await files.removePath(getShareDirectory(userId));
}

export async function removeUserModels(files: FileService, userId: string): Promise<void> {
  for (const model of listDeviceModels().filter(({ ownerId }) => ownerId === userId)) {
    await removeFromDevice(files, model);
  }
}

/** Removes everything that the device holds about a user. `modelIds` are the user's models on the server. */
export async function removeUserData(files: FileService, userId: string, modelIds: string[]): Promise<void> {
  await removeUserModels(files, userId);
  await removeQueuedActions(queued => queued.userId === userId);
  await Promise.all(modelIds.flatMap(modelId => [removeViewerState(modelId), removeSavedViews(modelId)]));
  await Promise.all(STORAGE_ROOTS.map(root => files.removePath(getUserDirectory(root, userId))));
}

/** Discards what a killed process left unfinished. Must complete before any other file operation starts. */
export async function recoverStorage(files: FileService): Promise<void> {
  await Promise.all(STORAGE_ROOTS.map(root => files.removePath(getStagingDirectory(root))));
  await Promise.all(
    listDeviceModels().map(async model => {
      if (!(await files.exists(getPackageDirectory('documents', model)))) {
        await removeDeviceModel(model.id);
      }
    }),
  );
}
