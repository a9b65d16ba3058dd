import { createApiClient } from '@/api/client';
import type { PlatformServices } from '@/platform/types';
import { abortAllTransfers } from '@/store/transferStore';
import type { ServiceContext } from './context';
import type { StoredCredentials } from './credentials';
import { createQueryClient, persistQueries } from './queryClient';
import { getQueryCachePath, getUserDirectory } from './storage';

export type SessionEndReason = 'signedOut' | 'expired';

export interface ActiveSession extends ServiceContext {
  email: string;
  /** Stops all transfers, and removes the token and the cached server data. Offline copies and queued actions stay. */
  close(reason: SessionEndReason): Promise<void>;
  /** Resolves when `close` has finished. */
  closed: Promise<SessionEndReason>;
}

/** Uses no network. */
export async function openSession(
  platform: PlatformServices,
  apiUrl: string,
  { accessToken, userId, email }: StoredCredentials,
): Promise<ActiveSession> {
  const controller = new AbortController();
  const queryClient = createQueryClient();
  await persistQueries(queryClient, platform.files, getQueryCachePath(userId), controller.signal);

  let resolveClosed: (reason: SessionEndReason) => void;
  const closed = new Promise<SessionEndReason>(resolve => (resolveClosed = resolve));

  async function close(reason: SessionEndReason): Promise<void> {
    if (controller.signal.aborted) {
      return;
    }
    controller.abort();
    for (const file of abortAllTransfers()) {
      void platform.picker.releaseFile(file);
    }
    try {
      await queryClient.cancelQueries();
      await platform.keychain.removeSecret();
      await platform.files.removePath(getQueryCachePath(userId));
      await platform.files.removePath(getUserDirectory('cache', userId));
    } finally {
      resolveClosed(reason);
    }
  }

  const client = createApiClient(apiUrl, { accessToken, onUnauthorized: () => void close('expired') });
  return { userId, email, platform, queryClient, client, close, closed };
}
