import type { QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/client';
import { getModel, listModels } from '@/api/models';
import { queryKeys } from '@/api/queryKeys';
import type { Model } from '@/api/types';
import { listDeviceModels, renameDeviceModel } from '@/store/deviceIndexStore';
import type { ServiceContext } from './context';
import { isJobActive } from './library';
import { removeModelData } from './offlineCopies';

export function getCachedModels(queryClient: QueryClient): Model[] {
  return queryClient.getQueryData<Model[]>(queryKeys.models) ?? [];
}

export function refreshBalance(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.account });
  void queryClient.invalidateQueries({ queryKey: queryKeys.credits });
}

function writeCachedModels(queryClient: QueryClient, models: Model[]): void {
  // A fetch in flight may predate this change, and a list that failed to load is incomplete.
  const state = queryClient.getQueryState(queryKeys.models);
  const needsRefetch = state?.fetchStatus === 'fetching' || state?.status !== 'success';
  queryClient.setQueryData(queryKeys.models, models);
  if (needsRefetch) {
    void queryClient.invalidateQueries({ queryKey: queryKeys.models });
  }
  refreshBalance(queryClient);
}

/** Stores the server's response to a mutation of `updated`. */
export function cacheModel(queryClient: QueryClient, updated: Model): void {
  const models = getCachedModels(queryClient);
  const isListed = models.some(model => model.id === updated.id);
  writeCachedModels(queryClient, isListed ? replaceModel(models, updated) : [updated, ...models]);
}

export function removeCachedModel(queryClient: QueryClient, modelId: string): void {
  const remainingModels = getCachedModels(queryClient).filter(model => model.id !== modelId);
  writeCachedModels(queryClient, remainingModels);
}

function replaceModel(models: Model[], updated: Model): Model[] {
  return models.map(model => (model.id === updated.id ? updated : model));
}

/** Fetches the user's models, and applies the renames and deletions made on other devices to the offline copies. */
export async function syncModels({ client, platform, userId }: ServiceContext, signal: AbortSignal): Promise<Model[]> {
  // Read before the request, so that a model downloaded meanwhile is not mistaken for a deleted one.
  const downloads = listDeviceModels().filter(model => model.ownerId === userId && model.origin === 'upload');
  const models = await listModels(client, signal);
  const namesById = new Map(models.map(model => [model.id, model.name]));
  for (const download of downloads) {
    const name = namesById.get(download.id);
    if (name === undefined) {
      await removeModelData(platform.files, download);
    } else if (name !== download.name) {
      await renameDeviceModel(download.id, name);
    }
  }
  return models;
}

/** Fetches one model into the cached list. Returns null if it no longer exists. */
export async function pollJob({ client, queryClient }: ServiceContext, modelId: string): Promise<Model | null> {
  try {
    const model = await getModel(client, modelId);
    queryClient.setQueryData<Model[]>(queryKeys.models, models => models && replaceModel(models, model));
    if (!isJobActive(model.status)) {
      refreshBalance(queryClient);
    }
    return model;
  } catch (error) {
    if (!hasErrorCode(error, 'NOT_FOUND')) {
      throw error;
    }
    removeCachedModel(queryClient, modelId);
    return null;
  }
}
