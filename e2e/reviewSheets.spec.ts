import { expect, type Page, test } from '@playwright/test';
import { getButton, getText } from './support/app';
import { createDxfFile, getPaths, measureContent, openDrawing, PLAN_PATH } from './support/drawing';
import { getMeasureResult, saveView, shareSnapshot, tapPoints } from './support/review';
import { chooseMenuItem, chooseOption, holdFingers } from './support/viewer';
import { measureRegion } from './support/viewerPicture';

const RECTANGLE = [
  [0, 0, 400, 0],
  [400, 0, 400, 300],
  [400, 300, 0, 300],
  [0, 300, 0, 0],
];

/** A 4000 x 3000 mm room in a layout whose viewport shows it at 1:20, with 20 mm of paper around it. */
const LAYOUT_DXF = `0 SECTION 2 HEADER 9 $INSUNITS 70 4 0 ENDSEC 0 SECTION 2 ENTITIES
0 LWPOLYLINE 62 3 90 4 70 1 10 0 20 0 10 4000 20 0 10 4000 20 3000 10 0 20 3000
0 VIEWPORT 67 1 10 120 20 95 40 240 41 190 68 1 69 1 12 120 22 95 45 190
0 VIEWPORT 67 1 10 120 20 95 40 240 41 190 68 2 69 2 12 2000 22 1500 45 3800
0 ENDSEC 0 EOF
`.replaceAll(' ', '\n');

/** Returns touch points a little inside two opposite corners of element, once it has stopped moving. */
async function findDiagonal(element) {
  await (await element.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await element.boundingBox();
  return [
    { x: x + 6, y: y + 5 },
    { x: x + width - 4, y: y + height - 7 },
  ];
}

async function startMeasuringRectangle(page: Page) {
  await openDrawing(page, createDxfFile(RECTANGLE));
  const { y } = await measureContent(page);
  await chooseMenuItem(page, 'More', 'Measure');
  await expect.poll(async () => (await measureContent(page)).y).toBeLessThan(y);
  return findDiagonal(getPaths(page));
}

test('a drawing without a unit is measured in its own units', async ({ page }) => {
  await tapPoints(page, ...(await startMeasuringRectangle(page)));

  await expect(getMeasureResult(page)).toHaveText(/^500 units\s*X 400 units\s*Y 300 units$/);
});

test('a known length calibrates a drawing without a unit', async ({ page }) => {
  await tapPoints(page, ...(await startMeasuringRectangle(page)));
  await getButton(page, 'Calibrate').tap();
  await page.getByRole('textbox', { name: 'True length' }).fill('2,5');
  await chooseOption(page, 'm');
  await getButton(page, 'Set scale').tap();

  await expect(getMeasureResult(page)).toHaveText(/^2\.5 m\s*X 2 m\s*Y 1\.5 m$/);
});

test('holding a finger on a sheet magnifies the corner that lifting it picks', async ({ page }) => {
  const [topLeft] = await startMeasuringRectangle(page);
  const liftFinger = await holdFingers(page, [topLeft]);
  await expect(page.getByTestId('magnifier')).toHaveText('Corner');
  await liftFinger();

  await expect(getMeasureResult(page)).toContainText('Tap the second point');
});

test("a distance in a layout's viewport is the model's", async ({ page }) => {
  await openDrawing(page, { name: 'Room.dxf', buffer: Buffer.from(LAYOUT_DXF) });
  await getButton(page, 'Sheets').tap();
  await chooseOption(page, 'Layout');
  await chooseMenuItem(page, 'More', 'Measure');
  await expect(getText(page, /^True size inside a view/)).toBeVisible();
  await tapPoints(page, ...(await findDiagonal(getPaths(page).first())));

  await expect(getMeasureResult(page)).toHaveText(/^5 m\s*X 4 m\s*Y 3 m$/);
});

test('a saved view returns to its sheet and layers', async ({ page }) => {
  await openDrawing(page, PLAN_PATH);
  const expectedPathCount = await getPaths(page).count();
  await chooseMenuItem(page, 'More', 'Saved views');
  await saveView(page, 'Plan');
  await getButton(page, 'Clear: 1 hidden').tap();
  await getButton(page, 'Sheets').tap();
  await getText(page, 'A-501 Details').tap();
  await expect(getPaths(page)).not.toHaveCount(expectedPathCount);

  await chooseMenuItem(page, 'More', 'Saved views');
  await chooseOption(page, 'Plan');

  await expect(getPaths(page)).toHaveCount(expectedPathCount);
  await expect(getButton(page, 'Clear: 1 hidden')).toBeVisible();
});

test('a snapshot of a sheet shows its measurements', async ({ page }) => {
  await tapPoints(page, ...(await startMeasuringRectangle(page)));

  const { width, height } = measureRegion(await shareSnapshot(page), 'orange');

  expect(Math.min(width, height)).toBeGreaterThan(250);
});
