// Operates the review tools of the 3D and 2D viewers.
import { expect, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { getButton } from './app';
import { chooseMenuItem, type Point } from './viewer';

export function getMeasureResult(page: Page): Locator {
  return page.getByRole('group', { name: 'Measure' }).getByRole('status');
}

export async function tapPoints(page: Page, ...points: Point[]): Promise<void> {
  for (const { x, y } of points) {
    await page.touchscreen.tap(x, y);
  }
}

/** The Saved views card must be open. */
export async function saveView(page: Page, name: string): Promise<void> {
  await getButton(page, 'Save this view').tap();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('radio', { name })).toBeChecked();
}

export async function shareSnapshot(page: Page): Promise<PNG> {
  await chooseMenuItem(page, 'More', 'Snapshot');
  const [file] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share').tap()]);
  return PNG.sync.read(await readFile(await file.path()));
}
