import { expect, test } from '@playwright/test';
import { convertFile, createUser, listModels, requestApi } from './support/api';
import {
  downloadModel,
  getButton,
  getModelRow,
  getText,
  launchApp,
  launchWithModel,
  openViewer,
  waitForStatus,
} from './support/app';
import { expectModelRendered } from './support/canvas';
import { listDeviceFiles, setAirplaneMode } from './support/device';
import { createStlFile } from './support/files';
import { API_URL } from './support/settings';

test('a cold start in airplane mode opens a downloaded model', async ({ page }) => {
  await launchWithModel(page, createStlFile('Bracket'));
  await downloadModel(page, 'Bracket');

  await setAirplaneMode(page, true);
  await page.reload();

  await openViewer(page, 'Bracket');
  await expectModelRendered(page);
});

test('a truncated download leaves nothing behind and can be retried', async ({ page }) => {
  await launchWithModel(page, createStlFile('Bracket'));
  await page.route(
    `${API_URL}/models/*/package`,
    async route => {
      const response = await route.fetch();
      await route.fulfill({ response, body: (await response.body()).subarray(0, 1000) });
    },
    { times: 1 },
  );
  await getModelRow(page, 'Bracket').click();
  await getButton(page, 'Download for offline').click();

  await expect(page.getByRole('alert')).toContainText('Try again');
  expect(await listDeviceFiles(page, 'package')).toEqual([]);
  await getButton(page, 'Back').click();
  await downloadModel(page, 'Bracket');
});

test('actions taken offline survive a restart and reach the server on reconnecting', async ({ page }) => {
  const user = await createUser();
  await Promise.all(['Bracket', 'Flange', 'timer-flaky'].map(name => convertFile(user, createStlFile(name))));
  await launchApp(page, user);
  await waitForStatus(page, 'timer-flaky', 'Failed');
  await setAirplaneMode(page, true);

  await getModelRow(page, 'Flange').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete model').click();
  await getModelRow(page, 'timer-flaky').click();
  await getButton(page, 'Retry').click();
  await getButton(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Housing');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Housing' })).toBeVisible();
  await page.reload();
  await setAirplaneMode(page, false);

  const describeModels = async () => (await listModels(user)).map(({ name, status }) => `${name}: ${status}`).sort();
  await expect.poll(describeModels).toEqual(['Bracket: ready', 'Housing: ready']);
});

test('after its session is revoked, the app still opens a downloaded model from Sign-in', async ({ page }) => {
  const { user } = await launchWithModel(page, createStlFile('Bracket'));
  await downloadModel(page, 'Bracket');

  await requestApi(user, 'POST', '/auth/logout');
  await page.reload();

  await expect(getText(page, 'Your session has expired')).toBeVisible();
  await getButton(page, 'Open Bracket').click();
  await expectModelRendered(page);
});
