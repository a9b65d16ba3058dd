import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import type { SavedView } from '@/domain/review/savedViews';
import { DEVICE_QUERY_OPTIONS } from '@/services/queryClient';
import { loadSavedViews, updateSavedViews } from '@/store/savedViewStore';

export function useSavedViews(modelId: string) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.savedViews(modelId);
  const query = useQuery({ ...DEVICE_QUERY_OPTIONS, queryKey, queryFn: () => loadSavedViews(modelId) });
  const update = useMutation({
    mutationFn: (change: (views: SavedView[]) => SavedView[]) => updateSavedViews(modelId, change),
    onSuccess: views => queryClient.setQueryData(queryKey, views),
  });
  return { query, update };
}
