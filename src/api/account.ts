import type { ApiClient } from './client';
import type { Account } from './types';

export async function getAccount(client: ApiClient): Promise<Account> {
  return (await client.get<Account>('/me')).data;
}

export async function deleteAccount(client: ApiClient): Promise<void> {
  await client.delete('/me');
}
