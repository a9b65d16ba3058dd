import { create } from 'zustand';
import type { PickedFile } from '@/platform/types';

export interface Upload {
  file: PickedFile;
  uploadUrl: string;
  percent: number;
  /** True after a failure, until the upload is resumed or cancelled. */
  isInterrupted: boolean;
  controller: AbortController;
}

export interface Download {
  phase: 'downloading' | 'unpacking';
  percent: number;
  controller: AbortController;
}

interface TransferState {
  uploads: Partial<Record<string, Upload>>;
  downloads: Partial<Record<string, Download>>;
}

/** The transfers of the current session, by model ID. */
export const useTransferStore = create<TransferState>(() => ({ uploads: {}, downloads: {} }));

export function setUpload(modelId: string, upload: Upload | undefined): void {
  useTransferStore.setState(({ uploads }) => ({ uploads: { ...uploads, [modelId]: upload } }));
}

export function setDownload(modelId: string, download: Download | undefined): void {
  useTransferStore.setState(({ downloads }) => ({ downloads: { ...downloads, [modelId]: download } }));
}

export function abortDownload(modelId: string): void {
  useTransferStore.getState().downloads[modelId]?.controller.abort();
}

/** Returns the picked files of the aborted uploads, which the caller must release. */
export function abortAllTransfers(): PickedFile[] {
  const { uploads, downloads } = useTransferStore.getState();
  for (const transfer of [...Object.values(uploads), ...Object.values(downloads)]) {
    transfer?.controller.abort();
  }
  useTransferStore.setState({ uploads: {}, downloads: {} });
  return Object.values(uploads).flatMap(upload => upload?.file ?? []);
}
