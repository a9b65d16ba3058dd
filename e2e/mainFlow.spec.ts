import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createUser } from './support/api';
import {
  getButton,
  getModelRow,
  getText,
  launchApp,
  openViewer,
  signIn,
  uploadFile,
  waitForStatus,
} from './support/app';
import { calculateColorCoverage, calculateDifference, captureModelArea, expectModelRendered } from './support/canvas';
import { GEARBOX_PATH } from './support/files';

test('a new user uploads a STEP assembly, opens it and orbits it', async ({ page }) => {
  await launchApp(page);
  await signIn(page);
  await uploadFile(page, GEARBOX_PATH);
  await waitForStatus(page, 'gearbox', 'Ready');

  await openViewer(page, 'gearbox');
  await expectModelRendered(page);
  const homeView = await captureModelArea(page);
  expect(calculateColorCoverage(homeView)).toBeGreaterThan(0.05);

  await page.mouse.move(195, 422);
  await page.mouse.down();
  await page.mouse.move(330, 460, { steps: 6 });
  await page.mouse.up();
  await expect.poll(async () => calculateDifference(homeView, await captureModelArea(page))).toBeGreaterThan(0.05);
  await expectModelRendered(page);
});

test('a truncated STEP file fails with its cause and a refund', async ({ page }) => {
  const content = await readFile(GEARBOX_PATH);
  await launchApp(page, await createUser());
  await uploadFile(page, { name: 'Truncated.step', buffer: content.subarray(0, content.length / 2) });

  await waitForStatus(page, 'Truncated', 'Failed');
  await expect(getButton(page, '5 credits')).toBeVisible();
  await getModelRow(page, 'Truncated').click();
  await expect(getText(page, 'The file is damaged')).toBeVisible();
  await expect(getText(page, '1 credit refunded')).toBeVisible();
});

test('the sample test login opens a library with the converted gearbox', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Sample models').click();
  await expect(page.getByRole('button', { name: /gearbox, Ready/i })).toBeVisible({ timeout: 120_000 });
});
