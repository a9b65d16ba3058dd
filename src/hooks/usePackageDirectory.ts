import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useSession } from '@/contexts/SessionContext';
import type { StoragePath } from '@/platform/types';
import { ensurePackage } from '@/services/download';
import type { LibraryModel } from '@/services/library';
import { DEVICE_QUERY_OPTIONS } from '@/services/queryClient';

/** Resolves the directory of the model's extracted package once per mount. Unmounting cancels its download. */
export function usePackageDirectory(model: LibraryModel): UseQueryResult<StoragePath> {
  const session = useSession();
  return useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: queryKeys.packageDirectory(model.id),
    queryFn: ({ signal }) => ensurePackage(session, model, signal),
    staleTime: Infinity,
    refetchOnWindowFocus: false,
    refetchOnReconnect: true,
  });
}
