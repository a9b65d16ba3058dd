import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { isTransientError } from '@/api/client';
import { queryKeys } from '@/api/queryKeys';
import type { FileService } from '@/platform/types';
import { getQueryCachePath } from './storage';

const PERSISTED_QUERY_KEYS = [queryKeys.models, queryKeys.account, queryKeys.credits, queryKeys.formats];
/** Changing this discards persisted queries. Change it when a persisted response gains a required field. */
const QUERY_CACHE_VERSION = '1';

export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        staleTime: 30_000,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // Mutations fail instead of pausing while offline. What may wait goes through the persisted action queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Persists the user's server data for offline use until `sessionSignal` aborts. It is stored in a file because
 * AsyncStorage on Android cannot read a value above 2 MB, which a list of 2,000 models exceeds.
 */
export function createPersistOptions(files: FileService, userId: string, sessionSignal: AbortSignal): PersistOptions {
  const path = getQueryCachePath(userId);
  const storage = {
    getItem: async () => ((await files.exists(path)) ? files.readText(path) : null),
    async setItem(_key: string, value: string) {
      if (!sessionSignal.aborted) {
        await files.writeFile(path, value);
      }
    },
    removeItem: () => files.removePath(path),
  };
  return {
    persister: createAsyncStoragePersister({ storage }),
    buster: QUERY_CACHE_VERSION,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.state.data !== undefined && PERSISTED_QUERY_KEYS.some(queryKey => matchQuery({ queryKey }, query)),
    },
  };
}
