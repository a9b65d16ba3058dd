import { screen } from '@testing-library/react-native';
import { MEGABYTE } from '../support/FakeServer';
import {
  advanceTime,
  countThumbnails,
  enterText,
  getButton,
  pressButtons,
  queryButton,
  TestApp,
} from '../support/TestApp';

const PACKAGE_ROUTE = 'GET /models/model-1/package';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  app.server.addModel({ name: 'Gearbox' });
  app.server.addModel({ name: 'Housing', status: 'failed' });
  await app.launch();
});

function stallDownloadMidway() {
  app.platform.transfers.downloadFile.mockImplementationOnce(async (destination, { onProgress, signal }) => {
    await app.platform.files.writeFile(destination, 'partial content');
    onProgress(MEGABYTE);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));
  });
}

describe('a download', () => {
  test('is listed as on the device after a cold start offline', async () => {
    await pressButtons(/^Gearbox/, 'Download for offline');
    await app.setOnline(false);
    await app.restart();

    expect(getButton(/^Gearbox, Ready.*On this device/)).toBeOnTheScreen();
    expect(getButton(/^Housing, Needs connection/)).toBeOnTheScreen();
  });

  test('shows the thumbnail of its package, however slow the final rename is', async () => {
    const { movePath } = app.platform.files;
    jest.spyOn(app.platform.files, 'movePath').mockImplementation(async (source, destination) => {
      await new Promise(resolve => setTimeout(resolve, 250));
      await movePath(source, destination);
    });
    await pressButtons(/^Gearbox/, 'Download for offline', 'Back');

    expect(countThumbnails()).toBe(1);
  });

  test('does not start without room for the archive and its content', async () => {
    app.platform.state.freeBytes = 5 * MEGABYTE;
    await pressButtons(/^Gearbox/, 'Download for offline');

    expect(screen.getByText('Not enough space on this device. Free up 3.0 MB and try again.')).toBeOnTheScreen();
    expect(app.server.listRequests(PACKAGE_ROUTE)).toEqual([]);
  });

  test('that is interrupted leaves nothing behind and can be retried', async () => {
    app.platform.transfers.downloadFile.mockImplementationOnce(async destination => {
      await app.platform.files.writeFile(destination, 'partial content');
      throw new Error('connection reset');
    });
    await pressButtons(/^Gearbox/, 'Download for offline');
    expect(app.listFiles()).toEqual([]);

    await pressButtons('Download for offline');

    expect(getButton('Remove download')).toBeOnTheScreen();
  });

  test('that runs out of space while unpacking leaves nothing behind', async () => {
    jest.spyOn(app.platform.zip, 'extractArchive').mockImplementation(async (_archive, outputDirectory) => {
      await app.platform.files.writeFile(`${outputDirectory}/geometry.glb`, 'partial content');
      throw new Error('ENOSPC');
    });
    await pressButtons(/^Gearbox/, 'Download for offline');

    expect(app.listFiles()).toEqual([]);
    expect(getButton('Download for offline')).toBeEnabled();
  });

  test('that is cancelled leaves nothing behind and shows no error', async () => {
    stallDownloadMidway();
    await pressButtons(/^Gearbox/, 'Download for offline', 'Cancel download');

    expect(app.listFiles()).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    ['during the transfer', stallDownloadMidway],
    [
      'before its final rename',
      () => jest.spyOn(app.platform.files, 'movePath').mockReturnValueOnce(new Promise(() => {})),
    ],
  ])('that is killed %s is discarded at the next launch', async (phase, stallDownload) => {
    // The stalled download never releases the lock of its model, so that model's ID is unique to the test.
    const id = phase.replaceAll(' ', '-');
    app.server.addModel({ id, name: 'Turbine', processedPath: `/models/${id}/package` });
    await app.resume();
    stallDownload();
    await pressButtons(/^Turbine/, 'Download for offline');
    expect(app.listFiles()).not.toEqual([]);

    await app.restart();

    expect(app.listFiles()).toEqual([]);
    expect(queryButton(/On this device/)).toBeNull();
  });

  test('that is refused with 401 ends the session', async () => {
    app.server.failures.set(PACKAGE_ROUTE, { status: 401, code: 'UNAUTHORIZED' });
    await pressButtons(/^Gearbox/, 'Download for offline');

    expect(screen.getByText('Your session has expired')).toBeOnTheScreen();
  });

  test('can be removed, which keeps the model', async () => {
    await pressButtons(/^Gearbox/, 'Download for offline', 'Remove download', 'Remove');

    expect(app.listFiles()).toEqual([]);
    expect(getButton('Download for offline')).toBeEnabled();
  });

  test('is removed when its model is deleted on another device', async () => {
    await pressButtons(/^Gearbox/, 'Download for offline');
    app.server.models = [];
    await app.resume();

    expect(app.listFiles()).toEqual([]);
    expect(screen.getByText('No models yet — tap Upload')).toBeOnTheScreen();
  });
});

