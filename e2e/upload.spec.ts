import { expect, test } from '@playwright/test';
import { zipSync } from 'fflate';
import { buyCredits, createUser, getCredits, listModels } from './support/api';
import { getButton, getModelRow, getText, launchApp, launchWithModel, uploadFile, waitForStatus } from './support/app';
import { createSparseFile, createStlFile, MEGABYTE } from './support/files';
import { limitBandwidth } from './support/network';
import { API_URL } from './support/settings';

test.describe('a 500 MB file', () => {
  test('is sent in one PUT without entering JavaScript memory', async ({ page }) => {
    const user = await createUser();
    await buyCredits(user);
    await launchApp(page, user);
    const devTools = await page.context().newCDPSession(page);
    const heapSamples = [];
    page.on('request', request => {
      if (request.method() === 'PUT') {
        heapSamples.push(devTools.send('Runtime.getHeapUsage'));
      }
    });

    await uploadFile(page, await createSparseFile('timer-ready.step', 500 * MEGABYTE));
    await waitForStatus(page, 'timer-ready', 'Ready');

    expect(heapSamples).toHaveLength(1);
    const { usedSize, backingStorageSize } = await heapSamples[0];
    expect(usedSize + backingStorageSize).toBeLessThan(100 * MEGABYTE);
  });

  test('shows progress, and is refunded when cancelled', async ({ page }) => {
    const user = await createUser();
    await buyCredits(user);
    await launchApp(page, user);
    await limitBandwidth(page, 5 * MEGABYTE);
    await uploadFile(page, await createSparseFile('Plant.step', 500 * MEGABYTE));
    await expect(page.getByRole('progressbar', { name: 'Uploading' })).toHaveText(/[1-9]/);
    await expect(getButton(page, '15 credits')).toBeVisible();

    await getButton(page, 'Cancel upload').click();

    await expect(getButton(page, '25 credits')).toBeVisible();
    expect(await listModels(user)).toEqual([]);
  });
});

test('an upload that loses its connection is retried without a second charge', async ({ page }) => {
  const user = await createUser();
  await launchApp(page, user);
  await page.route(`${API_URL}/models/*/source`, route => route.abort('connectionreset'), { times: 1 });
  await uploadFile(page, createStlFile('Bracket'));

  await getButton(page, 'Retry upload').click();

  await waitForStatus(page, 'Bracket', 'Ready');
  expect((await getCredits(user)).transactions.map(({ amount }) => amount)).toEqual([-1, 5]);
});

test('confirming again after a lost response reserves once', async ({ page }) => {
  const user = await createUser();
  await launchApp(page, user);
  await page.route(`${API_URL}/models`, route => route.fetch().then(() => route.abort('connectionreset')), {
    times: 1,
  });
  await uploadFile(page, createStlFile('Bracket'));
  await expect(getText(page, /^Can't reach Cutaway/)).toBeVisible();

  // The delay outlasts the interval in which the button ignores a second tap.
  await getButton(page, 'Upload for 1 credit').click({ delay: 400 });

  await waitForStatus(page, 'Bracket', 'Ready');
  expect((await getCredits(user)).balance).toBe(4);
});

test('a ZIP with two models converts the one that the user chooses', async ({ page }) => {
  const { buffer } = createStlFile('part');
  await launchWithModel(page, {
    name: 'Valves.zip',
    buffer: Buffer.from(zipSync({ 'gate/Gate.stl': buffer, 'ball/Ball.stl': buffer })),
  });
  await getModelRow(page, 'Valves').click();

  await getButton(page, 'Choose main file').click();
  await getButton(page, 'gate/Gate.stl').click();

  await expect(getButton(page, 'Open viewer')).toBeEnabled();
});
