// Plays the part of the operating system.
import type { Page } from '@playwright/test';
import { PREVIEW_URL } from './settings';

/** The preview's own files stay available, as an installed app's do, so `page.reload()` is a cold start. */
export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  // A page served by a route has no IP address, so Chromium asks before it may reach the test server again.
  await page.context().grantPermissions(['local-network-access'], { origin: PREVIEW_URL });
  await page.route(`${PREVIEW_URL}/**`, async route => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ body, contentType: response.headers.get('Content-Type')! });
  });
  await page.context().setOffline(isEnabled);
}

export async function setForeground(page: Page, isForeground: boolean): Promise<void> {
  await page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isForeground ? 'visible' : 'hidden',
  );
}

/** Hands `content` to the app as a mail or chat app does: without an extension, and with a generic type. */
export async function deliverFile(page: Page, content: Uint8Array): Promise<void> {
  await page.evaluate(base64 => {
    const bytes = Uint8Array.from(atob(base64), character => character.charCodeAt(0));
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File([bytes], 'attachment', { type: 'application/octet-stream' }));
    window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  }, Buffer.from(content).toString('base64'));
}

/** Lists the paths in the device's storage that contain `substring`. */
export function listDeviceFiles(page: Page, substring: string): Promise<string[]> {
  return page.evaluate(
    expected =>
      new Promise<string[]>(resolve => {
        const opening = indexedDB.open('keyval-store');
        opening.onsuccess = () => {
          const request = opening.result.transaction('keyval').objectStore('keyval').getAllKeys();
          request.onsuccess = () => resolve(request.result.map(String).filter(path => path.includes(expected)));
        };
      }),
    substring,
  );
}
