import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useSession } from '@/contexts/SessionContext';
import { isJobActive, type LibraryModel } from '@/services/library';
import { pollJob } from '@/services/modelCache';

const POLL_INTERVAL_MS = 5000;

/** Polls the active jobs among `visibleModels`. React Query pauses it offline and in the background. */
export function useJobPolling(visibleModels: LibraryModel[]): void {
  const session = useSession();
  const isScreenFocused = useIsFocused();
  const polledModels = isScreenFocused ? visibleModels.filter(model => isJobActive(model.status)) : [];

  useQueries({
    queries: polledModels.map(model => ({
      queryKey: queryKeys.job(model.id),
      queryFn: () => pollJob(session, model.id),
      initialData: model.remote,
      refetchInterval: POLL_INTERVAL_MS,
      retry: false,
      gcTime: 0,
      notifyOnChangeProps: [],
    })),
  });
}
