import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useSession } from '@/contexts/SessionContext';
import type { StoragePath } from '@/platform/types';
import { ensurePackage } from '@/services/download';
import type { LibraryModel } from '@/services/library';

/** Resolves the directory of the model's extracted package once per mount. Unmounting cancels its download. */
export function usePackageDirectory(model: LibraryModel): UseQueryResult<StoragePath> {
  const session = useSession();
  return useQuery({
    queryKey: queryKeys.packageDirectory(model.id),
    queryFn: ({ signal }) => ensurePackage(session, model, signal),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
    refetchOnWindowFocus: false,
    refetchOnReconnect: true,
  });
}
