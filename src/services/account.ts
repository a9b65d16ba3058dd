import { deleteAccount } from '@/api/account';
import { deleteSession } from '@/api/auth';
import { getCachedModels } from './modelCache';
import { removeUserData, removeUserModels } from './offlineCopies';
import type { ActiveSession } from './session';

/** Works offline too: the token is then only removed from the device, and expires on the server. */
export async function signOut(session: ActiveSession, options: { removeModels: boolean }): Promise<void> {
  if (options.removeModels) {
    await removeUserModels(session.platform.files, session.userId);
  }
  await session.close('signedOut');
  await deleteSession(session.client).catch(() => undefined);
}

/** Deletes the account on the server and, only if that succeeds, all of its data on this device. */
export async function deleteAccountAndData(session: ActiveSession): Promise<void> {
  const modelIds = getCachedModels(session.queryClient).map(model => model.id);
  await deleteAccount(session.client);
  await session.close('signedOut');
  await removeUserData(session.platform.files, session.userId, modelIds);
}
