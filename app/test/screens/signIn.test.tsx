import { screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '@weeklane/dev/seed/testLogins';
import { waitForEmailCode } from '@weeklane/dev/testing/mailbox';
import { startFailingServer } from '@weeklane/dev/testing/startFailingServer';
import { createTestEmail, TestUser } from '@weeklane/dev/testing/TestUser';
import { waitUntil } from '@weeklane/dev/testing/waitUntil';
import { pressButton, pressControl, typeText } from '../support/actions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

async function submitSignIn(email: string, password: string) {
  await typeText('E-mail', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

async function submitSignUp(email: string) {
  await renderApp(createDevice());
  await pressButton('Create an account');
  await typeText('E-mail', email);
  await typeText('Password', TEST_PASSWORD);
  await pressButton('Sign up');
}

test('signing in with a password opens Home', async () => {
  const { email } = await TestUser.signUp(API_URL);
  await renderApp(createDevice());

  await submitSignIn(email, TEST_PASSWORD);

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeVisible();
});

test('a wrong password shows an inline error', async () => {
  const { email } = await TestUser.signUp(API_URL);
  await renderApp(createDevice());

  await submitSignIn(email, 'wrong password');

  expect(await screen.findByText('That e-mail and password don’t match.')).toBeVisible();
});

test('an unreachable server shows a retry message', async () => {
  const device = createDevice();
  const failingServer = await startFailingServer();
  await renderApp({ ...device, apiUrl: failingServer.url });

  await submitSignIn('mira@example.com', TEST_PASSWORD);

  expect(await screen.findByText('We can’t reach Weeklane. Check your connection and try again.')).toBeVisible();
  failingServer.close();
});

test('the e-mailed code verifies a new account', async () => {
  const email = createTestEmail();
  await submitSignUp(email);

  await typeText('6-digit code', await waitForEmailCode(API_URL, email));
  await screen.findByRole('heading', { name: 'Welcome to Weeklane' });

  expect((await TestUser.signIn(API_URL, email)).auth.user.emailVerified).toBe(true);
});

test('first run continues with a corrected address', async () => {
  const correctedEmail = createTestEmail();
  await submitSignUp(createTestEmail());

  await pressButton('Change e-mail');
  await typeText('New e-mail', correctedEmail);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await typeText('6-digit code', await waitForEmailCode(API_URL, correctedEmail));
  await screen.findByRole('heading', { name: 'Welcome to Weeklane' });

  expect((await TestUser.signIn(API_URL, correctedEmail)).auth.user.emailVerified).toBe(true);
});

test('first run suggests a display name from the device name', async () => {
  await submitSignUp(createTestEmail());

  await pressButton('Skip for now');

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Mira');
});

test('first run saves the time zone that is picked by city', async () => {
  const email = createTestEmail();
  await submitSignUp(email);
  await pressButton('Skip for now');

  await pressButton('Berlin, Change');
  await typeText('Search time zones', 'mumbai');
  await pressControl('radio', 'Mumbai');
  await pressButton('Get started');

  const user = await TestUser.signIn(API_URL, email);
  const savedUser = await waitUntil(async () =>
    (await user.downloadData()).users.listAll().find((row) => row.hasProfile),
  );
  expect(savedUser).toMatchObject({ displayName: 'Mira', timeZone: 'Asia/Kolkata' });
});

test('"Forgot password?" signs in by code and sets a new password', async () => {
  const user = await TestUser.signUp(API_URL);
  await renderApp(createDevice());
  await typeText('E-mail', user.email);

  await pressButton('Forgot password?');
  await typeText('6-digit code', await waitForEmailCode(API_URL, user.email, 1));
  await typeText('New password', 'a brand new password');
  await pressButton('Save password');
  await screen.findByRole('heading', { name: 'Home' });

  const login = user.api.post('/auth/login', { email: user.email, password: 'a brand new password' });
  await expect(login).resolves.toMatchObject({ status: 200 });
});

test('a failure at start-up offers a restart instead of a blank screen', async () => {
  const device = createDevice(await TestUser.signUp(API_URL));
  jest.spyOn(device.tokenStorage, 'readToken').mockRejectedValueOnce(new Error('Simulated keychain failure'));
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  await renderApp(device);

  await pressButton('Restart Weeklane');

  expect(await screen.findByRole('heading', { name: 'Home' })).toBeVisible();
});
