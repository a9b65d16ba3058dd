import type { Page } from '@playwright/test';
import path from 'node:path';
import { REPOSITORY_ROOT } from '../support/settings';

/** The tests' own viewport and colour scheme come last, so that a capture leaves them as they were. */
const DEVICES = [
  { width: 1194, height: 834, insets: { top: 24, bottom: 20 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];
const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Longer than the app's transitions. */
const SETTLE_TIME_MS = 400;

/** Writes the current state to screenshots/SIZE-SCHEME/`name`.png for each device size and colour scheme. */
export async function captureScreen(
  page: Page,
  name: string,
  waitUntilDrawn?: (page: Page) => Promise<unknown>,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (const { width, height, insets } of DEVICES) {
    await page.setViewportSize({ width, height });
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_TIME_MS);
      await waitUntilDrawn?.(page);
      const outputDirectory = path.join(REPOSITORY_ROOT, 'screenshots', `${width}x${height}-${colorScheme}`);
      await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    }
  }
}
