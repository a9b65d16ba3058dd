import type { ApiClient } from './client';
import type { Session, SessionRequest, SignInCodeResponse } from './types';

const HEALTH_TIMEOUT_MS = 5000;

export async function isServerReachable(client: ApiClient): Promise<boolean> {
  try {
    await client.get('/healthz', { timeout: HEALTH_TIMEOUT_MS });
    return true;
  } catch {
    return false;
  }
}

export async function requestSignInCode(client: ApiClient, email: string): Promise<SignInCodeResponse> {
  return (await client.post<SignInCodeResponse>('/auth/code', { email })).data;
}

export async function createSession(client: ApiClient, request: SessionRequest): Promise<Session> {
  return (await client.post<Session>('/auth/session', request)).data;
}

export async function deleteSession(client: ApiClient): Promise<void> {
  await client.post('/auth/logout');
}
