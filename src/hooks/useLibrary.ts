import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { queryKeys } from '@/api/queryKeys';
import type { Model } from '@/api/types';
import { useSession } from '@/contexts/SessionContext';
import { mergeLibrary, type LibraryModel } from '@/services/library';
import { syncModels } from '@/services/modelCache';
import { useActionQueueStore } from '@/store/actionQueueStore';
import { useDeviceIndexStore } from '@/store/deviceIndexStore';

/** Returns the signed-in user's models. Those on the device are included whatever the state of `query`. */
export function useLibrary(): { models: LibraryModel[]; query: UseQueryResult<Model[]> } {
  const session = useSession();
  const query = useQuery({ queryKey: queryKeys.models, queryFn: ({ signal }) => syncModels(session, signal) });
  const deviceModels = useDeviceIndexStore(state => state.models);
  const queue = useActionQueueStore(state => state.queue);

  const models = useMemo(() => {
    const ownDeviceModels = deviceModels.filter(model => model.ownerId === session.userId);
    return mergeLibrary(query.data ?? [], ownDeviceModels, queue);
  }, [query.data, deviceModels, queue, session.userId]);

  return { models, query };
}

/** Returns the model that the current screen shows, and leaves the screen once the model is deleted. */
export function useRouteModel(modelId: string): LibraryModel | undefined {
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();
  const model = useLibrary().models.find(({ id }) => id === modelId);
  const isDeleted = model === undefined;

  useEffect(() => {
    if (isDeleted && isScreenFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isScreenFocused, navigation]);

  return model;
}
