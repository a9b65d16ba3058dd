import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, QueryClient, type Query } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { isTransientError } from '@/api/client';
import { queryKeys } from '@/api/queryKeys';
import type { FileService, StoragePath } from '@/platform/types';

const PERSISTED_QUERY_KEYS = [queryKeys.models, queryKeys.account, queryKeys.credits, queryKeys.formats];
/** Changing this discards persisted queries. Change it when a persisted response gains a required field. */
const QUERY_CACHE_VERSION = '1';

/** For a query that reads the device's storage: it runs offline, and is read again on each mount. */
export const DEVICE_QUERY_OPTIONS = { networkMode: 'always', gcTime: 0, retry: false } as const;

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

function isPersistedQuery(query: Query): boolean {
  return query.state.data !== undefined && PERSISTED_QUERY_KEYS.some(queryKey => matchQuery({ queryKey }, query));
}

/**
 * Restores server data from `path`, and saves it there on each change until `signal` aborts. It is stored in a file
 * because AsyncStorage on Android cannot read a value above 2 MB, the size of a list of about 2,000 models.
 */
export async function persistQueries(
  queryClient: QueryClient,
  files: FileService,
  path: StoragePath,
  signal: AbortSignal,
): Promise<void> {
  const storage = {
    getItem: async () => ((await files.exists(path)) ? files.readText(path) : null),
    async setItem(_key: string, value: string) {
      if (!signal.aborted) {
        await files.writeFile(path, value);
      }
    },
    removeItem: () => files.removePath(path),
  };
  const options = { queryClient, persister: createAsyncStoragePersister({ storage }), buster: QUERY_CACHE_VERSION };

  // An unreadable file is removed by the library, and its content is fetched again.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  await queryClient.invalidateQueries();

  // Filtered by query, because every thumbnail that scrolls into view would otherwise serialise the whole library.
  queryClient.getQueryCache().subscribe(event => {
    if (event.type === 'updated' && event.action.type === 'success' && isPersistedQuery(event.query)) {
      void persistQueryClientSave({ ...options, dehydrateOptions: { shouldDehydrateQuery: isPersistedQuery } });
    }
  });
}
