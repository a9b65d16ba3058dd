import { expect, type Page, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { createUser } from './support/api';
import { getButton, getText, launchApp, openViewer } from './support/app';
import { calculateDifference } from './support/canvas';
import { deliverFile } from './support/device';
import { saveView } from './support/review';
import { chooseMenuItem, chooseOption, dragSlider, openModel } from './support/viewer';
import { createBox } from './support/viewerModels';
import { capturePicture } from './support/viewerPicture';

const PAIR = [createBox('Left', 'green', [10, 10, 10]), createBox('Right', 'blue', [10, 10, 10], [17, 0, 0])];

/** Saves an exploded, cut view from the top as "Section", and returns its picture. */
async function saveSectionView(page: Page) {
  await openModel(page, PAIR);
  await getButton(page, 'Cut').tap();
  await getButton(page, 'Explode').tap();
  await dragSlider(page, 'Explode distance', 1);
  await chooseMenuItem(page, 'Standard views', 'Top');
  await chooseMenuItem(page, 'More', 'Saved views');
  await saveView(page, 'Section');
  return capturePicture(page);
}

test('a saved view restores the picture after a restart', async ({ page }) => {
  const expected = await saveSectionView(page);
  await getButton(page, 'Clear: 1 cut').tap();
  await getButton(page, 'Clear: Exploded 100%').tap();
  await capturePicture(page);
  await page.reload();
  await openViewer(page, 'Model');
  await chooseMenuItem(page, 'More', 'Saved views');
  expect(calculateDifference(expected, await capturePicture(page))).toBeGreaterThan(0.05);

  await chooseOption(page, 'Section');

  expect(calculateDifference(expected, await capturePicture(page))).toBeLessThan(0.001);
});

test('saved views travel in a shared package', async ({ page, context }) => {
  const expected = await saveSectionView(page);
  const [sharedFile] = await Promise.all([page.waitForEvent('download'), chooseMenuItem(page, 'More', 'Share')]);

  const recipientPage = await context.browser()!.newPage();
  await launchApp(recipientPage, await createUser());
  await expect(getButton(recipientPage, 'Upload')).toBeVisible();
  await deliverFile(recipientPage, await readFile(await sharedFile.path()));
  await getButton(recipientPage, 'Open viewer').tap();
  await chooseMenuItem(recipientPage, 'More', 'Saved views');
  await chooseOption(recipientPage, 'Section');

  expect(calculateDifference(expected, await capturePicture(recipientPage))).toBeLessThan(0.001);
  await recipientPage.close();
});

test('a view is deleted after a confirmation', async ({ page }) => {
  await openModel(page, PAIR);
  await chooseMenuItem(page, 'More', 'Saved views');
  await saveView(page, 'Overview');

  await getButton(page, 'Edit view').tap();
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Delete view').tap();

  await expect(getText(page, /^No views yet/)).toBeVisible();
});
