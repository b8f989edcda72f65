import { randomUUID } from 'node:crypto';
import { addComment } from '@weeklane/dev/testing/addComment';
import { createTeam, type TestTeam } from '@weeklane/dev/testing/createTeam';
import { findTablesContaining } from '@weeklane/dev/testing/findTablesContaining';
import { waitForDueJobs } from '@weeklane/dev/testing/jobQueue';
import type { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { listInboxEntries, type RowWrite } from '@weeklane/domain';
import { expect, test } from 'vitest';
import { eraseDeletedRowsJob } from '../sync/eraseDeletedRowsJob';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { writeRows } from '../sync/writeRows';

const server = await startServerForFile();
const { database } = server.context;

/** Writes all the comments in one version of the board. */
function insertComments({ owner, task }: TestTeam, commentCount: number, text: string): Promise<void> {
  return runSyncTransaction(server.context, async (transaction) => {
    await transaction.lockBoards([task.boardId]);
    const { now } = transaction;
    const fields = { ...task, authorId: owner.id, text, createdAt: now, editedAt: null, updatedAt: now };
    const writes = Array.from({ length: commentCount }, (): RowWrite => ({
      operation: 'insert',
      collection: 'comments',
      row: { ...fields, id: randomUUID() },
    }));
    writeRows(transaction, writes);
  });
}

async function listCommentTexts(user: TestUser): Promise<string[]> {
  return (await user.downloadData()).comments.listAll().map((comment) => comment.text);
}

async function listInboxKinds(user: TestUser): Promise<string[]> {
  await waitForDueJobs(database);
  return listInboxEntries(await user.downloadData()).map((entry) => entry.notification.kind);
}

test('the comments of a deleted task are not sent', async () => {
  const { owner, member, task } = await createTeam(server.url);
  await addComment(owner, task, 'Looks good');

  await owner.applyMutations({ type: 'deleteTask', args: task });

  expect((await member.pullPage()).changes.comments).toBeUndefined();
});

test('a restore sends the comments of its task again', async () => {
  const { owner, member, task } = await createTeam(server.url);
  await addComment(owner, task, 'Looks good');
  await owner.applyMutations({ type: 'deleteTask', args: task });
  const { cursor } = await member.pullPage();

  await owner.applyMutations({ type: 'restoreTask', args: task });

  expect((await member.pullPage(cursor)).changes.comments).toMatchObject([{ text: 'Looks good' }]);
});

test('comments are erased with their task', async () => {
  const { owner, task } = await createTeam(server.url);
  await addComment(owner, task, 'Quillfeather invoice');
  await database
    .updateTable('tasks')
    .set({ deletedAt: '2020-01-01T00:00:00.000Z' })
    .where('id', '=', task.taskId)
    .execute();

  await eraseDeletedRowsJob.run(server.context, {});

  expect(await findTablesContaining(database, 'Quillfeather invoice')).toEqual([]);
});

test('a comment stays after its author leaves the board', async () => {
  const { owner, member, boardId, task } = await createTeam(server.url);
  await addComment(member, task, 'Looks good');

  await member.applyMutations({ type: 'leaveBoard', args: { boardId } });

  expect(await listCommentTexts(owner)).toEqual(['Looks good']);
});

test('the server rejects comment 1,001 of a task', async () => {
  const team = await createTeam(server.url);
  await insertComments(team, 1000, 'Looks good');

  await expect(addComment(team.owner, team.task, 'One more')).rejects.toThrow(/code=row_limit/);
});

test('the text of comments counts towards the size of a page', async () => {
  const team = await createTeam(server.url);
  await insertComments(team, 900, 'x'.repeat(5000));
  await addComment(team.owner, team.task, 'On the next page');

  expect((await team.member.pullPage()).hasMore).toBe(true);
});

test('a deleted comment leaves the inbox', async () => {
  const { owner, member, task } = await createTeam(server.url);
  const comment = await addComment(member, task, 'Looks good');
  expect(await listInboxKinds(owner)).toEqual(['comment']);

  await member.applyMutations({ type: 'deleteComment', args: comment });

  expect(await listInboxKinds(owner)).toEqual([]);
});

test('a mention that updateComment adds replaces the comment’s inbox entry', async () => {
  const { owner, member, task } = await createTeam(server.url);
  const comment = await addComment(member, task, 'Looks good');
  await waitForDueJobs(database);

  await member.applyMutations({ type: 'updateComment', args: { ...comment, text: `Looks good <@${owner.id}>` } });

  expect(await listInboxKinds(owner)).toEqual(['mention']);
});

test('a user whose comment preference is off gets neither comments nor mentions', async () => {
  const { owner, member, task } = await createTeam(server.url);
  await owner.applyMutations({ type: 'updateNotificationPrefs', args: { comment: false } });

  await addComment(member, task, 'Looks good');
  await addComment(member, task, `<@${owner.id}>`);

  expect(await listInboxKinds(owner)).toEqual([]);
});
