import { cancelAccountDeletion, requestAccountDeletion } from '@weeklane/app/src/services/api/accountApi';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { getUser } from '../users/accounts';

const server = await startServerForFile();
const { database } = server.context;

async function signInAfterDeletionRequest(): Promise<TestUser> {
  const user = await TestUser.signUp(server.url);
  await requestAccountDeletion(user.api);
  return TestUser.signIn(server.url, user.email);
}

test('a deletion request ends every session', async () => {
  const firstSession = await TestUser.signUp(server.url);
  const secondSession = await TestUser.signIn(server.url, firstSession.email);

  await requestAccountDeletion(firstSession.api);

  await expect(firstSession.pullPage()).rejects.toMatchObject({ code: 'session_invalid' });
  await expect(secondSession.pullPage()).rejects.toMatchObject({ code: 'session_invalid' });
});

test('a deletion request schedules the erasure 14 days later', async () => {
  const user = await TestUser.signUp(server.url);

  await requestAccountDeletion(user.api);

  const { rows } = await sql`
    select (run_at - "deletionRequestedAt")::text as delay from graphile_worker.jobs, users
    where key = ${`eraseAccount:${user.id}`} and users.id = ${user.id}
  `.execute(database);
  expect(rows).toEqual([{ delay: '14 days' }]);
});

test('signing in leaves the deletion request pending', async () => {
  const user = await signInAfterDeletionRequest();

  expect(user.auth.user.deletionRequestedAt).not.toBeNull();
});

test('a repeated deletion request does not postpone the erasure', async () => {
  const user = await signInAfterDeletionRequest();

  await requestAccountDeletion(user.api);

  expect(await getUser(database, user.id)).toMatchObject({ deletionRequestedAt: user.auth.user.deletionRequestedAt });
});

test('a cancellation reaches devices by sync', async () => {
  const user = await signInAfterDeletionRequest();
  const { cursor } = await user.pullPage();

  await cancelAccountDeletion(user.api);

  expect((await user.pullPage(cursor)).changes.users).toMatchObject([{ deletionRequestedAt: null }]);
});

test('a board cannot be transferred to an account that is waiting for erasure', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  await requestAccountDeletion(member.api);

  const [result] = await owner.pushMutations({ type: 'transferOwnership', args: { boardId, userId: member.id } });

  expect(result?.error?.code).toBe('account_deletion_pending');
});
