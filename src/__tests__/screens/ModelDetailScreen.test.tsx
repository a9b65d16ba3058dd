import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, getButton, pressButtons, queryButton, TestApp } from '../support/TestApp';

async function openModelDetail(fields = {}) {
  const app = new TestApp();
  app.server.addModel(fields);
  await app.launch();
  await pressButtons(/^Gearbox/);
  return app;
}

test('a ready model shows its facts and warnings, and no Retry', async () => {
  await openModelDetail({ warnings: [{ code: 'MISSING_FILE', detail: 'bolt.step was not in the ZIP.' }] });

  for (const fact of ['Source format: STEP', 'Source size: 64 MB', 'Processed size: 2.0 MB', 'Credits used: 2']) {
    expect(screen.getByLabelText(fact)).toBeOnTheScreen();
  }
  expect(screen.getByText('bolt.step was not in the ZIP.')).toBeOnTheScreen();
  expect(queryButton('Retry')).toBeNull();
});

test('Open viewer is enabled once the job is ready', async () => {
  const app = await openModelDetail({ status: 'processing' });
  expect(getButton('Open viewer')).toBeDisabled();

  app.server.models[0].status = 'ready';
  await advanceTime(5500);

  expect(getButton('Open viewer')).toBeEnabled();
});

describe('rename', () => {
  async function renameModel(name: string) {
    await pressButtons('Rename');
    await enterText('Name', name);
    await pressButtons('Save');
  }

  test('shows in the library', async () => {
    await openModelDetail();
    await renameModel('  Reducer  ');
    await pressButtons('Back');

    expect(getButton(/^Reducer, Ready/)).toBeOnTheScreen();
  });

  test.each([
    ['Enter a name.', '   '],
    ['Use 120 characters or fewer.', 'x'.repeat(121)],
  ])('refuses an invalid name with "%s"', async (expectedMessage, name) => {
    await openModelDetail();
    await renameModel(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps the typed name when saving fails', async () => {
    const app = await openModelDetail();
    app.server.isReachable = false;
    await renameModel('Reducer');

    expect(screen.getByText(/Can't reach Cutaway/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Reducer');
  });
});

describe('a failed model', () => {
  test('shows the cause, the refund and the attempts used', async () => {
    await openModelDetail({ status: 'failed' });

    expect(screen.getByText('Processing took too long')).toBeOnTheScreen();
    expect(screen.getByText('2 credits refunded')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 attempts used · Retry reserves 2 credits')).toBeOnTheScreen();
  });

  test('is queued again by Retry', async () => {
    await openModelDetail({ status: 'failed' });
    await pressButtons('Retry');

    expect(screen.getByText('Waiting to start')).toBeOnTheScreen();
  });

  test('cannot be retried after the last attempt', async () => {
    await openModelDetail({ status: 'failed', attempt: 3 });

    expect(getButton('Retry')).toBeDisabled();
  });

  test('links to Credits when the balance does not cover a retry', async () => {
    await openModelDetail({ status: 'failed', creditCost: 6 });

    expect(getButton('Retry')).toBeDisabled();
    expect(getButton('Get credits')).toBeOnTheScreen();
  });

  test('with several root files is retried with the chosen one', async () => {
    const rootCandidates = ['pump/Pump.step', 'Valve.step'];
    const app = await openModelDetail({ status: 'failed', errorCode: 'ROOT_FILE_AMBIGUOUS', rootCandidates });
    await pressButtons('Choose main file', 'pump/Pump.step');

    expect(app.server.listRequests('POST /models/model-1/retry')).toMatchObject([
      { body: { rootPath: 'pump/Pump.step' } },
    ]);
  });
});

describe('delete', () => {
  test('needs confirmation', async () => {
    const app = await openModelDetail();
    await pressButtons('Delete', 'Cancel');

    expect(app.server.models).toHaveLength(1);
  });

  test('removes the row and the local files', async () => {
    const app = await openModelDetail();
    await pressButtons('Share', 'Download for offline', 'Delete', 'Delete model');

    expect(screen.getByText('No models yet — tap Upload')).toBeOnTheScreen();
    expect(app.listFiles()).toEqual([]);
  });

  test('keeps the download when the server refuses', async () => {
    const app = await openModelDetail();
    app.server.failures.set('DELETE /models/model-1', { status: 500, code: 'INTERNAL_ERROR' });
    await pressButtons('Download for offline', 'Delete', 'Delete model');

    expect(screen.getByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(app.listFiles('model-1')).toHaveLength(3);
  });
});
