import { expect, test } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getButton, getModelRow, getText, launchApp, launchWithModel, signIn } from './support/app';
import { expectModelRendered } from './support/canvas';
import { deliverFile } from './support/device';
import { createStlFile } from './support/files';

test('a shared file that arrives without extension or type is held through sign-up and opens', async ({
  page,
  browser,
}) => {
  await launchWithModel(page, createStlFile('Bracket'));
  await getModelRow(page, 'Bracket').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bracket rev B');
  await getButton(page, 'Save').click();
  const [sharedFile] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share').click()]);
  expect(sharedFile.suggestedFilename()).toBe('Bracket rev B.cadpkg');

  const recipientPage = await browser.newPage();
  await launchApp(recipientPage);
  await expect(getButton(recipientPage, 'Sign in')).toBeVisible();
  await deliverFile(recipientPage, await readFile(await sharedFile.path()));
  await expect(getText(recipientPage, 'Sign in to open the shared model')).toBeVisible();
  await signIn(recipientPage);

  await expect(recipientPage.getByRole('heading', { name: 'Bracket rev B' })).toBeVisible();
  await getButton(recipientPage, 'Open viewer').click();
  await expectModelRendered(recipientPage);
  await recipientPage.close();
});
