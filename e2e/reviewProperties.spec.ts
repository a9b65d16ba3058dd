import { expect, type Page, test } from '@playwright/test';
import { getButton } from './support/app';
import { chooseMenuItem, openModel, openSample } from './support/viewer';
import { createBox } from './support/viewerModels';
import { capturePicture, measureRegion } from './support/viewerPicture';

async function showPropertiesOf(page: Page, componentName: string) {
  await getButton(page, 'Tree').tap();
  await page.getByPlaceholder('Search components').fill(componentName);
  await getButton(page, new RegExp(`^${componentName}`))
    .first()
    .tap();
  await getButton(page, 'Properties').tap();
  return page.getByRole('group', { name: 'Properties' });
}

test('a closed part shows its volume and area', async ({ page }) => {
  await openModel(page, [createBox('Box', 'green', [10, 20, 30])]);
  await chooseMenuItem(page, 'More', 'Properties');
  const { x, y } = measureRegion(await capturePicture(page), 'green');
  await page.touchscreen.tap(x, y);

  await expect(page.getByRole('group', { name: 'Properties' })).toContainText(/Volume\s*6 cm³\s*Surface area\s*22 cm²/);
});

test('a part far from the origin shows its position in the source file', async ({ page }) => {
  await openModel(page, [createBox('Box', 'green', [10, 10, 10], [500_000, 6_000_000, 25])]);

  await expect(await showPropertiesOf(page, 'Box')).toContainText('500000, 6000000, 25 mm');
});

test('an IFC element shows its type and property sets', async ({ page }) => {
  await openSample(page, 'house.ifc');

  await expect(await showPropertiesOf(page, 'South wall')).toContainText(/IfcWall.*Pset_WallCommon/);
});

test('a STEP part shows its part number', async ({ page }) => {
  await openSample(page, 'gearbox.step');

  await expect(await showPropertiesOf(page, 'Housing')).toContainText('Part number');
});
