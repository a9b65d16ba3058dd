import type { ApiClient } from './client';
import type { Checkout, CreditPage } from './types';

export async function getCredits(client: ApiClient, cursor: string | null): Promise<CreditPage> {
  return (await client.get<CreditPage>('/credits', { params: { cursor } })).data;
}

export async function createCheckout(client: ApiClient): Promise<Checkout> {
  return (await client.post<Checkout>('/credits/checkout')).data;
}
