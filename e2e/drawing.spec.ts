import { expect, test } from '@playwright/test';
import { convertFile, createUser, downloadPackage } from './support/api';
import { downloadModel, getButton, getText, launchApp, launchWithModel, openViewer } from './support/app';
import { calculateDifference, calculateModelCoverage, captureModelArea } from './support/canvas';
import { deliverFile, setAirplaneMode } from './support/device';
import {
  createDxfFile,
  DRAWING_SET_PATH,
  getPaths,
  measureContent,
  measurePictureScale,
  openDocument,
  openDrawing,
  PLAN_PATH,
  waitUntilRedrawn,
} from './support/drawing';
import { chooseMenuItem, chooseOption, holdFingers, pinchAt } from './support/viewer';

const CROSS = [
  [0, 0, 10_000, 10_000],
  [0, 10_000, 10_000, 0],
];

async function measureWidth(page) {
  return (await measureContent(page)).width;
}

async function findContentCenter(page) {
  const { x, y, width, height } = await measureContent(page);
  return { x: x + width / 2, y: y + height / 2 };
}

test('a drawing follows a dragging finger, and Fit brings it back', async ({ page }) => {
  await openDrawing(page, createDxfFile(CROSS));
  const fitted = await measureContent(page);

  const liftFinger = await holdFingers(page, [{ x: 100, y: 400 }], [{ x: 220, y: 400 }]);
  await expect.poll(async () => (await measureContent(page)).x - fitted.x).toBeGreaterThan(100);
  await liftFinger();
  await getButton(page, 'Fit').click();

  await expect.poll(async () => (await measureContent(page)).x).toBeCloseTo(fitted.x, 0);
});

test('a pinch stretches the picture, which is redrawn when the fingers lift', async ({ page }) => {
  await openDrawing(page, createDxfFile(CROSS));
  const getFingers = span => [400 - span, 400 + span].map(y => ({ x: 195, y }));

  const liftFingers = await holdFingers(page, getFingers(50), getFingers(200));
  await expect.poll(() => measurePictureScale(page)).toBeGreaterThan(2);
  await liftFingers();

  await waitUntilRedrawn(page);
  expect(await measureWidth(page)).toBeGreaterThan(700);
});

test('lines are still thin and in place at 100 times the fitted size', async ({ page }) => {
  await openDrawing(page, createDxfFile(CROSS));
  const [fittedWidth, center] = [await measureWidth(page), await findContentCenter(page)];

  for (let zoom = 3; zoom < 300; zoom *= 3) {
    await page.mouse.dblclick(center.x, center.y);
    await expect.poll(async () => (await measureWidth(page)) / fittedWidth / zoom).toBeCloseTo(1, 1);
    await waitUntilRedrawn(page);
  }

  const coverage = calculateModelCoverage(await captureModelArea(page));
  expect(coverage).toBeGreaterThan(0.002);
  expect(coverage).toBeLessThan(0.03);
});

test('Fit ignores a stray line that Fit everything includes', async ({ page }) => {
  await openDrawing(page, createDxfFile([...CROSS, ...CROSS, [1e9, 0, 1e9, 1]]));
  expect(await measureWidth(page)).toBeGreaterThan(300);

  await chooseMenuItem(page, 'More', 'Fit everything');

  await expect.poll(() => measureWidth(page)).toBeLessThan(2);
});

test('zooming into a large drawing replaces its overview by detailed tiles', async ({ page }) => {
  const lines = Array.from({ length: 202_500 }, (_, index) => [index % 450, Math.floor(index / 450)]);
  await openDrawing(page, createDxfFile(lines.map(([x, y]) => [x, y, x + 0.3, y + 0.3])));
  const overview = await getPaths(page).first().getAttribute('d');

  await pinchAt(page, await findContentCenter(page), 80, 500);

  await expect.poll(async () => (await getPaths(page).first().getAttribute('d')) === overview).toBe(false);
});

test('hiding a layer removes its lines, also after a restart', async ({ page }) => {
  await openDrawing(page, PLAN_PATH);
  const pathCount = await getPaths(page).count();

  await getButton(page, 'Layers').tap();
  await page.getByRole('switch', { name: 'A-DOOR' }).tap();
  await expect(getPaths(page)).toHaveCount(pathCount - 1);
  await page.reload();
  await openViewer(page, 'floor-plan');

  await expect(getPaths(page)).toHaveCount(pathCount - 1);
});

test('the sheet picker opens a layout', async ({ page }) => {
  await openDrawing(page, PLAN_PATH);

  await getButton(page, 'Sheets').tap();
  await chooseOption(page, 'A-501 Details');

  const measureAspectRatio = () => measureContent(page).then(({ width, height }) => width / height);
  await expect.poll(measureAspectRatio).toBeCloseTo(400 / 277, 1);
});

test('a PDF turns its pages', async ({ page }) => {
  await openDocument(page);
  const firstPage = await captureModelArea(page);

  await getButton(page, 'Next').tap();

  await expect(getText(page, 'Page 2 of 3')).toBeVisible();
  await expect.poll(async () => calculateDifference(firstPage, await captureModelArea(page))).toBeGreaterThan(0.01);
});

for (const [viewName, filePath] of Object.entries({ Drawing: PLAN_PATH, Document: DRAWING_SET_PATH })) {
  async function expectContentDrawn(page) {
    await expect(page.getByRole('img', { name: viewName })).toBeVisible();
    await expect.poll(async () => calculateModelCoverage(await captureModelArea(page))).toBeGreaterThan(0.02);
  }

  test(`${viewName}: a download opens after a cold start in airplane mode`, async ({ page }) => {
    const { model } = await launchWithModel(page, filePath);
    await downloadModel(page, model.name);

    await setAirplaneMode(page, true);
    await page.reload();
    await openViewer(page, model.name);

    await expectContentDrawn(page);
  });

  test(`${viewName}: a recipient opens a shared package`, async ({ page }) => {
    const sender = await createUser();
    const sharedPackage = await downloadPackage(sender, await convertFile(sender, filePath));
    await launchApp(page, await createUser());
    await expect(getButton(page, 'Upload')).toBeVisible();

    await deliverFile(page, sharedPackage);
    await getButton(page, 'Open viewer').click();

    await expectContentDrawn(page);
  });
}
