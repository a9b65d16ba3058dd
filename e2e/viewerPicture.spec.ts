import { expect, test } from '@playwright/test';
import { unzipSync } from 'fflate';
import { validateBytes } from 'gltf-validator';
import { Matrix4 } from 'three';
import { convertFile, createUser, downloadPackage } from './support/api';
import { getButton } from './support/app';
import { setForeground } from './support/device';
import { GEARBOX_PATH } from './support/files';
import { chooseMenuItem, chooseOption, dragFingers, dragSlider, openModel, showFlatView } from './support/viewer';
import { createBox } from './support/viewerModels';
import { capturePicture, getHueAt, measureRegion } from './support/viewerPicture';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const twoCubes = [
  createBox('Left cube', 'green', [20, 20, 20]),
  createBox('Right cube', 'blue', [20, 30, 40], [40, 0, 0]),
];
const core = createBox('Core', 'magenta', [10, 10, 10]);
const shell = createBox('Shell', 'green', [20, 20, 20]);

test('the converted gearbox is valid glTF', async () => {
  const user = await createUser();
  const entries = unzipSync(await downloadPackage(user, await convertFile(user, GEARBOX_PATH)));
  const { issues } = await validateBytes(entries['geometry.glb']);
  expect(issues).toMatchObject({ numErrors: 0, numWarnings: 0 });
});

test('tapping a part selects it on the canvas and in the tree', async ({ page }) => {
  await openModel(page, [{ name: 'Pair', children: twoCubes }, createBox('Base', 'cyan', [60, 30, 2], [20, 0, -21])]);
  await getButton(page, 'Tree').tap();
  const { x, y } = measureRegion(await capturePicture(page), 'blue');
  await page.touchscreen.tap(x, y);

  await expect(getButton(page, 'Right cube')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('20 × 30 × 40 mm')).toBeVisible();
  const picture = await capturePicture(page);
  expect(measureRegion(picture, 'blue').area).toBe(0);
  expect(Math.abs(measureRegion(picture, 'orange').x - x)).toBeLessThan(3);
});

test('the copies of one subassembly explode independently', async ({ page }) => {
  const subassembly = { name: 'Subassembly', children: [shell, createBox('Pin', 'blue', [4, 4, 30])] };
  await openModel(
    page,
    [-10, 10].map(x => ({ ...subassembly, matrix: new Matrix4().makeTranslation(x, 0, 0) })),
  );
  await showFlatView(page, 'Top');
  await getButton(page, 'Explode').tap();
  await dragSlider(page, 'Explode distance', 1);

  const { width, height } = measureRegion(await capturePicture(page), 'green');
  expect(width / height).toBeCloseTo((2 * 25 + 20) / 20, 1);
});

test('a transparent part shows what is behind it', async ({ page }) => {
  await openModel(page, [core, { ...shell, opacity: 0.15 }]);
  expect(measureRegion(await capturePicture(page), 'magenta').area).toBeGreaterThan(5000);
});

test('X-ray shows a selected part inside an opaque one', async ({ page }) => {
  await openModel(page, [core, shell]);
  await getButton(page, 'Tree').tap();
  await getButton(page, 'Core').tap();
  expect(measureRegion(await capturePicture(page), 'orange').area).toBe(0);
  await chooseMenuItem(page, 'More', 'X-ray');
  expect(measureRegion(await capturePicture(page), 'orange').area).toBeGreaterThan(5000);
});

test('cladding 10 mm in front of a wall hides it from every angle, far from the origin', async ({ page }) => {
  const children = [
    createBox('Cladding', 'green', [20_000, 2, 10_000]),
    createBox('Wall', 'magenta', [19_000, 2, 9000], [0, 10, 0]),
  ];
  await openModel(page, [{ name: 'Site', children, matrix: new Matrix4().makeTranslation(5e8, 6e9, 0) }]);
  for (let step = 0; step < 3; step++) {
    await dragFingers(page, [{ x: 100, y: 650 }], [{ x: 170, y: 635 }]);
    const picture = await capturePicture(page);
    expect(measureRegion(picture, 'green').area).toBeGreaterThan(10_000);
    expect(measureRegion(picture, 'magenta').area).toBe(0);
  }
});

test('of two coplanar faces, the smaller part shows whole', async ({ page }) => {
  await openModel(page, [
    createBox('Wall', 'green', [4000, 200, 3000]),
    createBox('Lintel', 'blue', [2000, 200, 1000]),
  ]);
  const picture = await capturePicture(page);
  const { x, y } = measureRegion(picture, 'blue');
  const hues = Array.from({ length: 80 }, (_hue, index) => getHueAt(picture, x - 40 + index, y - 10 + index / 4));
  expect(new Set(hues)).toEqual(new Set(['blue']));
});

test('correcting the up axis stands the model upright', async ({ page }) => {
  await openModel(page, [createBox('Tower', 'green', [10, 30, 10])]);
  await getButton(page, 'Info').tap();
  await chooseOption(page, 'Y');
  await expect(page.getByText('10 × 10 × 30 mm')).toBeVisible();
  await showFlatView(page, 'Front');
  const { width, height } = measureRegion(await capturePicture(page), 'green');
  expect(height / width).toBeCloseTo(3, 0);
});

test('a reopened model has its cuts and hidden parts', async ({ page }) => {
  await openModel(page, twoCubes);
  await getButton(page, 'Cut').tap();
  await getButton(page, 'Tree').tap();
  await getButton(page, 'Hide Left cube').tap();
  await getButton(page, 'Close').tap();
  const expected = await capturePicture(page);

  await getButton(page, 'Back').tap();
  await getButton(page, 'Open viewer').tap();
  await expect(getButton(page, 'Clear: 1 hidden')).toBeVisible();
  expect((await capturePicture(page)).data.equals(expected.data)).toBe(true);
});

test('a GL context that is lost in the background is rebuilt with the same view', async ({ page }) => {
  await openModel(page, twoCubes);
  await chooseMenuItem(page, 'Standard views', 'Back');
  const expected = await capturePicture(page);

  await setForeground(page, false);
  const lostCanvas = (await page.locator('canvas').elementHandle())!;
  await lostCanvas.evaluate((canvas: HTMLCanvasElement) =>
    WebGL2RenderingContext.prototype.getExtension.call(canvas.getContext('webgl2'), 'WEBGL_lose_context').loseContext(),
  );
  await lostCanvas.waitForElementState('hidden');
  await setForeground(page, true);

  await expect.poll(async () => (await capturePicture(page)).data.equals(expected.data)).toBe(true);
});

test('after rotating the phone, the model is refitted and can be picked', async ({ page }) => {
  await openModel(page, twoCubes);
  await page.setViewportSize({ width: 844, height: 390 });
  const cube = measureRegion(await capturePicture(page), 'blue');
  expect(cube.top).toBeGreaterThan(0);
  expect(cube.bottom).toBeLessThan(390);

  await page.touchscreen.tap(cube.x + 20, cube.y);
  expect(getHueAt(await capturePicture(page), cube.x + 20, cube.y)).toBe('orange');
});
