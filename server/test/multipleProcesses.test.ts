import { createApiClient } from '@weeklane/app/src/services/api/apiClient';
import { requestEmailCode, signInWithPassword } from '@weeklane/app/src/services/api/authApi';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestDeployment } from '@weeklane/dev/testing/TestDeployment';
import { createTestEmail, TestUser } from '@weeklane/dev/testing/TestUser';
import { connectSocket, waitForSocketEvent } from '@weeklane/dev/testing/vitestFixtures';
import { waitUntil } from '@weeklane/dev/testing/waitUntil';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openPool } from '../src/database/connection';

const deployment = await TestDeployment.create();
afterAll(() => deployment.close());

// Both processes migrate the same empty database at the same time.
const [firstUrl, secondUrl] = await Promise.all([
  deployment.startProcess().waitForUrl(),
  deployment.startProcess().waitForUrl(),
]);

function getApiByIndex(index: number) {
  return createApiClient(index % 2 === 0 ? firstUrl : secondUrl);
}

test('a write through one process reaches a socket on the other', async () => {
  const { owner, member, boardId } = await createTeam(firstUrl);
  const socket = await connectSocket(member, secondUrl);
  const signals: unknown[] = [];
  socket.on('scopeChanged', (signal) => signals.push(signal));

  await owner.createTask(boardId);

  await expect.poll(() => signals, { timeout: 15_000 }).toContainEqual({ scopeId: boardId });
});

test('a logout through one process disconnects the socket on the other', async () => {
  const user = await TestUser.signUp(firstUrl);
  const disconnection = waitForSocketEvent(await connectSocket(user, secondUrl), 'disconnect');

  await user.api.post('/auth/logout', {});

  expect(await disconnection).toBe('io server disconnect');
});

test('each job runs once', async () => {
  const pool = await openPool(deployment.databaseUrl, console.error);
  onTestFinished(() => pool.end());
  const emails = Array.from({ length: 8 }, createTestEmail);

  await Promise.all(emails.map((email, index) => requestEmailCode(getApiByIndex(index), email)));
  await waitUntil(
    async () =>
      (await pool.query("select from graphile_worker.jobs where task_identifier = 'sendEmailCode'")).rowCount === 0,
  );

  expect(emails.map((email) => deployment.smtpServer.listMessages(email).length)).toEqual([1, 1, 1, 1, 1, 1, 1, 1]);
});

test('failed sign-ins count against one limit on both processes', async () => {
  const { email } = await TestUser.signUp(firstUrl);

  await Promise.allSettled(
    Array.from({ length: 10 }, (_, index) => signInWithPassword(getApiByIndex(index), email, 'wrong password')),
  );

  await expect(TestUser.signIn(secondUrl, email)).rejects.toMatchObject({ statusCode: 429 });
});
