import { createApiClient } from '@weeklane/app/src/services/api/apiClient';
import { signInWithPassword, signUp } from '@weeklane/app/src/services/api/authApi';
import { TEST_PASSWORD } from '@weeklane/dev/seed/testLogins';
import { createTestEmail, TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';

const server = await startServerForFile();
const api = createApiClient(server.url);
const { database } = server.context;

test('an address is one account regardless of case and surrounding spaces', async () => {
  const { user } = await signUp(api, 'User@Example.com ', TEST_PASSWORD);

  const auth = await signInWithPassword(api, 'user@example.com', TEST_PASSWORD);

  expect(auth.user.id).toBe(user.id);
});

test('sign-up rejects an address that has an account', async () => {
  const { email } = await TestUser.signUp(server.url);

  await expect(signUp(api, email, TEST_PASSWORD)).rejects.toMatchObject({ statusCode: 409, code: 'email_taken' });
});

test.each([7, 129])('sign-up rejects a password of %i characters', async (characterCount) => {
  await expect(signUp(api, createTestEmail(), 'x'.repeat(characterCount))).rejects.toMatchObject({ statusCode: 400 });
});

test('a password is stored as an argon2id hash', async () => {
  const { id } = await TestUser.signUp(server.url);

  const row = await database.selectFrom('users').select('passwordHash').where('id', '=', id).executeTakeFirst();

  expect(row?.passwordHash).toMatch(/^\$argon2id\$/);
});

test('the sessions table does not hold the token', async () => {
  const user = await TestUser.signUp(server.url);

  const session = await database
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', user.id)
    .executeTakeFirstOrThrow();

  expect(JSON.stringify(session)).not.toContain(user.auth.token);
});

test('an unknown address is rejected like a wrong password', async () => {
  const signIn = signInWithPassword(api, createTestEmail(), TEST_PASSWORD);

  await expect(signIn).rejects.toMatchObject({ statusCode: 401, code: 'invalid_credentials' });
});

test('ten failed sign-ins block the right password too', async () => {
  const { email } = await TestUser.signUp(server.url);

  await Promise.allSettled(Array.from({ length: 10 }, () => signInWithPassword(api, email, 'wrong password')));

  await expect(signInWithPassword(api, email, TEST_PASSWORD)).rejects.toMatchObject({ statusCode: 429 });
});

test('logout ends the session', async () => {
  const user = await TestUser.signUp(server.url);

  await user.api.post('/auth/logout', {});

  await expect(user.pullPage()).rejects.toMatchObject({ statusCode: 401 });
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'logout accepts an empty body that is declared as %s',
  async (contentType) => {
    const { auth } = await TestUser.signUp(server.url);
    const headers = { Authorization: `Bearer ${auth.token}`, 'Content-Type': contentType };

    const response = await fetch(`${server.url}/auth/logout`, { method: 'POST', headers });

    expect(response.status).toBe(204);
  },
);

test('an expired session is rejected', async () => {
  const user = await TestUser.signUp(server.url);

  await database
    .updateTable('sessions')
    .set({ expiresAt: '2020-01-01T00:00:00Z' })
    .where('userId', '=', user.id)
    .execute();

  await expect(user.pullPage()).rejects.toMatchObject({ statusCode: 401 });
});

test('a password change requires the current password', async () => {
  const user = await TestUser.signUp(server.url);

  const change = user.api.put('/me/password', { password: 'another password' });

  await expect(change).rejects.toMatchObject({ statusCode: 403, code: 'wrong_password' });
});

test('a password change ends the other sessions', async () => {
  const user = await TestUser.signUp(server.url);
  const otherSession = await TestUser.signIn(server.url, user.email);

  await user.api.put('/me/password', { password: 'another password', currentPassword: TEST_PASSWORD });

  await expect(otherSession.pullPage()).rejects.toMatchObject({ statusCode: 401 });
});
