// The specification's acceptance checks 6 to 8.
import { expect, test } from '@playwright/test';
import { getButton } from './support/app';
import { chooseMenuItem, dragSlider, getControlPoint, holdFingers, openModel, showFlatView } from './support/viewer';
import { createBox } from './support/viewerModels';
import { capturePicture, measureRegion } from './support/viewerPicture';

test('6. Explode separates four components by the formula, and 0% puts them back', async ({ page }) => {
  const cubeSize = 20;
  const cubes = [
    { hue: 'green', x: -20, y: -10 },
    { hue: 'cyan', x: 0, y: -10 },
    { hue: 'blue', x: 20, y: 4 },
    { hue: 'magenta', x: -8, y: 10 },
  ] as const;
  await openModel(
    page,
    cubes.map(({ hue, x, y }) => createBox(hue, hue, [cubeSize, cubeSize, cubeSize], [x, y, 0])),
  );
  await showFlatView(page, 'Top');
  await getButton(page, 'Explode').tap();
  const assembled = await capturePicture(page);
  const assembledScale = measureRegion(assembled, 'cyan').width / cubeSize;
  const assemblyCenter = {
    x: measureRegion(assembled, 'cyan').x,
    y: measureRegion(assembled, 'cyan').y - 10 * assembledScale,
  };

  await dragSlider(page, 'Explode distance', 1);
  await expect(getButton(page, 'Clear: Exploded 100%')).toBeVisible();
  const exploded = await capturePicture(page);
  const pixelsPerMillimetre = Math.sqrt(measureRegion(exploded, 'cyan').area) / cubeSize;
  for (const { hue, x, y } of cubes) {
    const region = measureRegion(exploded, hue);
    const actual = {
      x: (region.x - assemblyCenter.x) / pixelsPerMillimetre,
      y: (assemblyCenter.y - region.y) / pixelsPerMillimetre,
    };
    expect(Math.hypot(actual.x - (x + x * 1.5), actual.y - (y + y * 1.5))).toBeLessThan(1.5);
  }

  await dragSlider(page, 'Explode distance', 0);
  expect((await capturePicture(page)).data.equals(assembled.data)).toBe(true);
});

test('7. A Z cut at the mid offset hides the upper half and is capped, and a fourth plane cannot be added', async ({
  page,
}) => {
  await openModel(page, [
    createBox('Post', 'green', [40, 40, 30], [0, 0, 15]),
    createBox('Lid', 'blue', [40, 40, 10], [0, 0, 35]),
  ]);
  await showFlatView(page, 'Front');

  await getButton(page, 'Cut').tap();
  await expect(page.getByRole('radio', { name: 'Z' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Offset' })).toHaveValue('20.00');
  const front = await capturePicture(page);
  expect(measureRegion(front, 'blue').area).toBe(0);
  expect(measureRegion(front, 'green').height / measureRegion(front, 'green').width).toBeCloseTo(0.5, 1);

  await chooseMenuItem(page, 'Standard views', 'Top');
  const top = await capturePicture(page);
  expect(measureRegion(top, 'orange').area).toBeGreaterThan(0.98 * measureRegion(front, 'green').width ** 2);
  expect(measureRegion(top, 'green').area).toBe(0);

  await getButton(page, 'Add plane 2').tap();
  await getButton(page, 'Add plane 3').tap();
  await expect(page.getByRole('tab', { name: /^Plane/ })).toHaveCount(3);
  await expect(getButton(page, /^Add plane/)).toBeHidden();
});

test('8. The left joystick walks forward at 1.7 m eye height, without falling below the floor', async ({ page }) => {
  // The colours meet at eye height, so their boundary is a level line that stays on the horizon at any distance.
  await openModel(page, [
    createBox('Below eye height', 'green', [600, 600, 1700], [0, 0, 850]),
    createBox('Above eye height', 'blue', [600, 600, 13_000], [0, 0, 8200]),
  ]);
  await getButton(page, 'Walk/Fly').tap();
  const before = measureRegion(await capturePicture(page), 'green');

  const liftFinger = await holdFingers(page, [await getControlPoint(page, 'Move joystick', 0.5, 0.1)]);
  await page.waitForTimeout(1500);
  await liftFinger();

  const picture = await capturePicture(page);
  const after = measureRegion(picture, 'green');
  expect(after.width).toBeGreaterThan(1.08 * before.width);
  expect(Math.abs(after.top - before.top)).toBeLessThanOrEqual(1);
  expect(Math.abs(after.top - measureRegion(picture, 'blue').bottom)).toBeLessThanOrEqual(2);
});
