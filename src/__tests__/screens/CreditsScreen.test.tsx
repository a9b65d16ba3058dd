import { screen } from '@testing-library/react-native';
import { advanceTime, getButton, pressButtons, TestApp } from '../support/TestApp';

let app: TestApp;

beforeEach(async () => {
  app = new TestApp();
  await app.launch();
});

test('the history names each grant and debit', async () => {
  app.server.addTransaction({ amount: 5, reason: 'signup' });
  app.server.addTransaction({ amount: -2, reason: 'processing' });
  app.server.addTransaction({ amount: 2, reason: 'refund', modelName: 'Housing' });
  app.server.addTransaction({ amount: -3, reason: 'processing', modelName: 'Gearbox', reserved: true });
  await pressButtons('5 credits');

  for (const label of [
    'Starting grant, Sign-up, +5',
    'Deleted model, Processing, -2',
    'Housing, Refund, +2',
    'Gearbox, Reserved, -3',
  ]) {
    expect(screen.getByLabelText(label, { exact: false })).toBeOnTheScreen();
  }
});

test('Buy credits opens the checkout in the browser', async () => {
  await pressButtons('5 credits', 'Buy credits');

  expect(app.platform.openUrl).toHaveBeenCalledWith('https://pay.cutaway.test/order-1');
});

test('the balance refreshes on return to the app', async () => {
  await pressButtons('5 credits');
  app.server.addTransaction({ amount: 20, reason: 'purchase' });
  await app.resume();

  expect(screen.getByLabelText('Balance: 25 credits')).toBeOnTheScreen();
});

test('a payment that is confirmed after the return reaches the library counter', async () => {
  await pressButtons('5 credits', 'Buy credits');
  await app.resume();
  app.server.addTransaction({ amount: 20, reason: 'purchase' });
  await advanceTime(5000);
  await pressButtons('Back');

  expect(getButton('25 credits')).toBeOnTheScreen();
});

test('buying is shown as unavailable on a server without a checkout', async () => {
  app.server.checkoutAvailable = false;
  await pressButtons('5 credits');

  expect(getButton('Buy credits')).toBeDisabled();
  expect(screen.getByText("Buying credits isn't available right now")).toBeOnTheScreen();
});

test('offline, the last balance stays and buying is disabled with a message', async () => {
  await pressButtons('5 credits');
  await app.setOnline(false);

  expect(screen.getByLabelText('Balance: 5 credits')).toBeOnTheScreen();
  expect(getButton('Buy credits')).toBeDisabled();
  expect(screen.getByText("You're offline. Connect to buy credits.")).toBeOnTheScreen();
});
