import type { ModelStatus } from '@/api/types';
import type { LibraryModel } from '@/services/library';
import { useTransferStore } from '@/store/transferStore';
import { useIsOnline } from './useIsOnline';

export type DisplayStatus = ModelStatus | 'interrupted' | 'needsConnection';

/** Returns the model's status, unless the state of this device overrides it. */
export function useDisplayStatus(model: LibraryModel): DisplayStatus {
  const isOnline = useIsOnline();
  const isInterrupted = useTransferStore(state => state.uploads[model.id]?.isInterrupted);
  if (!isOnline && !model.offline) {
    return 'needsConnection';
  }
  return model.status === 'uploading' && isInterrupted ? 'interrupted' : model.status;
}
