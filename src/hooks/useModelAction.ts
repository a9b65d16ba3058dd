import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import type { LibraryModel } from '@/services/library';
import { performAction } from '@/services/modelActions';
import type { ModelAction } from '@/store/actionQueueStore';

const QUEUED_MESSAGES = {
  rename: "Renamed. It will sync when you're back online.",
  retry: "The retry will start when you're back online.",
  delete: "Deleted here. It will be removed from the cloud when you're back online.",
};

/** Renames, retries or deletes `model`, and tells the user if the action has to wait for a connection. */
export function useModelAction(model: LibraryModel): UseMutationResult<unknown, Error, ModelAction> {
  const session = useSession();
  const showToast = useToast();
  return useMutation({
    mutationFn: (action: ModelAction) => performAction(session, model, action),
    onSuccess(outcome, action) {
      if (outcome === 'queued') {
        showToast(QUEUED_MESSAGES[action.type]);
      } else if (action.type === 'delete') {
        showToast(model.status === 'uploading' ? 'Upload cancelled and credits refunded' : 'Model deleted', 'success');
      }
    },
  });
}
