import type { LibraryModel } from '@/services/library';
import { useTransferStore } from '@/store/transferStore';

export interface ModelProgress {
  label: string;
  percent: number;
}

/** Returns the progress of the upload, conversion or download that is running for `model`, if any. */
export function useModelProgress(model: LibraryModel): ModelProgress | null {
  const upload = useTransferStore(state => state.uploads[model.id]);
  const download = useTransferStore(state => state.downloads[model.id]);

  if (model.status === 'uploading' && upload && !upload.isInterrupted) {
    return { label: 'Uploading', percent: upload.percent };
  }
  if (model.status === 'processing') {
    return { label: 'Processing', percent: model.remote?.progress ?? 0 };
  }
  if (download) {
    return { label: download.phase === 'downloading' ? 'Downloading' : 'Unpacking', percent: download.percent };
  }
  return null;
}
