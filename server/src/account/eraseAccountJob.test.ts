import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cancelAccountDeletion, requestAccountDeletion } from '@weeklane/app/src/services/api/accountApi';
import { addComment } from '@weeklane/dev/testing/addComment';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { findTablesContaining } from '@weeklane/dev/testing/findTablesContaining';
import { createTestInvite } from '@weeklane/dev/testing/invites';
import { waitForDueJobs } from '@weeklane/dev/testing/jobQueue';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { uploadAttachment } from '@weeklane/dev/testing/uploadAttachment';
import { uploadAvatar } from '@weeklane/dev/testing/uploadAvatar';
import { openDevice, startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { waitUntil } from '@weeklane/dev/testing/waitUntil';
import { DAY_MS, encodeMentions, findMember } from '@weeklane/domain';
import { expect, test, vi } from 'vitest';
import { sendEmailCodeJob } from '../auth/emailCodes';
import { enqueueJob } from '../jobs/Job';
import { getStoragePath } from '../storage/getStoragePath';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { eraseAccountJob } from './eraseAccountJob';

const server = await startServerForFile({ environment: { LOG_LEVEL: 'silent' } });
const { config, database } = server.context;

async function runJobAfterDays(user: TestUser, dayCount: number): Promise<void> {
  await database
    .updateTable('users')
    .set({ deletionRequestedAt: new Date(Date.now() - dayCount * DAY_MS).toISOString() })
    .where('id', '=', user.id)
    .where('deletionRequestedAt', 'is not', null)
    .execute();
  await eraseAccountJob.run(server.context, { userId: user.id });
}

async function eraseAccount(user: TestUser): Promise<void> {
  await requestAccountDeletion(user.api);
  await runJobAfterDays(user, 15);
}

/** Owns one board, is a member of a second, has left a third and is invited to a fourth. A code job is waiting. */
async function createUserWithHistory(displayName: string): Promise<TestUser> {
  const [user, owner] = await Promise.all([TestUser.signUp(server.url, displayName), TestUser.signUp(server.url)]);
  await user.createTask(await user.createBoard({ name: displayName }), { title: displayName });
  await user.createEvent({ title: displayName, notes: user.email });
  await user.applyMutations({ type: 'deleteEvent', args: { eventId: await user.createEvent({ title: displayName }) } });

  const currentBoardId = await owner.createBoard();
  await owner.addMember(currentBoardId, user);
  await owner.createTask(currentBoardId, { assigneeId: user.id });
  const task = await user.createTask(currentBoardId, { assigneeId: owner.id });
  await addComment(user, task, 'Ready for review');
  await addComment(owner, task, encodeMentions(`Thanks, @${displayName}`, [{ userId: user.id, displayName }]));

  const formerBoardId = await owner.createBoard();
  await owner.addMember(formerBoardId, user);
  await user.applyMutations({ type: 'leaveBoard', args: { boardId: formerBoardId } });

  await createTestInvite({ owner, boardId: await owner.createBoard() }, user.email);
  await waitForDueJobs(database);
  await runSyncTransaction(server.context, (transaction) =>
    enqueueJob(transaction, sendEmailCodeJob, { email: user.email }, { runAt: '2999-01-01T00:00:00.000Z' }),
  );
  return user;
}

test('no table holds the name after erasure', async () => {
  const user = await createUserWithHistory('Zelda Quillfeather');
  expect(await findTablesContaining(database, 'Zelda Quillfeather')).toContain('public.members');

  await eraseAccount(user);

  expect(await findTablesContaining(database, 'Zelda Quillfeather')).toEqual([]);
});

test('no table holds the address after erasure', async () => {
  const user = await createUserWithHistory('Ada L.');
  expect(await findTablesContaining(database, user.email)).toContainEqual(expect.stringMatching(/^graphile_worker\./));

  await eraseAccount(user);

  expect(await findTablesContaining(database, user.email)).toEqual([]);
});

test('erasure removes a failed mail job whose error quotes the address', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  await waitForDueJobs(database);
  await member.applyMutations({ type: 'leaveBoard', args: { boardId } });
  const smtpResponse = `550 <${member.email}>: Recipient address rejected`;
  const sendSpy = vi.spyOn(server.context.mailer, 'send').mockRejectedValue(new Error(smtpResponse));
  await createTestInvite({ owner, boardId }, member.email);
  await waitUntil(async () => (await findTablesContaining(database, smtpResponse)).length > 0);

  await eraseAccount(member).finally(() => sendSpy.mockRestore());

  expect(await findTablesContaining(database, member.email)).toEqual([]);
});

