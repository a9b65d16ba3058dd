import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Model } from '@/api/types';

/** A model whose package is stored on this device: a download, or an import that exists nowhere else. */
export interface DeviceModel extends Pick<
  Model,
  'id' | 'ownerId' | 'name' | 'origin' | 'dimension' | 'warnings' | 'createdAt'
> {
  packageId: string;
  sourceFormat: string | null;
  sourceSizeBytes: number | null;
  processedSizeBytes: number;
  unpackedSizeBytes: number;
  componentCount: number | null;
  sheetCount: number | null;
}

/** The models of every user of this device. A change to `DeviceModel` needs a new `version` and a `migrate`. */
export const useDeviceIndexStore = create(
  persist<{ models: DeviceModel[] }>(() => ({ models: [] }), {
    name: 'device-index',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function listDeviceModels(): DeviceModel[] {
  return useDeviceIndexStore.getState().models;
}

export function findDeviceModel(modelId: string): DeviceModel | undefined {
  return listDeviceModels().find(model => model.id === modelId);
}

/** Resolves once the index is written to storage. */
async function saveDeviceModels(models: DeviceModel[]): Promise<void> {
  await useDeviceIndexStore.setState({ models });
}

export function addDeviceModel(addedModel: DeviceModel): Promise<void> {
  return saveDeviceModels([addedModel, ...listDeviceModels().filter(model => model.id !== addedModel.id)]);
}

export function renameDeviceModel(modelId: string, name: string): Promise<void> {
  return saveDeviceModels(listDeviceModels().map(model => (model.id === modelId ? { ...model, name } : model)));
}

export function removeDeviceModel(modelId: string): Promise<void> {
  return saveDeviceModels(listDeviceModels().filter(model => model.id !== modelId));
}
