import type { PlatformServices } from '@/platform/types';
import { useActionQueueStore } from '@/store/actionQueueStore';
import { useDeviceIndexStore } from '@/store/deviceIndexStore';
import { setHasPendingFiles } from '@/store/incomingFileStore';
import { usePreferencesStore } from '@/store/preferencesStore';
import { readCredentials } from './credentials';
import { recoverStorage } from './offlineCopies';
import { openSession, type ActiveSession } from './session';
import { INCOMING_DIRECTORY } from './storage';

const PERSISTED_STORES = [usePreferencesStore, useDeviceIndexStore, useActionQueueStore];

/** Loads all that the first screen needs from the device, without using the network. Returns the stored session. */
export async function restoreDeviceState(platform: PlatformServices, apiUrl: string): Promise<ActiveSession | null> {
  await Promise.all(PERSISTED_STORES.map(store => store.persist.rehydrate()));
  await recoverStorage(platform.files);
  setHasPendingFiles((await platform.files.listDirectory(INCOMING_DIRECTORY)).length > 0);
  const credentials = await readCredentials(platform.keychain);
  return credentials && openSession(platform, apiUrl, credentials);
}
