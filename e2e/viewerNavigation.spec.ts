import { type Browser, expect, test } from '@playwright/test';
import { getButton } from './support/app';
import {
  chooseLongPressItem,
  dragFingers,
  getControlPoint,
  holdFingers,
  openModel,
  pinchAt,
  showFlatView,
} from './support/viewer';
import { createBox } from './support/viewerModels';
import { capturePicture, measureRegion } from './support/viewerPicture';

// Reduced motion turns inertia off, so the camera stops where the fingers do.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const markedBeam = [
  createBox('Beam', 'green', [1000, 100, 50]),
  createBox('Mark', 'magenta', [30, 30, 2], [350, 0, 26]),
];

async function measurePinchMagnification(
  browser: Browser,
  modelSize: number,
  deviceScaleFactor: number,
): Promise<number> {
  const page = await browser.newPage({ deviceScaleFactor });
  await openModel(page, [
    createBox('Plate', 'green', [modelSize, modelSize, modelSize / 10]),
    createBox('Mark', 'magenta', [modelSize / 4, modelSize / 4, modelSize / 9.9]),
  ]);
  const before = measureRegion(await capturePicture(page), 'magenta');
  await pinchAt(page, { x: before.x / deviceScaleFactor, y: before.y / deviceScaleFactor }, 100, 300);
  const after = measureRegion(await capturePicture(page), 'magenta');
  await page.close();
  return after.width / before.width;
}

test('the same pinch magnifies a 5 mm screw and a 500 m site equally, at different pixel densities', async ({
  browser,
}) => {
  const screwMagnification = await measurePinchMagnification(browser, 5, 1);
  const siteMagnification = await measurePinchMagnification(browser, 500_000, 2);
  expect(screwMagnification).toBeGreaterThan(1.7);
  expect(siteMagnification / screwMagnification).toBeCloseTo(1, 1);
});

test('a pinch zooms towards the fingers', async ({ page }) => {
  await openModel(page, markedBeam);
  const before = measureRegion(await capturePicture(page), 'magenta');
  await pinchAt(page, before, 60, 260);
  const after = measureRegion(await capturePicture(page), 'magenta');
  expect(after.width).toBeGreaterThan(1.7 * before.width);
  expect(Math.hypot(after.x - before.x, after.y - before.y)).toBeLessThan(6);
});

test('an orbit turns about the touched surface', async ({ page }) => {
  await openModel(page, markedBeam);
  const before = await capturePicture(page);
  const mark = measureRegion(before, 'magenta');
  await dragFingers(page, [mark], [{ x: mark.x - 150, y: mark.y + 40 }]);
  const after = await capturePicture(page);
  expect(Math.abs(measureRegion(after, 'green').x - measureRegion(before, 'green').x)).toBeGreaterThan(50);
  expect(
    Math.hypot(measureRegion(after, 'magenta').x - mark.x, measureRegion(after, 'magenta').y - mark.y),
  ).toBeLessThan(4);
});

test('two fingers pan, and the model follows them', async ({ page }) => {
  await openModel(page, markedBeam);
  const { x, y } = measureRegion(await capturePicture(page), 'magenta');
  await dragFingers(
    page,
    [
      { x, y: y - 40 },
      { x, y: y + 40 },
    ],
    [
      { x: x - 120, y: y - 40 },
      { x: x - 120, y: y + 40 },
    ],
  );
  const after = measureRegion(await capturePicture(page), 'magenta');
  expect(Math.hypot(after.x - (x - 120), after.y - y)).toBeLessThan(20);
});

test('a double tap frames the part, and Home shows the whole model again', async ({ page }) => {
  await openModel(page, markedBeam);
  const home = await capturePicture(page);
  const mark = measureRegion(home, 'magenta');
  await page.mouse.dblclick(mark.x, mark.y);
  expect(measureRegion(await capturePicture(page), 'orange').width).toBeGreaterThan(300);

  await getButton(page, 'Home').tap();
  expect(measureRegion(await capturePicture(page), 'green').width).toBe(measureRegion(home, 'green').width);
});

test('both joysticks work at once', async ({ page }) => {
  await openModel(page, [createBox('Tower', 'green', [1000, 1000, 16_000])]);
  await getButton(page, 'Walk/Fly').tap();
  const before = measureRegion(await capturePicture(page), 'green');

  const strafeRight = await getControlPoint(page, 'Move joystick', 0.8, 0.5);
  const lookDownSlowly = await getControlPoint(page, 'Look joystick', 0.5, 0.65);
  const liftFingers = await holdFingers(page, [strafeRight, lookDownSlowly]);
  await page.waitForTimeout(1000);
  await liftFingers();

  const after = measureRegion(await capturePicture(page), 'green');
  expect(after.x).toBeLessThan(before.x - 10);
  expect(after.bottom).toBeLessThan(before.bottom - 10);
});

test('Walk from here stands 1.7 m above the pressed surface', async ({ page }) => {
  await openModel(page, [
    createBox('Terrace', 'cyan', [4000, 4000, 3000], [0, 0, 1500]),
    createBox('Below eye height', 'green', [1000, 1000, 4700], [1200, 6000, 2350]),
    createBox('Above eye height', 'blue', [1000, 1000, 1000], [1200, 6000, 5200]),
    createBox('Distant post', 'magenta', [1000, 1000, 4700], [-1500, 20_000, 2350]),
  ]);
  await showFlatView(page, 'Top');
  await chooseLongPressItem(page, measureRegion(await capturePicture(page), 'cyan'), 'Walk from here');

  // Points at eye height line up at any distance.
  const picture = await capturePicture(page);
  expect(Math.abs(measureRegion(picture, 'green').top - measureRegion(picture, 'magenta').top)).toBeLessThanOrEqual(1);
});
