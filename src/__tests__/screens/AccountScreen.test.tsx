import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { palettes } from '@/theme';
import { createPackageArchive } from '../support/packageArchive';
import { advanceTime, getButton, pressButtons, queryButton, signIn, TestApp } from '../support/TestApp';

let app: TestApp;

/** Opens Account with one download and one import on the device. */
beforeEach(async () => {
  app = new TestApp();
  app.server.addModel();
  await app.launch();
  await pressButtons(/^Gearbox/, 'Download for offline');
  await app.receiveFile(createPackageArchive());
  await pressButtons('Back', /^Account/);
});

test('shows the email and the storage used', () => {
  expect(screen.getByText('ada@example.com')).toBeOnTheScreen();
  expect(screen.getByLabelText('In the cloud: 293 MB')).toBeOnTheScreen();
  expect(screen.getByLabelText('On this device: 6.0 MB')).toBeOnTheScreen();
});

test('Free space warns that an import has no cloud copy, and can keep it', async () => {
  await pressButtons('Free space');
  expect(screen.getByText('1 shared model has no cloud copy')).toBeOnTheScreen();

  await pressButtons('Remove downloads only');

  expect(queryButton('Remove Gearbox from this device')).toBeNull();
  expect(getButton('Remove Shared pump from this device')).toBeOnTheScreen();
});

test('Free space can remove every model from the device, and none from the server', async () => {
  await pressButtons('Free space', 'Remove all');

  expect(app.listFiles()).toEqual([]);
  expect(app.server.models).toHaveLength(1);
});

test('the theme override survives a restart', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await app.restart();

  expect(screen.getByRole('heading', { name: 'Library' })).toHaveStyle({ color: palettes.dark.text });
  expect(app.platform.setSystemTheme).toHaveBeenLastCalledWith('dark');
});

describe('signing out', () => {
  test('revokes the token and removes it from the keychain', async () => {
    await pressButtons('Sign out', 'Sign out and keep models');

    expect(app.server.listRequests('POST /auth/logout')).toHaveLength(1);
    expect(app.platform.state.secret).toBeNull();
  });

  test('offline lists the kept models under "Connect to sign in"', async () => {
    await app.setOnline(false);
    await pressButtons('Sign out', 'Sign out and keep models');

    expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Open / })).toHaveLength(2);
  });

  test('can remove the models', async () => {
    await pressButtons('Sign out', 'Sign out and remove them');

    expect(app.listFiles()).toEqual([]);
  });

  test('hides the kept models from the next user', async () => {
    await pressButtons('Sign out', 'Sign out and keep models');
    app.server.account.id = 'user-2';
    app.server.models = [];
    await signIn();

    expect(screen.getByText('No models yet — tap Upload')).toBeOnTheScreen();
    expect(app.listFiles('manifest.json')).toHaveLength(2);
  });
});

describe('deleting the account', () => {
  test('wipes its local data and signs out', async () => {
    await pressButtons('Delete my account and data', 'Delete everything');
    await advanceTime(2000);

    expect(app.server.listRequests('DELETE /me')).toHaveLength(1);
    expect(app.platform.storedFiles.size).toBe(0);
    expect(await AsyncStorage.getItem('device-index')).not.toContain('user-1');
    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('keeps everything when the server is unreachable', async () => {
    app.server.isReachable = false;
    await pressButtons('Delete my account and data', 'Delete everything');

    expect(screen.getByText(/^Can't reach Cutaway. Check/)).toBeOnTheScreen();
    expect(app.listFiles('manifest.json')).toHaveLength(2);
  });
});
