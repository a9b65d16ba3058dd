import { expect, test, type Page } from '@playwright/test';
import { zipSync } from 'fflate';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { FormatList, Model } from '../../src/api/types';
import {
  buyCredits,
  convertFile,
  createUser,
  downloadPackage,
  requestApi,
  startConversion,
  type TestUser,
} from '../support/api';
import {
  downloadModel,
  getButton,
  getModelRow,
  getText,
  launchApp,
  pickFile,
  requestCode,
  selectTab,
  uploadFile,
  waitForStatus,
} from '../support/app';
import { deliverFile, setAirplaneMode, setForeground } from '../support/device';
import { createSparseFile, createStlFile, GEARBOX_PATH, MEGABYTE } from '../support/files';
import { holdRequests, limitBandwidth } from '../support/network';
import { API_URL, SAMPLES_DIRECTORY } from '../support/settings';
import { captureScreen } from './capture';

const LONG_NAME =
  'Hauptgetriebegehäuse-Unterteil_Revision-C_freigegeben with cooling jacket, inspection covers and all of its fasteners';

async function renameModel(user: TestUser, model: Model, name: string): Promise<Model> {
  return requestApi(user, 'PATCH', `/models/${model.id}`, { name });
}

function createTimerFile(marker: string) {
  return { name: `${marker}.step`, buffer: Buffer.alloc(2.5 * MEGABYTE) };
}

async function addSampleModels(user: TestUser): Promise<void> {
  const { formats } = await requestApi<FormatList>(user, 'GET', '/formats');
  for (const { base, name, ext } of readdirSync(SAMPLES_DIRECTORY).map(fileName => path.parse(fileName))) {
    if (formats.some(format => format.extensions.includes(ext.slice(1)))) {
      const model = await convertFile(user, path.join(SAMPLES_DIRECTORY, base));
      await renameModel(user, model, name[0].toUpperCase() + name.slice(1).replaceAll('-', ' '));
    }
  }
}

async function waitForToastToClose(page: Page): Promise<void> {
  await expect(page.getByRole('alert')).toBeHidden();
}

/** Presses `openButton`, captures the screen, sheet or dialog that it opens, and presses `closeButton`. */
async function captureBehindButton(
  page: Page,
  openButton: string | RegExp,
  name: string,
  closeButton = 'Back',
): Promise<void> {
  await getButton(page, openButton).click();
  await captureScreen(page, name);
  await getButton(page, closeButton).click();
}

/** Captures the Library, Credits, Account and Supported formats screens in one `state`. */
async function captureMainScreens(page: Page, state: string, waitForScreen = async () => {}): Promise<void> {
  async function captureState(screenName: string): Promise<void> {
    await waitForScreen();
    await captureScreen(page, `${screenName}-${state}`);
  }
  await captureState('library');
  await getButton(page, /^(\d+ credits?|Credits)$/).click();
  await captureState('credits');
  await getButton(page, 'Back').click();
  await selectTab(page, 'Account');
  await captureState('account');
  await getButton(page, 'Supported formats').click();
  await captureState('formats');
  await getButton(page, 'Back').click();
  await getText(page, 'Signed in as').evaluate(element => element.scrollIntoView({ block: 'end' }));
  await selectTab(page, 'Library');
}

test('sign-in', async ({ page }) => {
  await launchApp(page);
  await page.getByRole('textbox').fill('design@example');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-error');
  await page.getByRole('textbox').fill('sign-in@example.com');
  await page.getByRole('textbox').blur();
  await captureScreen(page, 'sign-in');

  const releaseRequests = await holdRequests(page, '/auth/code');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'sign-in-loading');
  await releaseRequests();
  await page.getByLabel('6-digit code').fill('4829');
  await captureScreen(page, 'code');

  await getButton(page, 'Change email').click();
  await requestCode(page, 'maximiliane.von-hohenzollern@konstruktion.maschinenbau.example.com');
  await page.getByLabel('6-digit code').fill('000000');
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'code-error-long-text');
});

test('a filled library', async ({ page }) => {
  const user = await createUser('design@example.com');
  await buyCredits(user);
  await renameModel(user, await convertFile(user, createTimerFile('timer-fail')), 'Pump housing');
  await renameModel(user, await startConversion(user, createTimerFile('timer-hold')), 'Conveyor frame');
  await addSampleModels(user);
  await launchApp(page, user);
  await captureBehindButton(page, /^Gearbox,/, 'detail-ready');
  await captureBehindButton(page, /^Pump housing,/, 'detail-failed');
  await captureBehindButton(page, /^Conveyor frame,/, 'detail-processing');
  await downloadModel(page, 'Gearbox');
  await waitForToastToClose(page);

  await limitBandwidth(page, 3 * MEGABYTE);
  await pickFile(page, await createSparseFile('Front suspension.step', 120 * MEGABYTE));
  await captureScreen(page, 'upload-confirm');
  await getButton(page, 'Upload for 3 credits').click();
  await captureBehindButton(page, /^Front suspension,/, 'detail-uploading');
  await captureMainScreens(page, 'filled');

  await setAirplaneMode(page, true);
  await captureMainScreens(page, 'offline');
  await page.getByRole('searchbox').fill('turbine');
  await captureScreen(page, 'library-no-matches');
  await requestApi(user, 'DELETE', '/me');
});

