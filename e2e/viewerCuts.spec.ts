import { expect, type Page, test } from '@playwright/test';
import { CylinderGeometry, Matrix4 } from 'three';
import { getButton } from './support/app';
import { chooseLongPressItem, chooseOption, dragSlider, openModel, showFlatView, typeNumber } from './support/viewer';
import {
  createAngleGeometry,
  createBox,
  createHousingGeometry,
  createPart,
  createShaftGeometry,
} from './support/viewerModels';
import { capturePicture, getHueAt, measureGreenRange, measureRegion } from './support/viewerPicture';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const housing = createPart('Housing', 'green', createHousingGeometry());
const shaft = createPart('Shaft', 'blue', createShaftGeometry());
const cube = createBox('Cube', 'green', [20, 20, 20]);

/** Cuts across Z through the middle, closes the tool to hide the plane's outline, and measures the caps from above. */
async function measureMidSection(page: Page, widthInMillimetres: number) {
  await getButton(page, 'Cut').tap();
  await getButton(page, 'Cut').tap();
  await showFlatView(page, 'Top');
  const picture = await capturePicture(page);
  const cap = measureRegion(picture, 'orange');
  return { picture, cap, squareMillimetres: cap.area * (widthInMillimetres / cap.width) ** 2 };
}

async function measureRemainingFraction(page: Page): Promise<number> {
  const { width, height } = measureRegion(await capturePicture(page), 'green');
  return height / width;
}

test('the cap of a bored cube has the area of its section, and the bore stays open', async ({ page }) => {
  await openModel(page, [housing]);
  const { picture, cap, squareMillimetres } = await measureMidSection(page, 20);
  expect(Math.abs(squareMillimetres - 321.5)).toBeLessThan(3);
  expect(getHueAt(picture, cap.x, cap.y)).toBeUndefined();
});

test('four touching walls are filled, and their room is not', async ({ page }) => {
  await openModel(page, [
    createBox('North', 'green', [4000, 200, 2400], [0, 1900, 1200]),
    createBox('South', 'green', [4000, 200, 2400], [0, -1900, 1200]),
    createBox('East', 'green', [200, 3600, 2400], [1900, 0, 1200]),
    createBox('West', 'green', [200, 3600, 2400], [-1900, 0, 1200]),
    createBox('Floor', 'blue', [3600, 3600, 100], [0, 0, 50]),
  ]);
  const { picture, cap, squareMillimetres } = await measureMidSection(page, 4000);
  expect(Math.abs(squareMillimetres / (4000 ** 2 - 3600 ** 2) - 1)).toBeLessThan(0.08);
  expect(getHueAt(picture, cap.x, cap.y)).toBe('blue');
});

test('a shaft and its housing get hatched caps of different colours', async ({ page }) => {
  await openModel(page, [housing, shaft]);
  const { picture, cap } = await measureMidSection(page, 20);
  const shaftCap = measureGreenRange(picture, cap.x, cap.y);
  const housingCap = measureGreenRange(picture, cap.left + 30, cap.top + 30);
  expect(Math.abs(shaftCap.max - housingCap.max)).toBeGreaterThan(30);
  expect(shaftCap.max - shaftCap.min).toBeGreaterThan(30);
  expect(housingCap.max - housingCap.min).toBeGreaterThan(30);
});

test('overlapping parts are capped where they overlap', async ({ page }) => {
  await openModel(page, [cube, createBox('Overlapping', 'blue', [20, 20, 16], [10, 0, 0])]);
  expect(Math.abs((await measureMidSection(page, 30)).squareMillimetres - 600)).toBeLessThan(6);
});

test('a hidden part has no cap', async ({ page }) => {
  await openModel(page, [housing, shaft]);
  await chooseLongPressItem(page, measureRegion(await capturePicture(page), 'blue'), 'Hide');
  expect(Math.abs((await measureMidSection(page, 20)).squareMillimetres - 321.5)).toBeLessThan(3);
});

test('caps travel with exploded parts', async ({ page }) => {
  await openModel(page, [cube, createBox('Neighbour', 'blue', [20, 20, 20], [20, 0, 0])]);
  await getButton(page, 'Explode').tap();
  await dragSlider(page, 'Explode distance', 1);
  const { picture, cap, squareMillimetres } = await measureMidSection(page, 70);
  expect(Math.abs(squareMillimetres - 800)).toBeLessThan(20);
  expect(getHueAt(picture, cap.x, cap.y)).toBeUndefined();
});

test('an open mesh is cut without a cap', async ({ page }) => {
  await openModel(page, [
    createPart('Funnel', 'green', new CylinderGeometry(20, 2, 20, 32, 1, true).rotateX(Math.PI / 2)),
  ]);
  const { picture, cap } = await measureMidSection(page, 22);
  expect(cap.area).toBe(0);
  expect(measureRegion(picture, 'green').area).toBeGreaterThan(10_000);
});

test('a mirrored copy is lit, picked and capped like its original', async ({ page }) => {
  const mirrored = {
    ...createPart('Left angle', 'magenta', createAngleGeometry()),
    matrix: new Matrix4().makeScale(-1, 1, 1),
  };
  await openModel(page, [createPart('Right angle', 'green', createAngleGeometry()), mirrored]);
  expect(Math.abs((await measureMidSection(page, 50)).squareMillimetres - 600)).toBeLessThan(12);

  await getButton(page, 'Clear: 1 cut').tap();
  const picture = await capturePicture(page);
  const copy = measureRegion(picture, 'magenta');
  expect(Math.abs(copy.brightness - measureRegion(picture, 'green').brightness)).toBeLessThan(2);

  await page.touchscreen.tap(copy.x, copy.y);
  await expect(page.getByRole('group', { name: 'Selection' })).toContainText('Left angle');
});

test('the slider and the typed offset move the plane, and Flip keeps the other side', async ({ page }) => {
  await openModel(page, [cube]);
  await showFlatView(page, 'Front');
  await getButton(page, 'Cut').tap();

  await dragSlider(page, 'Cut offset', 1);
  expect(await measureRemainingFraction(page)).toBeCloseTo(1, 1);
  await typeNumber(page, 'Offset', '-5');
  expect(await measureRemainingFraction(page)).toBeCloseTo(0.25, 1);
  await getButton(page, 'Flip').tap();
  expect(await measureRemainingFraction(page)).toBeCloseTo(0.75, 1);
});

test('a custom normal cuts a cube along its diagonal', async ({ page }) => {
  await openModel(page, [cube]);
  await showFlatView(page, 'Front');
  await getButton(page, 'Cut').tap();
  await chooseOption(page, 'Custom');
  await typeNumber(page, 'Normal Y', '0');

  const triangle = measureRegion(await capturePicture(page), 'green');
  expect(triangle.area / triangle.width ** 2).toBeCloseTo(0.5, 1);
  expect((triangle.x - triangle.left) / triangle.width).toBeCloseTo(1 / 3, 1);
});
