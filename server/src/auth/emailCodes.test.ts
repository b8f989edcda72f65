import { createApiClient } from '@weeklane/app/src/services/api/apiClient';
import { confirmEmail, requestEmailCode, signInWithCode } from '@weeklane/app/src/services/api/authApi';
import { waitForEmailCode } from '@weeklane/dev/testing/mailbox';
import { createTestEmail, TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';

const server = await startServerForFile();
const api = createApiClient(server.url);

async function requestCodeForNewAddress() {
  const email = createTestEmail();
  await requestEmailCode(api, email);
  return { email, code: await waitForEmailCode(server.url, email) };
}

test('a code sign-in creates a verified account for a new address', async () => {
  const { email, code } = await requestCodeForNewAddress();

  const { user } = await signInWithCode(api, email, code);

  expect(user).toMatchObject({ email, emailVerified: true, hasPassword: false });
});

test('a code works once, also for concurrent requests', async () => {
  const { email, code } = await requestCodeForNewAddress();

  const outcomes = await Promise.allSettled([1, 2, 3].map(() => signInWithCode(api, email, code)));

  expect(outcomes.filter((outcome) => outcome.status === 'fulfilled')).toHaveLength(1);
});

test.each([
  { wrongGuessCount: 4, expectedStatus: 'fulfilled' },
  { wrongGuessCount: 5, expectedStatus: 'rejected' },
])(
  'the right code after $wrongGuessCount wrong guesses is $expectedStatus',
  async ({ wrongGuessCount, expectedStatus }) => {
    const { email, code } = await requestCodeForNewAddress();
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.allSettled(Array.from({ length: wrongGuessCount }, () => signInWithCode(api, email, wrongCode)));

    const [outcome] = await Promise.allSettled([signInWithCode(api, email, code)]);

    expect(outcome.status).toBe(expectedStatus);
  },
);

test('an expired code is rejected', async () => {
  const { email, code } = await requestCodeForNewAddress();

  await server.context.database
    .updateTable('emailCodes')
    .set({ expiresAt: '2020-01-01T00:00:00Z' })
    .where('email', '=', email)
    .execute();

  await expect(signInWithCode(api, email, code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('the sixth code request for one address is rate-limited', async () => {
  const email = createTestEmail();

  await Promise.all(Array.from({ length: 5 }, () => requestEmailCode(api, email)));

  await expect(requestEmailCode(api, email)).rejects.toMatchObject({ statusCode: 429 });
});

test('a code sign-in to an unverified account ends its other sessions', async () => {
  const registrant = await TestUser.signUp(server.url);

  await signInWithCode(api, registrant.email, await waitForEmailCode(server.url, registrant.email));

  await expect(registrant.pullPage()).rejects.toMatchObject({ statusCode: 401 });
});

test('a code sign-in to an unverified account clears its password', async () => {
  const { email } = await TestUser.signUp(server.url);

  await signInWithCode(api, email, await waitForEmailCode(server.url, email));

  await expect(TestUser.signIn(server.url, email)).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('a code sign-in to an unverified account revokes its feed URL', async () => {
  const registrant = await TestUser.signUp(server.url);
  await registrant.api.put('/me/feed');

  const auth = await signInWithCode(api, registrant.email, await waitForEmailCode(server.url, registrant.email));

  expect((await new TestUser(server.url, auth).api.get('/me/feed')).data).toEqual({ url: null });
});

test('verifying from inside the account keeps its session and its password', async () => {
  const user = await TestUser.signUp(server.url);

  await confirmEmail(user.api, { email: user.email, code: await waitForEmailCode(server.url, user.email) });

  expect((await user.pullPage()).changes.users).toMatchObject([{ emailVerified: true, hasPassword: true }]);
});

test('a code sent to another address changes the address', async () => {
  const user = await TestUser.signUp(server.url);
  const request = await requestCodeForNewAddress();

  await confirmEmail(user.api, request);

  expect((await user.pullPage()).changes.users).toMatchObject([{ email: request.email, emailVerified: true }]);
});