test('erasure deletes the scope of the user', async () => {
  const user = await TestUser.signUp(server.url);

  await eraseAccount(user);

  expect(await database.selectFrom('scopes').select('id').where('id', '=', user.id).execute()).toEqual([]);
});

test('the avatar answers 404 after erasure', async () => {
  const user = await TestUser.signUp(server.url);
  const avatarUrl = await uploadAvatar(user);

  await eraseAccount(user);

  expect((await server.api.inject(avatarUrl)).statusCode).toBe(404);
});

test('erasure clears avatarUrl on the devices of another board', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  await uploadAvatar(member);
  const { data, engine } = await openDevice(owner);

  await eraseAccount(member);
  await engine.sync();

  expect(findMember(data, boardId, member.id)?.avatarUrl).toBeNull();
});

test('an owned board disappears from the devices of its members', async () => {
  const { owner, member } = await createTeam(server.url);
  const device = await openDevice(member);

  await eraseAccount(owner);
  await device.engine.sync();

  expect(device.data.boards.listAll()).toEqual([]);
});

test('the files of an owned board are deleted', async () => {
  const { owner, member, task } = await createTeam(server.url);
  const { storageKey } = await uploadAttachment(member, task);

  await eraseAccount(owner);

  await expect.poll(() => existsSync(getStoragePath(config, storageKey)), { timeout: 15_000 }).toBe(false);
});

test('a transferred board stays with its new owner', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  await owner.applyMutations({ type: 'transferOwnership', args: { boardId, userId: member.id } });

  await eraseAccount(owner);

  expect((await member.downloadData()).boards.get(boardId)).toMatchObject({ ownerId: member.id });
});

test('tasks on another board become unassigned on its devices', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  const { taskId } = await owner.createTask(boardId, { assigneeId: member.id });
  const device = await openDevice(owner);

  await eraseAccount(member);
  await device.engine.sync();

  expect(device.data.tasks.get(taskId)).toMatchObject({ assigneeId: null });
});

test('a completed task stays, completed by "Deleted user"', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  const { taskId } = await member.createTask(boardId, { status: 'done' });
  const { data, engine } = await openDevice(owner);

  await eraseAccount(member);
  await engine.sync();

  expect(findMember(data, boardId, data.tasks.get(taskId)?.completedBy ?? null)?.displayName).toBe('Deleted user');
});

test('a former member becomes "Deleted user" on the devices of the board', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  await member.applyMutations({ type: 'leaveBoard', args: { boardId } });
  const { data, engine } = await openDevice(owner);

  await eraseAccount(member);
  await engine.sync();

  expect(findMember(data, boardId, member.id)?.displayName).toBe('Deleted user');
});

test('the job keeps an account whose request is 13 days old', async () => {
  const user = await TestUser.signUp(server.url);
  await requestAccountDeletion(user.api);

  await runJobAfterDays(user, 13);

  expect(await TestUser.signIn(server.url, user.email)).toMatchObject({ id: user.id });
});

test('the job keeps an account whose request was cancelled', async () => {
  const user = await TestUser.signUp(server.url);
  await requestAccountDeletion(user.api);
  await cancelAccountDeletion((await TestUser.signIn(server.url, user.email)).api);

  await runJobAfterDays(user, 15);

  expect(await TestUser.signIn(server.url, user.email)).toMatchObject({ id: user.id });
});

test('the job succeeds for an account that no longer exists', async () => {
  await expect(eraseAccountJob.run(server.context, { userId: randomUUID() })).resolves.toBeUndefined();
});
