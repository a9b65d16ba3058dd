import { createApiClient } from '@/api/client';
import type { PlatformServices } from '@/platform/types';
import { abortAllTransfers } from '@/store/transferStore';
import type { ServiceContext } from './context';
import type { StoredCredentials } from './credentials';
import { createPersistOptions, createQueryClient, type PersistOptions } from './queryClient';
import { getQueryCachePath, getUserDirectory } from './storage';

export type SessionEndReason = 'signedOut' | 'expired';

export interface ActiveSession extends ServiceContext {
  email: string;
  persistOptions: PersistOptions;
  /** Stops all transfers, and removes the token and the cached server data. Offline copies and queued actions stay. */
  close(reason: SessionEndReason): Promise<void>;
}

export function openSession(
  platform: PlatformServices,
  apiUrl: string,
  { accessToken, userId, email }: StoredCredentials,
  onClose: (reason: SessionEndReason) => void,
): ActiveSession {
  const controller = new AbortController();
  const queryClient = createQueryClient();

  async function close(reason: SessionEndReason): Promise<void> {
    if (controller.signal.aborted) {
      return;
    }
    controller.abort();
    abortAllTransfers();
    try {
      await queryClient.cancelQueries();
      await platform.keychain.removeSecret();
      await platform.files.removePath(getQueryCachePath(userId));
      await platform.files.removePath(getUserDirectory('cache', userId));
    } finally {
      onClose(reason);
    }
  }

  return {
    userId,
    email,
    platform,
    queryClient,
    client: createApiClient(apiUrl, { accessToken, onUnauthorized: () => void close('expired') }),
    persistOptions: createPersistOptions(platform.files, userId, controller.signal),
    close,
  };
}