describe('opening a model that is not downloaded', () => {
  test('does not mark it as offline', async () => {
    await pressButtons(/^Gearbox/, 'Open viewer', 'Back');

    expect(app.listFiles('cache/')).toHaveLength(3);
    expect(getButton('Download for offline')).toBeOnTheScreen();
  });

  test('fetches it once for later views and downloads', async () => {
    await pressButtons(/^Gearbox/, 'Open viewer', 'Back', 'Open viewer', 'Back', 'Download for offline');

    expect(app.server.listRequests(PACKAGE_ROUTE)).toHaveLength(1);
    expect(getButton('Remove download')).toBeOnTheScreen();
  });

  test('fetches it again after the system evicts one of its files', async () => {
    await pressButtons(/^Gearbox/, 'Open viewer', 'Back');
    app.platform.storedFiles.delete(app.listFiles('geometry.glb')[0]);
    await pressButtons('Open viewer');

    expect(app.server.listRequests(PACKAGE_ROUTE)).toHaveLength(2);
  });

  test('evicts the oldest of five cached packages', async () => {
    for (const name of ['a', 'b', 'c', 'd', 'e']) {
      await app.platform.files.writeFile(`cache/users/user-1/packages/${name}/manifest.json`, '{}');
      await advanceTime();
    }
    await pressButtons(/^Gearbox/, 'Open viewer');

    expect(app.listFiles('manifest.json').map(path => path.split('/')[4])).toEqual(['b', 'c', 'd', 'e', 'model-1']);
  });

  test('is cancelled by leaving the viewer', async () => {
    stallDownloadMidway();
    await pressButtons(/^Gearbox/, 'Open viewer');
    expect(screen.getByText(/Downloading/)).toBeOnTheScreen();

    await pressButtons('Back');

    expect(app.listFiles()).toEqual([]);
  });
});

test('the screen stays awake only while the viewer is open', async () => {
  await pressButtons(/^Gearbox/, 'Open viewer');
  expect(app.platform.state.wakeLockCount).toBe(1);

  await pressButtons('Back');

  expect(app.platform.state.wakeLockCount).toBe(0);
});

describe('while offline', () => {
  beforeEach(() => app.setOnline(false));

  async function renameGearbox(name: string) {
    await pressButtons('Rename');
    await enterText('Name', name);
    await pressButtons('Save');
  }

  test('a model that is not downloaded cannot be opened, downloaded or shared', async () => {
    await pressButtons(/^Gearbox/);

    expect(screen.getByText('Needs connection')).toBeOnTheScreen();
    for (const name of ['Open viewer', 'Download for offline', 'Share']) {
      expect(getButton(name)).toBeDisabled();
    }
  });

  test('the last rename survives a restart and is sent on reconnecting', async () => {
    await pressButtons(/^Gearbox/);
    await renameGearbox('Draft');
    await renameGearbox('Reducer');
    await app.restart();
    expect(getButton(/^Reducer/)).toBeOnTheScreen();

    await app.setOnline(true);

    expect(app.server.listRequests('PATCH /models/model-1')).toMatchObject([{ body: { name: 'Reducer' } }]);
  });

  test('a deletion hides the row and is sent on reconnecting', async () => {
    await pressButtons(/^Gearbox/, 'Delete', 'Delete model');
    await app.restart();
    expect(queryButton(/^Gearbox/)).toBeNull();

    await app.setOnline(true);

    expect(app.server.models).toMatchObject([{ name: 'Housing' }]);
  });

  test('a queued retry outlasts an unavailable server', async () => {
    await pressButtons(/^Housing/, 'Retry');
    app.server.failures.set('POST /models/model-2/retry', { status: 503, code: 'SERVICE_UNAVAILABLE' });
    await app.setOnline(true);
    expect(screen.getByText('Retry queued')).toBeOnTheScreen();

    app.server.failures.clear();
    await advanceTime(15_000);

    expect(screen.getByText('Waiting to start')).toBeOnTheScreen();
  });

  test('a queued action that the server refuses is reported and dropped', async () => {
    await pressButtons(/^Housing/, 'Retry');
    app.server.failures.set('POST /models/model-2/retry', { status: 402, code: 'INSUFFICIENT_CREDITS' });
    await app.setOnline(true);

    expect(screen.getByText("Couldn't retry “Housing”. You don't have enough credits.")).toBeOnTheScreen();
    expect(getButton('Retry')).toBeOnTheScreen();
  });
});
