import { expect, type Page, test } from '@playwright/test';
import { getButton } from './support/app';
import { getMeasureResult, shareSnapshot, tapPoints } from './support/review';
import { chooseMenuItem, chooseOption, dragSlider, holdFingers, openModel, showFlatView } from './support/viewer';
import { createBox, createHousingGeometry, createPart } from './support/viewerModels';
import { capturePicture, getHueAt, type Hue, measureRegion } from './support/viewerPicture';

const BOX = createBox('Box', 'green', [10, 20, 30]);
const PAIR = [createBox('Left', 'green', [10, 10, 10]), createBox('Right', 'blue', [10, 10, 10], [17, 0, 0])];

/** Returns touch points that miss the corners of a rectangular region by a few points, as a finger does. */
async function findCorners(page: Page, hue: Hue) {
  const { left, right, top, bottom } = measureRegion(await capturePicture(page), hue);
  return {
    topLeft: { x: left + 5, y: top - 4 },
    topRight: { x: right + 4, y: top + 6 },
    bottomLeft: { x: left - 6, y: bottom - 3 },
    bottomRight: { x: right - 3, y: bottom - 7 },
  };
}

async function startMeasuringBox(page: Page, viewName: 'Top' | 'Front') {
  await openModel(page, [BOX]);
  await showFlatView(page, viewName);
  await chooseMenuItem(page, 'More', 'Measure');
  return findCorners(page, 'green');
}

test('the edges of a 10 x 20 x 30 box read 10, 20 and 30 mm', async ({ page }) => {
  const top = await startMeasuringBox(page, 'Top');
  await tapPoints(page, top.bottomLeft, top.bottomRight, top.topLeft, top.bottomLeft);
  await chooseMenuItem(page, 'Standard views', 'Front');
  const front = await findCorners(page, 'green');
  await tapPoints(page, front.topLeft, front.bottomLeft);

  await expect(page.getByTestId('measurement-label')).toHaveText(['10 mm', '20 mm', '30 mm']);
});

test('a diagonal lists its X, Y and Z deltas', async ({ page }) => {
  const { topLeft, bottomRight } = await startMeasuringBox(page, 'Front');
  await tapPoints(page, topLeft, bottomRight);

  await expect(getMeasureResult(page)).toHaveText(/^31\.62 mm\s*X 10 mm\s*Y 0 mm\s*Z 30 mm$/);
});

test('the corner of a box reads 90 degrees between points on its edges', async ({ page }) => {
  const { bottomLeft } = await startMeasuringBox(page, 'Front');
  const { x, y } = bottomLeft;
  await chooseOption(page, 'Angle');
  await tapPoints(page, { x, y: y - 90 }, bottomLeft, { x: x + 60, y });

  await expect(getMeasureResult(page)).toHaveText('90°');
  await expect(page.getByTestId('marker-edge')).toHaveCount(2);
});

test('a length can be shown in inches', async ({ page }) => {
  const { topLeft, bottomLeft } = await startMeasuringBox(page, 'Front');
  await tapPoints(page, topLeft, bottomLeft);
  await chooseOption(page, 'ft/in');

  await expect(page.getByTestId('measurement-label')).toHaveText('1.181 in');
});

test('holding a finger magnifies the corner that lifting it picks', async ({ page }) => {
  const { bottomRight } = await startMeasuringBox(page, 'Front');
  const liftFinger = await holdFingers(page, [bottomRight]);
  await expect(page.getByTestId('magnifier')).toHaveText('Corner');

  // The box ends 7 points below the finger, and so about 18 points below the magnifier's centre.
  const picture = await capturePicture(page);
  const magnifierY = bottomRight.y - 100;
  expect([14, 22].map(offset => getHueAt(picture, bottomRight.x, magnifierY + offset))).toEqual(['green', undefined]);
  await liftFinger();
  await expect(getMeasureResult(page)).toContainText('Tap the second point');
});

test('the gap between exploded parts reads as it is when assembled', async ({ page }) => {
  await openModel(page, PAIR);
  await showFlatView(page, 'Front');
  await getButton(page, 'Explode').tap();
  await dragSlider(page, 'Explode distance', 1);
  await chooseMenuItem(page, 'More', 'Measure');
  await tapPoints(page, (await findCorners(page, 'green')).topRight, (await findCorners(page, 'blue')).topLeft);

  await expect(page.getByTestId('measurement-label')).toHaveText('7 mm');
});

test('a measured point travels with its part', async ({ page }) => {
  await openModel(page, PAIR);
  await showFlatView(page, 'Front');
  await chooseMenuItem(page, 'More', 'Measure');
  await tapPoints(page, (await findCorners(page, 'green')).topRight, (await findCorners(page, 'blue')).topLeft);
  await getButton(page, 'Explode').tap();
  await dragSlider(page, 'Explode distance', 1);

  const { left, top } = measureRegion(await capturePicture(page), 'blue');
  const { x, y, width, height } = (await page.getByTestId('marker-vertex').last().boundingBox())!;
  expect(Math.hypot(x + width / 2 - left, y + height / 2 - top)).toBeLessThan(2);
});

test('a wall is measured between the outlines of its cut face', async ({ page }) => {
  await openModel(page, [createPart('Housing', 'green', createHousingGeometry())]);
  await showFlatView(page, 'Top');
  await getButton(page, 'Cut').tap();
  await chooseMenuItem(page, 'More', 'Measure');
  const { left, width, y } = measureRegion(await capturePicture(page), 'orange');
  await tapPoints(page, { x: left + 4, y }, { x: left + width / 4 - 4, y });

  await expect(page.getByTestId('measurement-label')).toHaveText('5 mm');
});

test('a snapshot is a PNG of the model with its measurements', async ({ page }) => {
  const { topLeft, bottomRight } = await startMeasuringBox(page, 'Front');
  await tapPoints(page, topLeft, bottomRight);

  const snapshot = await shareSnapshot(page);

  const { left, top, width, height } = measureRegion(snapshot, 'green');
  expect(height / width).toBeCloseTo(3, 0);
  expect(getHueAt(snapshot, left, top)).toBe('orange');
});
