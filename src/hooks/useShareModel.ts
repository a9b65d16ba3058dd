import { useMutation } from '@tanstack/react-query';
import { useSession } from '@/contexts/SessionContext';
import type { LibraryModel } from '@/services/library';
import { shareModel } from '@/services/share';
import { useErrorToast } from './useErrorToast';

export function useShareModel(model: LibraryModel): { startShare: () => void; isSharing: boolean } {
  const session = useSession();
  const { mutate, isPending } = useMutation({ mutationFn: () => shareModel(session, model), onError: useErrorToast() });
  return {
    isSharing: isPending,
    startShare() {
      if (!isPending) {
        mutate();
      }
    },
  };
}
