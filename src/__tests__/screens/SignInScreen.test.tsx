import { screen } from '@testing-library/react-native';
import { SIGN_IN_CODE } from '../support/FakeServer';
import { advanceTime, enterText, getButton, pressButtons, queryButton, signIn, TestApp } from '../support/TestApp';

async function launchSignedOut() {
  const app = new TestApp({ isSignedIn: false });
  await app.launch();
  return app;
}

async function launchAtCodeEntry(email = 'ada@example.com') {
  const app = await launchSignedOut();
  await enterText('Email', email);
  await pressButtons('Sign in');
  return app;
}

test('signing in keeps the token in the keychain and opens the library', async () => {
  const app = await launchSignedOut();
  await signIn();

  expect(screen.getByText('No models yet — tap Upload')).toBeOnTheScreen();
  expect(app.platform.state.secret).toContain('new-token');
  expect(app.server.listRequests('GET /models')[0].headers.Authorization).toBe('Bearer new-token');
});

test('a malformed address is refused without a request', async () => {
  const app = await launchAtCodeEntry('ada@example');

  expect(screen.getByText('Enter a valid email address.')).toBeOnTheScreen();
  expect(app.server.listRequests('POST /auth/code')).toEqual([]);
});

test('the address is trimmed and lower-cased', async () => {
  const app = await launchAtCodeEntry(' Ada@Example.com ');

  expect(app.server.listRequests('POST /auth/code')[0].body).toEqual({ email: 'ada@example.com' });
});

test('a wrong code is reported and cleared', async () => {
  await launchAtCodeEntry();
  await enterText('6-digit code', '000000');
  await pressButtons('Sign in');

  expect(screen.getByText(/That code isn't right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('an expired code asks for a new one', async () => {
  const app = await launchAtCodeEntry();
  app.server.failures.set('POST /auth/session', { status: 400, code: 'CODE_EXPIRED' });
  await enterText('6-digit code', SIGN_IN_CODE);
  await pressButtons('Sign in');

  expect(screen.getByText('That code has expired. Request a new one.')).toBeOnTheScreen();
});

test('a pasted code is kept when the server is unreachable', async () => {
  const app = await launchAtCodeEntry();
  app.server.isReachable = false;
  await enterText('6-digit code', '482 913');
  await pressButtons('Sign in');

  expect(screen.getByText(/Can't reach Cutaway/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
});

test('a code can be resent once the countdown ends', async () => {
  const app = await launchAtCodeEntry();
  expect(queryButton('Resend code')).toBeNull();

  await advanceTime(31_000);
  await pressButtons('Resend code');

  expect(app.server.listRequests('POST /auth/code')).toHaveLength(2);
  expect(screen.getByText('Resend code in 0:30')).toBeOnTheScreen();
});

test('an unreachable server shows "Connect to sign in" until it is back', async () => {
  const app = new TestApp({ isSignedIn: false });
  app.server.isReachable = false;
  await app.launch();
  expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();

  app.server.isReachable = true;
  await advanceTime(5000);

  expect(screen.queryByText('Connect to sign in')).toBeNull();
});

test('a 401 returns to sign-in, clears the token and keeps the offline models', async () => {
  const app = new TestApp();
  app.server.addModel();
  await app.launch();
  await pressButtons(/^Gearbox/, 'Download for offline');

  app.server.failures.set('GET /models', { status: 401, code: 'UNAUTHORIZED' });
  await app.resume();

  expect(screen.getByText('Your session has expired')).toBeOnTheScreen();
  expect(app.platform.state.secret).toBeNull();
  expect(getButton('Open Gearbox')).toBeOnTheScreen();
});

test('a network failure does not end the session', async () => {
  const app = new TestApp();
  app.server.isReachable = false;
  await app.launch();
  await app.resume();

  expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  expect(app.platform.state.secret).not.toBeNull();
});

test('an unreadable keychain entry leads to sign-in', async () => {
  const app = new TestApp();
  jest.spyOn(app.platform.keychain, 'readSecret').mockRejectedValue(new Error('key invalidated'));
  await app.launch();

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});
