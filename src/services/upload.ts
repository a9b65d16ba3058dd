import { notifyManager } from '@tanstack/react-query';
import { hasErrorCode } from '@/api/client';
import { createModel, getUploadPath, startJob, uploadSource } from '@/api/models';
import { queryKeys } from '@/api/queryKeys';
import type { Model } from '@/api/types';
import type { PickedFile } from '@/platform/types';
import { setUpload, useTransferStore, type Upload } from '@/store/transferStore';
import { calculatePercent } from '@/utils/percent';
import type { ServiceContext } from './context';
import { cacheModel, refreshBalance } from './modelCache';

/** Resolves with the queued model. */
type UploadStrategy = (context: ServiceContext, modelId: string, upload: Upload) => Promise<Model>;

const sendFile: UploadStrategy = async ({ client, platform }, modelId, upload) => {
  const { signal } = upload.controller;

  function onProgress(sentBytes: number): void {
    if (!signal.aborted) {
      setUpload(modelId, { ...upload, percent: calculatePercent(sentBytes, upload.file.sizeBytes) });
    }
  }

  await uploadSource(client, platform.transfers, upload.uploadUrl, upload.file, { signal, onProgress });
  return startJob(client, modelId, signal);
};

/** An interruption can come after the server has stored the whole file. */
const sendFileIfMissing: UploadStrategy = async (context, modelId, upload) => {
  try {
    return await startJob(context.client, modelId, upload.controller.signal);
  } catch (error) {
    if (!hasErrorCode(error, 'UPLOAD_INCOMPLETE')) {
      throw error;
    }
    return sendFile(context, modelId, upload);
  }
};

/** Tracks an upload in the transfer store. A failure marks it as interrupted and keeps its reservation. */
async function runUpload(
  context: ServiceContext,
  modelId: string,
  { file, uploadUrl }: Pick<Upload, 'file' | 'uploadUrl'>,
  strategy: UploadStrategy,
): Promise<void> {
  const { queryClient, platform } = context;
  const controller = new AbortController();
  const upload = { file, uploadUrl, controller, percent: 0, isInterrupted: false };
  const releaseWakeLock = platform.acquireWakeLock();
  try {
    setUpload(modelId, upload);
    cacheModel(queryClient, await strategy(context, modelId, upload));
    // After the screens have the new status: a model that is uploading without a transfer is shown as unfinished.
    notifyManager.schedule(() => discardUpload(context, modelId));
    platform.triggerHaptic('success');
  } catch {
    if (!controller.signal.aborted) {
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
    void runUpload(context, model.id, { file, uploadUrl }, sendFile);
  } catch (error) {
    // The cached balance may be stale, or the reservation may exist although its response was lost.
    refreshBalance(queryClient);
    void queryClient.invalidateQueries({ queryKey: queryKeys.models });
    throw error;
  }
}

/** Continues an interrupted upload under its existing reservation. */
export function resumeUpload(context: ServiceContext, modelId: string): void {
  const upload = useTransferStore.getState().uploads[modelId];
  if (upload?.isInterrupted) {
    void runUpload(context, modelId, upload, sendFileIfMissing);
  }
}

export function resumeAllUploads(context: ServiceContext): void {
  for (const modelId of Object.keys(useTransferStore.getState().uploads)) {
    resumeUpload(context, modelId);
  }
}

/** Continues an upload that an earlier run of the app started, with the file picked again. */
export function restartUpload(context: ServiceContext, modelId: string, file: PickedFile): void {
  void runUpload(context, modelId, { file, uploadUrl: getUploadPath(modelId) }, sendFileIfMissing);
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
