import { z } from 'zod';
import type { KeychainService } from '@/platform/types';

const credentialsSchema = z.object({ accessToken: z.string(), userId: z.string(), email: z.string() });

export type StoredCredentials = z.infer<typeof credentialsSchema>;

/** Returns null if nothing is stored, or if the entry is unreadable, as after Android resets its keystore. */
export async function readCredentials(keychain: KeychainService): Promise<StoredCredentials | null> {
  try {
    const secret = await keychain.readSecret();
    return secret === null ? null : credentialsSchema.parse(JSON.parse(secret));
  } catch {
    return null;
  }
}

export function writeCredentials(keychain: KeychainService, credentials: StoredCredentials): Promise<void> {
  return keychain.writeSecret(JSON.stringify(credentials));
}