test('an empty library and refused files', async ({ page }) => {
  await launchApp(page, await createUser());
  await captureMainScreens(page, 'empty');
  for (const [fileName, sizeBytes, name] of [
    ['Site notes.txt', 2048, 'upload-unsupported'],
    [`${LONG_NAME}.step`, 640 * MEGABYTE, 'upload-too-large-long-text'],
    ['Plant.step', 300 * MEGABYTE, 'upload-blocked'],
  ] as const) {
    await pickFile(page, await createSparseFile(fileName, sizeBytes));
    await captureScreen(page, name);
    await getButton(page, 'Close').click();
  }
  await deliverFile(page, Buffer.from('not a package'));
  await captureScreen(page, 'import-error');
});

test('loading', async ({ page }) => {
  await holdRequests(page, '/*');
  await launchApp(page, await createUser());
  await captureMainScreens(page, 'loading');
});

test('errors', async ({ page }) => {
  await page.route(`${API_URL}/**`, route => route.abort());
  await launchApp(page, await createUser());
  await captureMainScreens(page, 'error', () => expect(getButton(page, 'Try again')).toBeVisible());
});

test('interrupted transfers', async ({ page }) => {
  const user = await createUser();
  await renameModel(user, await convertFile(user, GEARBOX_PATH), 'Gearbox');
  await launchApp(page, user);
  await getModelRow(page, 'Gearbox').click();
  await expect(page.locator('img[src^="blob:"]').last()).toBeAttached();
  await limitBandwidth(page, 30_000);
  await captureBehindButton(page, 'Download for offline', 'detail-downloading', 'Cancel download');
  await captureBehindButton(page, 'Open viewer', 'viewer-loading');

  await page.route(`${API_URL}/models/*/{source,package}`, route => route.abort());
  await captureBehindButton(page, 'Open viewer', 'viewer-error');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'detail-offline');
  await setAirplaneMode(page, false);
  await getButton(page, 'Back').click();

  await uploadFile(page, createStlFile('Bracket'));
  await waitForStatus(page, 'Bracket', 'Interrupted');
  await captureBehindButton(page, /^Bracket,/, 'detail-interrupted');
  await page.route(`${API_URL}/**`, route => route.abort());
  await setForeground(page, false);
  await setForeground(page, true);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'library-unreachable');
});

test('long text and dialogs', async ({ page }) => {
  const sender = await createUser();
  const sharedPackage = await downloadPackage(sender, await convertFile(sender, createStlFile('Shared bracket')));
  const user = await createUser(`maximiliane.von-hohenzollern.${Date.now()}@konstruktion.example.com`);
  const { buffer } = createStlFile('part');
  await convertFile(user, {
    name: 'Valves.zip',
    buffer: Buffer.from(zipSync({ [`Release/${LONG_NAME}.stl`]: buffer, 'Gate valve.stl': buffer })),
  });
  await renameModel(user, await convertFile(user, GEARBOX_PATH), LONG_NAME);
  await launchApp(page, user);
  await downloadModel(page, LONG_NAME);
  await deliverFile(page, sharedPackage);
  await expect(getText(page, 'Shared with you')).toBeVisible();
  await waitForToastToClose(page);
  await captureScreen(page, 'detail-shared');
  await getButton(page, 'Back').click();
  await captureMainScreens(page, 'long-text');

  await getModelRow(page, 'Valves').click();
  await captureBehindButton(page, 'Choose main file', 'detail-root-chooser', 'Close');
  await getButton(page, 'Back').click();
  await getModelRow(page, LONG_NAME).click();
  await captureScreen(page, 'detail-long-text');
  await captureBehindButton(page, 'Rename', 'dialog-rename', 'Cancel');
  await captureBehindButton(page, 'Delete', 'dialog-delete-model', 'Cancel');
  await getButton(page, 'Back').click();

  await selectTab(page, 'Account');
  await captureBehindButton(page, 'Free space', 'dialog-free-space', 'Cancel');
  await captureBehindButton(page, 'Delete my account and data', 'dialog-delete-account', 'Cancel');
  await captureBehindButton(page, 'Sign out', 'dialog-sign-out', 'Sign out and keep models');
  await setAirplaneMode(page, true);
  await expect(getText(page, 'Connect to sign in')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});
