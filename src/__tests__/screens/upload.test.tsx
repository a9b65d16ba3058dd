import { fireEvent, screen } from '@testing-library/react-native';
import { MEGABYTE } from '../support/FakeServer';
import { advanceTime, getButton, pressButtons, queryButton, TestApp } from '../support/TestApp';

const SOURCE_ROUTE = 'PUT /models/model-1/source';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  await app.launch();
});

async function confirmUpload() {
  await app.pickFile('Suspension.step', 120 * MEGABYTE);
  await pressButtons('Upload for 3 credits');
}

function stallUploadAtHalf() {
  app.platform.transfers.uploadFile.mockImplementationOnce((file, { onProgress, signal }) => {
    onProgress(file.sizeBytes / 2);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));
  });
}

test.each([
  ['notes.txt', 10, 'Format not supported'],
  ['Plant.step', 500 * MEGABYTE + 1, 'File too large (max 500 MB)'],
  ['Blank.step', 0, 'This file is empty'],
])('%s of %d bytes is refused with "%s"', async (name, sizeBytes, expectedMessage) => {
  await app.pickFile(name, sizeBytes);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(queryButton(/^Upload for/)).toBeNull();
});

test('a refused file links to the supported formats', async () => {
  await app.pickFile('notes.txt', 10);
  fireEvent.press(screen.getByText('See supported formats'));
  await advanceTime();

  expect(screen.getByText('.dwg .dxf')).toBeOnTheScreen();
});

test('a file that costs more than the balance is blocked with a link to Credits', async () => {
  await app.pickFile('Plant.step', 251 * MEGABYTE);
  expect(screen.getByText('This file costs 6 credits, and you have 5.')).toBeOnTheScreen();

  await pressButtons('Get credits');

  expect(getButton('Buy credits')).toBeOnTheScreen();
});

test('closing the sheet reserves nothing and releases the file', async () => {
  await app.pickFile('Suspension.step', 120 * MEGABYTE);
  await pressButtons('Cancel');

  expect(app.server.listRequests('POST /models')).toEqual([]);
  expect(app.platform.picker.releaseFile).toHaveBeenCalledTimes(1);
});

test('a confirmed upload is queued and lowers the balance', async () => {
  await confirmUpload();

  expect(getButton(/^Suspension, Queued/)).toBeOnTheScreen();
  expect(getButton('2 credits')).toBeOnTheScreen();
});

test('the file goes to the native transfer by reference, with the token', async () => {
  await confirmUpload();

  expect(app.platform.transfers.uploadFile.mock.calls).toMatchObject([
    [{ uri: 'content://documents/Suspension.step' }, { headers: { Authorization: 'Bearer stored-token' } }],
  ]);
});

test('a double tap confirms once', async () => {
  await app.pickFile('Suspension.step', MEGABYTE);
  const button = getButton('Upload for 1 credit');
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(app.server.listRequests('POST /models')).toHaveLength(1);
});

test('the row shows the progress of the transfer', async () => {
  stallUploadAtHalf();
  await confirmUpload();

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({ now: 50 });
});

test('cancelling aborts the transfer and deletes the model', async () => {
  stallUploadAtHalf();
  await confirmUpload();
  await pressButtons('Cancel upload');

  expect(app.platform.transfers.uploadFile.mock.calls[0][1].signal.aborted).toBe(true);
  expect(app.server.models).toEqual([]);
  expect(screen.getByText('No models yet — tap Upload')).toBeOnTheScreen();
});

test('the end of the session releases the file of an unfinished upload', async () => {
  stallUploadAtHalf();
  await confirmUpload();

  app.server.failures.set('GET /models', { status: 401, code: 'UNAUTHORIZED' });
  await app.resume();

  expect(app.platform.picker.releaseFile.mock.calls).toMatchObject([[{ name: 'Suspension.step' }]]);
});

test('retrying after a dropped connection reserves nothing more', async () => {
  app.server.failures.set(SOURCE_ROUTE, 'unreachable');
  await confirmUpload();
  expect(getButton(/^Suspension, Interrupted/)).toBeOnTheScreen();

  app.server.failures.clear();
  await pressButtons('Retry upload');

  expect(getButton(/^Suspension, Queued/)).toBeOnTheScreen();
  expect(app.server.listRequests('POST /models')).toHaveLength(1);
});

test('retrying does not send a file that the server already has', async () => {
  app.server.failures.set(SOURCE_ROUTE, 'responseLost');
  await confirmUpload();
  await pressButtons('Retry upload');

  expect(getButton(/^Suspension, Queued/)).toBeOnTheScreen();
  expect(app.server.listRequests(SOURCE_ROUTE)).toHaveLength(1);
});

test('a cached balance of 0 does not block an upload after a refund', async () => {
  app.server.account.credits = 0;
  await app.resume();
  app.server.addTransaction({ amount: 1, reason: 'refund' });

  await app.pickFile('Suspension.step', MEGABYTE);

  expect(getButton('Upload for 1 credit')).toBeOnTheScreen();
});

test('an interrupted upload resumes on reconnecting', async () => {
  app.server.failures.set(SOURCE_ROUTE, 'unreachable');
  await confirmUpload();
  await app.setOnline(false);

  app.server.failures.clear();
  await app.setOnline(true);

  expect(getButton(/^Suspension, Queued/)).toBeOnTheScreen();
});

test('confirming again after a lost response repeats the idempotency key', async () => {
  app.server.failures.set('POST /models', 'responseLost');
  await confirmUpload();
  await pressButtons('Upload for 3 credits');

  const [firstKey, secondKey] = app.server
    .listRequests('POST /models')
    .map(({ headers }) => headers['Idempotency-Key']);
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

describe('after a restart during the transfer', () => {
  beforeEach(async () => {
    stallUploadAtHalf();
    await confirmUpload();
    await app.restart();
    await pressButtons(/^Suspension/);
  });

  test('picking the file again finishes the upload under the same reservation', async () => {
    await app.pickFile('Suspension.step', 120 * MEGABYTE, 'Choose file');

    expect(app.server.models).toMatchObject([{ status: 'queued' }]);
  });

  test('a different file is refused', async () => {
    await app.pickFile('Suspension.step', MEGABYTE, 'Choose file');

    expect(screen.getByText("That isn't the same file. Choose Suspension.step.")).toBeOnTheScreen();
    expect(app.server.listRequests(SOURCE_ROUTE)).toEqual([]);
  });
});

test('offline, Upload says why instead of opening the picker', async () => {
  await app.setOnline(false);
  await pressButtons('Upload');

  expect(screen.getByText('Connect to upload.')).toBeOnTheScreen();
  expect(app.platform.picker.pickFile).not.toHaveBeenCalled();
});
