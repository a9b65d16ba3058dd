// Sets up and inspects server state directly, for tests whose subject is something else.
import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Checkout, CreatedModel, CreditPage, Model, ModelPage, Session } from '../../src/api/types';
import { API_URL } from './settings';

export const CONVERSION_TIMEOUT_MS = 120_000;

export interface TestUser {
  userId: string;
  email: string;
  accessToken: string;
}

/** The path of a file, or a name with content. */
export type TestFile = string | { name: string; buffer: Buffer };

export async function requestApi<Result>(
  user: TestUser | null,
  method: string,
  url: string,
  body?: object,
): Promise<Result> {
  const isFile = body instanceof Uint8Array;
  const response = await fetch(new URL(url, API_URL), {
    method,
    headers: {
      'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
      ...(user && { Authorization: `Bearer ${user.accessToken}` }),
    },
    body: isFile ? body : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} returned status ${response.status}: ${text}`);
  }
  return text && JSON.parse(text);
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export async function readSignInCode(email: string): Promise<string> {
  return (await requestApi<{ code: string }>(null, 'GET', `/dev/sign-in-code?email=${encodeURIComponent(email)}`)).code;
}

export async function createUser(email = createEmail()): Promise<TestUser> {
  await requestApi(null, 'POST', '/auth/code', { email });
  const code = await readSignInCode(email);
  const { accessToken, user } = await requestApi<Session>(null, 'POST', '/auth/session', { email, code });
  return { userId: user.id, email, accessToken };
}

export async function listModels(user: TestUser): Promise<Model[]> {
  return (await requestApi<ModelPage>(user, 'GET', '/models')).models;
}

export function getCredits(user: TestUser): Promise<CreditPage> {
  return requestApi(user, 'GET', '/credits');
}

/** Pays for 20 credits at the test checkout. */
export async function buyCredits(user: TestUser): Promise<void> {
  const { checkoutUrl } = await requestApi<Checkout>(user, 'POST', '/credits/checkout');
  await fetch(checkoutUrl, { method: 'POST' });
}

export async function listServerFiles(modelId: string): Promise<string[]> {
  return (await requestApi<{ files: string[] }>(null, 'GET', `/dev/models/${modelId}/files`)).files;
}

/** Reserves credits for a file without sending it. */
export function reserveUpload(user: TestUser, fileName: string, sourceSizeBytes: number): Promise<CreatedModel> {
  return requestApi(user, 'POST', '/models', { fileName, sourceSizeBytes });
}

export async function startConversion(user: TestUser, file: TestFile): Promise<Model> {
  const { name, buffer } =
    typeof file === 'string' ? { name: path.basename(file), buffer: await readFile(file) } : file;
  const { model, uploadUrl } = await reserveUpload(user, name, buffer.length);
  await requestApi(user, 'PUT', uploadUrl, buffer);
  return requestApi(user, 'POST', `/models/${model.id}/jobs`);
}

/** Uploads `file` and returns its model once it is ready or has failed. */
export async function convertFile(user: TestUser, file: TestFile): Promise<Model> {
  const { id } = await startConversion(user, file);
  const getModel = () => requestApi<Model>(user, 'GET', `/models/${id}`);
  await expect
    .poll(async () => (await getModel()).status, { timeout: CONVERSION_TIMEOUT_MS, intervals: [200] })
    .toMatch(/ready|failed/);
  return getModel();
}

export async function downloadPackage(user: TestUser, model: Model): Promise<Buffer> {
  const response = await fetch(API_URL + model.processedPath, {
    headers: { Authorization: `Bearer ${user.accessToken}` },
  });
  return Buffer.from(await response.arrayBuffer());
}
