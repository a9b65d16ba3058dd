import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { queryKeys } from '@/api/queryKeys';
import { usePlatform } from '@/contexts/PlatformContext';
import { useAuthState } from '@/contexts/SessionContext';
import type { LibraryModel } from '@/services/library';
import { fetchThumbnail, getOfflineThumbnail } from '@/services/thumbnails';

/** Returns the image source of the model's thumbnail, or null while it has none. Also works signed out. */
export function useThumbnail(model: LibraryModel): { uri: string } | null {
  const { files } = usePlatform();
  const { session } = useAuthState();
  const serverPath = model.remote?.thumbnailPath;

  const { data: uri } = useQuery({
    queryKey: queryKeys.thumbnail(model.id, model.offline),
    queryFn: ({ signal }) =>
      !model.offline && session && serverPath
        ? fetchThumbnail(session, model, serverPath, signal)
        : getOfflineThumbnail(files, model),
    enabled: model.status === 'ready',
    networkMode: 'offlineFirst',
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
  });

  return useMemo(() => (uri ? { uri } : null), [uri]);
}
