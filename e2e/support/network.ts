// These use the DevTools protocol, because page.route would copy the body of a large upload into the test process.
import type { Page } from '@playwright/test';
import { API_URL } from './settings';

/** Delays the API requests that match `pathPattern` until the returned function is called. */
export async function holdRequests(page: Page, pathPattern: string): Promise<() => Promise<void>> {
  const session = await page.context().newCDPSession(page);
  await session.send('Fetch.enable', { patterns: [{ urlPattern: API_URL + pathPattern }] });
  return async () => {
    await session.send('Fetch.disable');
  };
}

export async function limitBandwidth(page: Page, bytesPerSecond: number): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: bytesPerSecond,
    uploadThroughput: bytesPerSecond,
  });
}
