import { createModel, getUploadPath, startJob, uploadSource } from '@/api/models';
import { queryKeys } from '@/api/queryKeys';
import type { PickedFile } from '@/platform/types';
import { setUpload, useTransferStore } from '@/store/transferStore';
import { calculatePercent } from '@/utils/percent';
import type { ServiceContext } from './context';
import { cacheModel, refreshBalance } from './modelCache';

/** Sends the file and starts the job. A failure marks the upload as interrupted and keeps its reservation. */
async function sendFile(context: ServiceContext, modelId: string, file: PickedFile, uploadUrl: string): Promise<void> {
  const { client, queryClient, platform } = context;
  const controller = new AbortController();
  const { signal } = controller;
  const upload = { file, uploadUrl, controller, percent: 0, isInterrupted: false };
  const releaseWakeLock = platform.acquireWakeLock();

  function onProgress(sentBytes: number): void {
    if (!signal.aborted) {
      setUpload(modelId, { ...upload, percent: calculatePercent(sentBytes, file.sizeBytes) });
    }
  }

  try {
    setUpload(modelId, upload);
    await uploadSource(client, platform.transfers, uploadUrl, file, { signal, onProgress });
    cacheModel(queryClient, await startJob(client, modelId, signal));
    discardUpload(context, modelId);
    platform.triggerHaptic('success');
  } catch {
    if (!signal.aborted) {
      controller.abort();
      setUpload(modelId, { ...upload, isInterrupted: true });
      // The job may have started although its response was lost, or the model may have been deleted elsewhere.
      void queryClient.invalidateQueries({ queryKey: queryKeys.models });
    }
  } finally {
    releaseWakeLock();
  }
}

/**
 * Reserves the credits for `file` and resolves once its transfer has started.
 * Repeating the call with the same `idempotencyKey` reserves nothing more.
 */
export async function startUpload(context: ServiceContext, file: PickedFile, idempotencyKey: string): Promise<void> {
  const { client, queryClient } = context;
  try {
    const request = { fileName: file.name, sourceSizeBytes: file.sizeBytes };
    const { model, uploadUrl } = await createModel(client, request, idempotencyKey);
    cacheModel(queryClient, model);
    void sendFile(context, model.id, file, uploadUrl);
  } catch (error) {
    // The cached balance may be stale, or the reservation may exist although its response was lost.
    refreshBalance(queryClient);
    void queryClient.invalidateQueries({ queryKey: queryKeys.models });
    throw error;
  }
}

/** Sends an interrupted upload again under its existing reservation. */
export function resumeUpload(context: ServiceContext, modelId: string): void {
  const upload = useTransferStore.getState().uploads[modelId];
  if (upload?.isInterrupted) {
    void sendFile(context, modelId, upload.file, upload.uploadUrl);
  }
}

export function resumeAllUploads(context: ServiceContext): void {
  for (const modelId of Object.keys(useTransferStore.getState().uploads)) {
    resumeUpload(context, modelId);
  }
}

/** Continues an upload that an earlier run of the app started, with the file picked again. */
export function restartUpload(context: ServiceContext, modelId: string, file: PickedFile): void {
  void sendFile(context, modelId, file, getUploadPath(modelId));
}

/** Stops the transfer, if one is running, and releases its file. */
export function discardUpload({ platform }: ServiceContext, modelId: string): void {
  const upload = useTransferStore.getState().uploads[modelId];
  if (upload) {
    upload.controller.abort();
    setUpload(modelId, undefined);
    void platform.picker.releaseFile(upload.file);
  }
}
