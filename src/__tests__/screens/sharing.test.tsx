import { screen } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { createComponent, createPackageArchive } from '../support/packageArchive';
import { enterText, getButton, pressButtons, signIn, TestApp } from '../support/TestApp';

async function readSharedFile({ platform }: TestApp) {
  const [path] = platform.shareFile.mock.lastCall;
  const entries = unzipSync(await platform.files.readBytes(path, 0, Infinity));
  return { path, entryNames: Object.keys(entries).sort(), manifest: JSON.parse(strFromU8(entries['manifest.json'])) };
}

async function launchApp(options?) {
  const app = new TestApp(options);
  app.server.addModel();
  await app.launch();
  return app;
}

describe('sharing', () => {
  test('passes a complete package from the cache directory, under the current name', async () => {
    const app = await launchApp();
    await pressButtons(/^Gearbox/, 'Share');

    expect(await readSharedFile(app)).toMatchObject({
      path: expect.stringMatching(/^cache\/.*\/Gearbox\.cadpkg$/),
      entryNames: ['geometry.glb', 'manifest.json', 'thumbnail.png', 'views.json'],
      manifest: { name: 'Gearbox', packageId: 'package-model-1' },
    });
  });

  test('an import offline keeps its corrections and the fields of later releases', async () => {
    const app = await launchApp();
    await app.setOnline(false);
    await app.receiveFile(createPackageArchive({ unitOverride: 'in', laterField: 7 }));
    await pressButtons('Rename');
    await enterText('Name', 'Pump B');
    await pressButtons('Save', 'Share');

    expect((await readSharedFile(app)).manifest).toMatchObject({ name: 'Pump B', unitOverride: 'in', laterField: 7 });
  });
});

describe('a received package', () => {
  test('becomes a shared model that survives a restart and a sync', async () => {
    const app = await launchApp();
    await app.receiveFile(createPackageArchive());
    expect(screen.getByText('3D · 1 component · Shared')).toBeOnTheScreen();

    await app.restart();

    expect(getButton(/^Shared pump, Ready.*Shared, On this device/)).toBeOnTheScreen();
  });

  test('is imported when it launches the app', async () => {
    const app = new TestApp();
    jest.spyOn(app.platform.incomingFiles, 'subscribe').mockImplementation(listener => {
      listener({ saveTo: destination => app.platform.files.writeFile(destination, createPackageArchive()) });
      return () => {};
    });
    await app.launch();

    expect(screen.getByRole('heading', { name: 'Shared pump' })).toBeOnTheScreen();
  });

  test('is imported, not uploaded, when it is chosen in the picker', async () => {
    const app = await launchApp();
    app.platform.picker.copyFile.mockImplementation((_file, destination) =>
      app.platform.files.writeFile(destination, createPackageArchive()),
    );
    await app.pickFile('Pump.CADPKG', 500);

    expect(screen.getByRole('heading', { name: 'Shared pump' })).toBeOnTheScreen();
    expect(app.server.listRequests('POST /models')).toEqual([]);
  });

  test('is held through a restart and sign-in', async () => {
    const app = await launchApp({ isSignedIn: false });
    await app.receiveFile(createPackageArchive());
    await app.restart();
    expect(screen.getByText('Sign in to open the shared model')).toBeOnTheScreen();

    await signIn();

    expect(screen.getByRole('heading', { name: 'Shared pump' })).toBeOnTheScreen();
  });

  test('gives one model when it arrives twice', async () => {
    const app = await launchApp();
    await app.receiveFile(createPackageArchive());
    await app.receiveFile(createPackageArchive());

    expect(screen.getByText('This model is already in your library')).toBeOnTheScreen();
    expect(app.listFiles('manifest.json')).toHaveLength(1);
  });

  test("of the user's own upload becomes that model's offline copy", async () => {
    const app = await launchApp();
    await app.receiveFile(createPackageArchive({ packageId: 'package-model-1' }));

    expect(screen.getByRole('heading', { name: 'Gearbox' })).toBeOnTheScreen();
    expect(getButton('Remove download')).toBeOnTheScreen();
  });

  function createOversizedViews() {
    const view = {
      kind: 'sheet',
      sheetIndex: 0,
      center: [0, 0],
      extent: 1,
      hiddenLayerIndices: Array(100_000).fill(1e10),
    };
    return JSON.stringify({ views: [{ id: 'a', name: 'Plan', view }] });
  }

  test.each([
    ['damaged', '{"views":'],
    ['too large to store', createOversizedViews()],
  ])('whose saved views are %s is imported without them, and says so', async (_name, views) => {
    const app = await launchApp();
    await app.receiveFile(createPackageArchive({}, { 'views.json': views }));

    expect(screen.getByRole('heading', { name: 'Shared pump' })).toBeOnTheScreen();
    expect(screen.getByText(/saved views couldn't be added/)).toBeOnTheScreen();
  });

  test('that does not fit says how much space to free', async () => {
    const app = await launchApp();
    app.platform.state.freeBytes = 0;
    await app.receiveFile(createPackageArchive());

    expect(screen.getByText(/^Not enough space on this device/)).toBeOnTheScreen();
  });

  function createOversizedArchive() {
    const archive = Buffer.from(createPackageArchive());
    const uncompressedSizeOffset = archive.lastIndexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(3 * 1024 ** 3, uncompressedSizeOffset);
    return archive;
  }

  test.each([
    ['content that is not a ZIP', 'ISO-10303-21;'],
    ['a truncated archive', createPackageArchive().slice(0, 200)],
    ['no manifest', createPackageArchive({}, { 'manifest.json': null })],
    ['a malformed manifest', createPackageArchive({}, { 'manifest.json': '{"version":' })],
    ['an unknown version', createPackageArchive({ version: 2 })],
    ['a cyclic tree', createPackageArchive({ components: [createComponent('a', 'b'), createComponent('b', 'a')] })],
    ['no geometry', createPackageArchive({}, { 'geometry.glb': null })],
    ['an escaping path', createPackageArchive({}, { '../outside.txt': 'content' })],
    ['an oversized archive', createOversizedArchive()],
  ])('with %s is refused and leaves nothing behind', async (_name, content) => {
    const app = await launchApp();
    await app.receiveFile(content);

    expect(screen.getByText("This file can't be opened")).toBeOnTheScreen();
    expect(app.listFiles()).toEqual([]);
  });

  test('that is damaged leaves the stored copy of the same package intact', async () => {
    const app = await launchApp();
    await app.receiveFile(createPackageArchive());
    const expectedFiles = app.listFiles();

    await app.receiveFile(createPackageArchive({}, { 'geometry.glb': null }));

    expect(app.listFiles()).toEqual(expectedFiles);
  });
});
