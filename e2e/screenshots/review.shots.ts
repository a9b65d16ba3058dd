import { test } from '@playwright/test';
import { getButton } from '../support/app';
import { openDrawing, PLAN_PATH } from '../support/drawing';
import { saveView, tapPoints } from '../support/review';
import { chooseMenuItem, chooseOption, openSample } from '../support/viewer';
import { capturePicture } from '../support/viewerPicture';
import { captureScreen } from './capture';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('review: measure and snapshot', async ({ page }) => {
  await openSample(page, 'house.ifc');
  await chooseMenuItem(page, 'More', 'Measure');
  await capturePicture(page);
  await tapPoints(page, { x: 110, y: 300 }, { x: 240, y: 350 });
  await captureScreen(page, 'review-measure', capturePicture);
  await chooseMenuItem(page, 'More', 'Snapshot');
  await getButton(page, 'Share').waitFor();
  await captureScreen(page, 'review-snapshot', async () => {
    await capturePicture(page);
    await page.waitForTimeout(1000);
  });
});

test('review: properties', async ({ page }) => {
  await openSample(page, 'house.ifc');
  await capturePicture(page);
  await tapPoints(page, { x: 280, y: 460 });
  await getButton(page, 'Properties').tap();
  await captureScreen(page, 'review-properties', capturePicture);
});

test('review: saved views', async ({ page }) => {
  await openSample(page, 'house.ifc');
  await chooseMenuItem(page, 'More', 'Saved views');
  await captureScreen(page, 'review-views-empty', capturePicture);
  for (const name of ['Garden side', 'Upper floor', 'Kitchen and dining room from the terrace']) {
    await saveView(page, name);
    await page.waitForTimeout(400); // A button ignores a second tap that follows at once.
  }
  await chooseOption(page, 'Garden side');
  await captureScreen(page, 'review-views', capturePicture);
});

test('review: measure on a sheet', async ({ page }) => {
  await openDrawing(page, PLAN_PATH);
  await chooseMenuItem(page, 'More', 'Measure');
  await page.waitForTimeout(1000);
  await tapPoints(page, { x: 80, y: 250 }, { x: 310, y: 390 });
  await captureScreen(page, 'review-measure-sheet');
});
