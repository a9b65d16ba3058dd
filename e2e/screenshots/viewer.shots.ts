import { test } from '@playwright/test';
import { getButton } from '../support/app';
import { chooseMenuItem, chooseOption, openSample } from '../support/viewer';
import { capturePicture } from '../support/viewerPicture';
import { captureScreen } from './capture';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('viewer: explode', async ({ page }) => {
  await openSample(page, 'gearbox.step');
  await getButton(page, 'Explode').tap();
  await page.getByRole('slider').click();
  await captureScreen(page, 'viewer-explode', capturePicture);
});

test('viewer: cut', async ({ page }) => {
  await openSample(page, 'gearbox.step');
  await getButton(page, 'Cut').tap();
  await chooseOption(page, 'Y');
  await captureScreen(page, 'viewer-cut', capturePicture);
});

test('viewer: model tree', async ({ page }) => {
  await openSample(page, 'gearbox.step');
  await chooseMenuItem(page, 'More', 'X-ray');
  await getButton(page, 'Tree').tap();
  await getButton(page, 'Intermediate shaft').tap();
  await captureScreen(page, 'viewer-tree', capturePicture);
});

test('viewer: info', async ({ page }) => {
  await openSample(page, 'house.ifc');
  await getButton(page, 'Info').tap();
  await captureScreen(page, 'viewer-info', capturePicture);
});

test('viewer: walk', async ({ page }) => {
  await openSample(page, 'house.ifc');
  await getButton(page, 'Walk/Fly').tap();
  await getButton(page, /^Storey/).tap();
  await page.getByRole('menuitem', { name: 'Ground floor' }).tap();
  await captureScreen(page, 'viewer-walk', capturePicture);
});
