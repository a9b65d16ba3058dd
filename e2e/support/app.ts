// Operates the app as a user does.
import { expect, type Locator, type Page } from '@playwright/test';
import type { Model } from '../../src/api/types';
import {
  CONVERSION_TIMEOUT_MS,
  convertFile,
  createEmail,
  createUser,
  readSignInCode,
  type TestFile,
  type TestUser,
} from './api';

const APP_PATH = '/?hideTestLogins';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getModelRow(page: Page, modelName: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(modelName, { exact: true }) });
}

export async function selectTab(page: Page, name: 'Library' | 'Account'): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Launches the app, with the session of `user` already in the keychain if one is given. */
export async function launchApp(page: Page, user?: TestUser): Promise<void> {
  if (user) {
    await page.addInitScript(credentials => {
      if (!sessionStorage.getItem(credentials.accessToken)) {
        sessionStorage.setItem(credentials.accessToken, 'stored');
        localStorage.setItem('keychain', JSON.stringify(credentials));
      }
    }, user);
  }
  await page.goto(APP_PATH);
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Check your email')).toBeVisible();
}

/** Signs in from the Sign-in screen, by default as a new user. */
export async function signIn(page: Page, email = createEmail()): Promise<void> {
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
  await getButton(page, 'Sign in').click();
  await expect(getText(page, 'Check your email')).toBeHidden();
}

export async function pickFile(page: Page, file: TestFile, buttonName = 'Upload'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await fileChooser
  ).setFiles(typeof file === 'string' ? file : { ...file, mimeType: 'application/octet-stream' });
}

export async function uploadFile(page: Page, file: TestFile): Promise<void> {
  await pickFile(page, file);
  await getButton(page, /^Upload for \d+ credits?$/).click();
}

export async function waitForStatus(page: Page, modelName: string, status: string): Promise<void> {
  await expect(getModelRow(page, modelName)).toContainText(status, { timeout: CONVERSION_TIMEOUT_MS });
}

/** Opens a model from the Library. */
export async function openViewer(page: Page, modelName: string): Promise<void> {
  await getModelRow(page, modelName).click();
  await getButton(page, 'Open viewer').click();
}

/** Downloads a model from the Library and returns there. */
export async function downloadModel(page: Page, modelName: string): Promise<void> {
  await getModelRow(page, modelName).click();
  await getButton(page, 'Download for offline').click();
  await expect(getButton(page, 'Remove download')).toBeVisible();
  await expect(getText(page, 'Available offline')).toBeVisible();
  await getButton(page, 'Back').click();
}

/** Converts `file` for a new user and launches the app on that user's Library. */
export async function launchWithModel(page: Page, file: TestFile): Promise<{ user: TestUser; model: Model }> {
  const user = await createUser();
  const model = await convertFile(user, file);
  await launchApp(page, user);
  return { user, model };
}
