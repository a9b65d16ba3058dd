import type { PlatformServices } from '@/platform/types';
import { useActionQueueStore } from '@/store/actionQueueStore';
import { useDeviceIndexStore } from '@/store/deviceIndexStore';
import { setHasPendingFiles } from '@/store/incomingFileStore';
import { usePreferencesStore } from '@/store/preferencesStore';
import { readCredentials, type StoredCredentials } from './credentials';
import { recoverStorage } from './offlineCopies';
import { INCOMING_DIRECTORY } from './storage';

/** Loads all that the first screen needs from the device, without using the network. Returns the stored session. */
export async function restoreDeviceState({ files, keychain }: PlatformServices): Promise<StoredCredentials | null> {
  await Promise.all(
    [usePreferencesStore, useDeviceIndexStore, useActionQueueStore].map(store => store.persist.rehydrate()),
  );
  await recoverStorage(files);
  setHasPendingFiles((await files.listDirectory(INCOMING_DIRECTORY)).length > 0);
  return readCredentials(keychain);
}
