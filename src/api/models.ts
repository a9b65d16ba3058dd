import type { PickedFile, StoragePath, TransferService } from '@/platform/types';
import { hasErrorCode, type ApiClient } from './client';
import { createTransferConfig, type TransferOptions } from './transferAdapter';
import type { CreatedModel, CreateModelRequest, Model, ModelPage } from './types';

const PAGE_SIZE = 500;

/** Fetches every page, newest model first. */
export async function listModels(client: ApiClient, signal: AbortSignal): Promise<Model[]> {
  const models: Model[] = [];
  let cursor: string | null = null;
  do {
    const page: ModelPage = (await client.get('/models', { params: { cursor, limit: PAGE_SIZE }, signal })).data;
    models.push(...page.models);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return models;
}

export async function getModel(client: ApiClient, modelId: string): Promise<Model> {
  return (await client.get<Model>(`/models/${modelId}`)).data;
}

export async function createModel(
  client: ApiClient,
  request: CreateModelRequest,
  idempotencyKey: string,
): Promise<CreatedModel> {
  return (await client.post<CreatedModel>('/models', request, { headers: { 'Idempotency-Key': idempotencyKey } })).data;
}

/** Returns the relative form of the `uploadUrl` that `createModel` answers. */
export function getUploadPath(modelId: string): string {
  return `/models/${modelId}/source`;
}

export async function uploadSource(
  client: ApiClient,
  transfers: TransferService,
  uploadUrl: string,
  file: PickedFile,
  options: TransferOptions,
): Promise<void> {
  const config = createTransferConfig(request => transfers.uploadFile(file, request), options);
  await client.put(uploadUrl, undefined, config);
}

/** `serverPath` is the `processedPath` or `thumbnailPath` of a model. */
export async function downloadModelFile(
  client: ApiClient,
  transfers: TransferService,
  serverPath: string,
  destination: StoragePath,
  options: TransferOptions,
): Promise<void> {
  const config = createTransferConfig(request => transfers.downloadFile(destination, request), options);
  await client.get(serverPath, config);
}

export async function startJob(client: ApiClient, modelId: string, signal: AbortSignal): Promise<Model> {
  return (await client.post<Model>(`/models/${modelId}/jobs`, undefined, { signal })).data;
}

export async function retryJob(
  client: ApiClient,
  modelId: string,
  idempotencyKey: string,
  rootPath?: string,
): Promise<Model> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return (await client.post<Model>(`/models/${modelId}/retry`, { rootPath }, { headers })).data;
}

export async function renameModel(client: ApiClient, modelId: string, name: string): Promise<Model> {
  return (await client.patch<Model>(`/models/${modelId}`, { name })).data;
}

/** Succeeds if the model is already deleted. */
export async function deleteModel(client: ApiClient, modelId: string): Promise<void> {
  try {
    await client.delete(`/models/${modelId}`);
  } catch (error) {
    if (!hasErrorCode(error, 'NOT_FOUND')) {
      throw error;
    }
  }
}
