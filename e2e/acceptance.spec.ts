// The acceptance checks of the specification. Checks 6 to 8 are with the viewer's tests.
// The test server hands a file whose name contains "timer-" to its stand-in engine.
import { expect, test } from '@playwright/test';
import {
  convertFile,
  createUser,
  downloadPackage,
  getCredits,
  listModels,
  listServerFiles,
  requestApi,
  reserveUpload,
} from './support/api';
import {
  downloadModel,
  getButton,
  getModelRow,
  getText,
  launchApp,
  launchWithModel,
  openViewer,
  pickFile,
  signIn,
  uploadFile,
  waitForStatus,
} from './support/app';
import { expectModelRendered } from './support/canvas';
import { deliverFile, listDeviceFiles, setAirplaneMode, setForeground } from './support/device';
import { createSparseFile, createStlFile, MEGABYTE } from './support/files';
import { holdRequests } from './support/network';

test('1. a first sign-in shows the empty library and 5 credits', async ({ page }) => {
  await launchApp(page);
  await signIn(page);

  await expect(getText(page, 'No models yet — tap Upload')).toBeVisible();
  await expect(getButton(page, '5 credits')).toBeVisible();
});

test('2. a 120 MB STEP upload reserves 3 credits and goes from uploading to queued', async ({ page }) => {
  const user = await createUser();
  await launchApp(page, user);
  const releaseJobRequest = await holdRequests(page, '/models/*/jobs');

  await pickFile(page, await createSparseFile('timer-hold.step', 120 * MEGABYTE));
  await expect(getText(page, '3 credits')).toBeVisible();
  await getButton(page, 'Upload for 3 credits').click();
  await waitForStatus(page, 'timer-hold', 'Uploading');
  await releaseJobRequest();
  await waitForStatus(page, 'timer-hold', 'Queued');

  await getButton(page, '2 credits').click();
  await expect(page.getByLabel('timer-hold, Reserved, -3')).toBeVisible();
  expect((await getCredits(user)).balance).toBe(2);

  // A held job occupies a worker until it is deleted.
  await requestApi(user, 'DELETE', '/me');
});

test('3. a .txt file is refused and creates no row', async ({ page }) => {
  const user = await createUser();
  await launchApp(page, user);

  await pickFile(page, { name: 'notes.txt', buffer: Buffer.from('Site visit notes') });

  await expect(getText(page, 'Format not supported')).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(getText(page, 'No models yet — tap Upload')).toBeVisible();
  expect(await listModels(user)).toEqual([]);
});

test('4. with 0 credits, Upload is blocked with a link to Credits', async ({ page }) => {
  const user = await createUser();
  await reserveUpload(user, 'Plant.step', 250 * MEGABYTE);
  await launchApp(page, user);
  await expect(getButton(page, '0 credits')).toBeVisible();

  await getButton(page, 'Upload').click();

  await expect(getText(page, 'Not enough credits')).toBeVisible();
  await getButton(page, 'Get credits').click();
  await expect(getButton(page, 'Buy credits')).toBeVisible();
});

test('5. a failed job shows its error and is refunded', async ({ page }) => {
  await launchApp(page, await createUser());
  await uploadFile(page, { name: 'timer-fail.step', buffer: Buffer.from('ISO-10303-21;') });
  await expect(getButton(page, '4 credits')).toBeVisible();

  await waitForStatus(page, 'timer-fail', 'Failed');

  await getModelRow(page, 'timer-fail').click();
  await expect(getText(page, 'Processing took too long')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, '5 credits').click();
  await expect(page.getByLabel('timer-fail, Refund, +1')).toBeVisible();
});

test('9. in airplane mode a downloaded model opens and another needs a connection', async ({ page }) => {
  const user = await createUser();
  await Promise.all(['Bracket', 'Flange'].map(name => convertFile(user, createStlFile(name))));
  await launchApp(page, user);
  await downloadModel(page, 'Bracket');

  await setAirplaneMode(page, true);

  await waitForStatus(page, 'Flange', 'Needs connection');
  await getModelRow(page, 'Flange').click();
  await expect(getText(page, 'Needs connection')).toBeVisible();
  await expect(getButton(page, 'Open viewer')).toBeDisabled();
  await getButton(page, 'Back').click();
  await openViewer(page, 'Bracket');
  await expectModelRendered(page);
});

test('10. a received package is listed as shared, opens offline and costs nothing', async ({ page }) => {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  const sharedPackage = await downloadPackage(sender, await convertFile(sender, createStlFile('Bracket')));
  await launchApp(page, recipient);
  await expect(getButton(page, '5 credits')).toBeVisible();
  await setAirplaneMode(page, true);

  await deliverFile(page, sharedPackage);

  await getButton(page, 'Back').click();
  await expect(getModelRow(page, 'Bracket')).toContainText('Shared');
  await openViewer(page, 'Bracket');
  await expectModelRendered(page);
  expect(await getCredits(recipient)).toMatchObject({ balance: 5, transactions: [{ reason: 'signup' }] });
});

test('11. deleting a downloaded model removes its row, local files and server files', async ({ page }) => {
  const { model } = await launchWithModel(page, createStlFile('Bracket'));
  await downloadModel(page, 'Bracket');
  expect(await listDeviceFiles(page, model.id)).not.toEqual([]);
  expect(await listServerFiles(model.id)).not.toEqual([]);

  await getModelRow(page, 'Bracket').click();
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete model').click();

  await expect(getText(page, 'No models yet — tap Upload')).toBeVisible();
  await expect.poll(() => listDeviceFiles(page, model.id)).toEqual([]);
  await expect.poll(() => listServerFiles(model.id)).toEqual([]);
});

test('12. a test purchase adds 20 credits on return to the app', async ({ page, context }) => {
  await launchApp(page, await createUser());
  await getButton(page, '5 credits').click();

  const newPage = context.waitForEvent('page');
  await getButton(page, 'Buy credits').click();
  const checkoutPage = await newPage;
  await setForeground(page, false);
  await getButton(checkoutPage, 'Pay for 20 credits').click();
  await expect(checkoutPage.getByText('Payment complete')).toBeVisible();
  await checkoutPage.close();
  await setForeground(page, true);

  await expect(page.getByLabel('Balance: 25 credits')).toBeVisible();
  await expect(page.getByLabel('20 credits, Purchase, +20')).toBeVisible();
});
