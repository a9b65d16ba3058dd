import { test } from '@playwright/test';
import { getButton } from '../support/app';
import { openDocument, openDrawing, PLAN_PATH, waitUntilRedrawn } from '../support/drawing';
import { chooseOption } from '../support/viewer';
import { captureScreen } from './capture';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('drawing', async ({ page }) => {
  await openDrawing(page, PLAN_PATH);
  await getButton(page, 'Layers').tap();
  await captureScreen(page, 'drawing-layers', waitUntilRedrawn);

  await getButton(page, 'Close').tap();
  await getButton(page, 'Fit').tap();
  await page.mouse.dblclick(300, 360);
  await captureScreen(page, 'drawing-zoomed', waitUntilRedrawn);

  await getButton(page, 'Info').tap();
  await captureScreen(page, 'drawing-info', waitUntilRedrawn);

  await getButton(page, 'Close').tap();
  await getButton(page, 'Sheets').tap();
  await chooseOption(page, 'A-501 Details');
  await captureScreen(page, 'drawing-sheets', waitUntilRedrawn);
});

test('document', async ({ page }) => {
  await openDocument(page);
  await captureScreen(page, 'document');

  await getButton(page, 'Pages').tap();
  await captureScreen(page, 'document-pages');
});
