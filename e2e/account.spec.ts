import { expect, test } from '@playwright/test';
import { createUser, listModels, listServerFiles } from './support/api';
import { downloadModel, getButton, getText, launchApp, launchWithModel, selectTab } from './support/app';
import { listDeviceFiles } from './support/device';
import { createStlFile } from './support/files';

test('signing out revokes the token', async ({ page }) => {
  const user = await createUser();
  await launchApp(page, user);
  await selectTab(page, 'Account');

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out now').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(() => expect(listModels(user)).rejects.toThrow('status 401')).toPass();
});

test('deleting the account removes its files from the server and the device', async ({ page }) => {
  const { user, model } = await launchWithModel(page, createStlFile('Bracket'));
  await downloadModel(page, 'Bracket');
  await selectTab(page, 'Account');

  await getButton(page, 'Delete my account and data').click();
  await getButton(page, 'Delete everything').click();

  await expect(getText(page, 'Your account and data were deleted')).toBeVisible();
  expect(await listDeviceFiles(page, user.userId)).toEqual([]);
  await expect.poll(() => listServerFiles(model.id)).toEqual([]);
});
