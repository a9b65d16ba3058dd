import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import {
  advanceTime,
  countThumbnails,
  enterText,
  getButton,
  pressButtons,
  queryButton,
  TestApp,
} from '../support/TestApp';

function listModelNames() {
  return screen.getAllByRole('button', { name: / MB · / }).map(row => row.props.accessibilityLabel.split(',')[0]);
}

async function launchWithModels(...models) {
  const app = new TestApp();
  models.forEach(fields => app.server.addModel(fields));
  await app.launch();
  return app;
}

test('a row shows the name, status, format, size and date', async () => {
  await launchWithModels({ createdAt: new Date().toISOString() });

  expect(getButton(/^Gearbox/)).toHaveTextContent('GearboxReadySTEP64 MB · Today');
});

test('search narrows the list', async () => {
  await launchWithModels({ name: 'Café façade' }, { name: 'Gearbox' });
  await enterText('Search models', 'FACADE');

  expect(listModelNames()).toEqual(['Café façade']);
});

test('a search without matches offers to show all models', async () => {
  await launchWithModels({});
  await enterText('Search models', 'turbine');
  await pressButtons('Show all models');

  expect(listModelNames()).toEqual(['Gearbox']);
});

test('the status filter narrows the list', async () => {
  await launchWithModels({ name: 'Housing', status: 'failed' }, {});
  fireEvent.press(screen.getByRole('radio', { name: 'Failed' }));
  await advanceTime();

  expect(listModelNames()).toEqual(['Housing']);
});

test('the sort order survives a restart', async () => {
  const app = await launchWithModels({ name: 'Axle' }, { name: 'Wheel', createdAt: '2026-02-01T00:00:00Z' });
  expect(listModelNames()).toEqual(['Wheel', 'Axle']);

  await pressButtons('Sort: Newest first');
  await app.restart();

  expect(listModelNames()).toEqual(['Axle', 'Wheel']);
});

test('pull to refresh syncs statuses', async () => {
  const app = await launchWithModels({ status: 'failed' });
  app.server.models[0].status = 'queued';

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();

  expect(getButton(/^Gearbox, Queued/)).toBeOnTheScreen();
});

test('a failed first load can be tried again', async () => {
  const app = new TestApp();
  app.server.failures.set('GET /models', { status: 500, code: 'INTERNAL_ERROR' });
  await app.launch();
  await advanceTime(1000);
  expect(screen.getByText("Couldn't load your models")).toBeOnTheScreen();

  app.server.failures.clear();
  await pressButtons('Try again');

  expect(screen.getByText('No models yet — tap Upload')).toBeOnTheScreen();
});

test('a failed refetch keeps the cached rows', async () => {
  const app = await launchWithModels({});
  app.server.isReachable = false;
  await app.resume();

  expect(screen.getByText("Can't reach Cutaway.")).toBeOnTheScreen();
  expect(listModelNames()).toEqual(['Gearbox']);
});

test('a library of 2,000 models mounts only the rows near the screen, and all are searchable', async () => {
  await launchWithModels(...Array.from({ length: 2000 }, (_, index) => ({ name: `Part ${index + 1000}` })));
  expect(listModelNames().length).toBeLessThan(40);

  await enterText('Search models', 'part 1000');

  expect(listModelNames()).toEqual(['Part 1000']);
});

test('a thumbnail is downloaded once and kept across restarts', async () => {
  const app = await launchWithModels({ thumbnailPath: '/models/model-1/thumbnail' });
  await app.restart();

  expect(app.server.listRequests('GET /models/model-1/thumbnail')).toHaveLength(1);
  expect(countThumbnails()).toBe(1);
});

test('a damaged query cache is replaced from the server', async () => {
  const app = new TestApp();
  app.server.addModel();
  await app.platform.files.writeFile('documents/users/user-1/queries.json', '{"clientState":');
  const consoleSpies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(console, 'warn').mockImplementation(),
  ];
  await app.launch();
  consoleSpies.forEach(spy => spy.mockRestore());

  expect(listModelNames()).toEqual(['Gearbox']);
});

describe('polling', () => {
  async function countPolls(app: TestApp, durationMs: number) {
    const initialCount = app.server.listRequests('GET /models/model-1').length;
    await advanceTime(durationMs);
    return app.server.listRequests('GET /models/model-1').length - initialCount;
  }

  test('a job in view is checked every 5 s', async () => {
    const app = await launchWithModels({ status: 'processing' });

    expect(await countPolls(app, 15_000)).toBe(3);
  });

  test('stops when the job ends', async () => {
    const app = await launchWithModels({ status: 'processing' });
    app.server.models[0].status = 'ready';

    expect(await countPolls(app, 15_000)).toBe(1);
    expect(getButton(/^Gearbox, Ready/)).toBeOnTheScreen();
  });

  test('skips a job that is scrolled out of view', async () => {
    const app = await launchWithModels({ status: 'processing' }, ...Array(60).fill({}));

    expect(await countPolls(app, 10_000)).toBe(0);
  });

  test.each([
    ['offline', app => app.setOnline(false)],
    ['in the background', app => app.setForeground(false)],
    ['on another screen', () => pressButtons('5 credits')],
  ])('pauses %s', async (_name, leaveLibrary) => {
    const app = await launchWithModels({ status: 'processing' });
    await leaveLibrary(app);

    expect(await countPolls(app, 10_000)).toBe(0);
  });

  test('removes a job that was deleted on another device', async () => {
    const app = await launchWithModels({ status: 'processing' });
    app.server.models = [];
    await advanceTime(6000);

    expect(queryButton(/^Gearbox/)).toBeNull();
  });
});
