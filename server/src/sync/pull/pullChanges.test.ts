import { randomUUID } from 'node:crypto';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { insertTasks } from '@weeklane/dev/testing/insertTasks';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { parseMutation, syncPageSchema } from '@weeklane/domain';
import { expect, test } from 'vitest';
import { runMutation } from '../runMutation';
import { runSyncTransaction } from '../SyncTransaction';
import { pullChanges } from './pullChanges';

const server = await startServerForFile();

async function createSyncedTeam() {
  const team = await createTeam(server.url);
  const { cursor } = await team.member.pullPage();
  return { ...team, cursor };
}

test('a pull with a current cursor has no changes', async () => {
  const { member, cursor } = await createSyncedTeam();

  const page = await member.pullPage(cursor);

  expect(page.changes).toEqual({});
});

test('a pull holds only the rows that changed', async () => {
  const { owner, member, task, cursor } = await createSyncedTeam();

  await owner.applyMutations({ type: 'updateTask', args: { ...task, title: 'Renamed' } });

  expect((await member.pullPage(cursor)).changes).toEqual({ tasks: [expect.objectContaining({ title: 'Renamed' })] });
});

test('a deleted task is sent as a tombstone without content', async () => {
  const { owner, member, task, boardId, cursor } = await createSyncedTeam();

  await owner.applyMutations({ type: 'deleteTask', args: task });

  expect((await member.pullPage(cursor)).changes).toEqual({ tasks: [{ id: task.taskId, boardId, deleted: true }] });
});

test('a first download leaves out the children of a deleted task', async () => {
  const { owner, task } = await createTeam(server.url);

  await owner.applyMutations({ type: 'deleteTask', args: task });

  expect((await owner.pullPage()).changes.activities).toBeUndefined();
});

test('a restore sends the children again', async () => {
  const { owner, task } = await createTeam(server.url);
  await owner.applyMutations(
    { type: 'createChecklistItem', args: { ...task, itemId: randomUUID(), text: 'Footer' } },
    { type: 'deleteTask', args: task },
  );
  const { cursor } = await owner.pullPage();

  await owner.applyMutations({ type: 'restoreTask', args: task });

  expect((await owner.pullPage(cursor)).changes).toMatchObject({
    tasks: [{ title: 'Send draft' }],
    checklistItems: [{ text: 'Footer' }],
    activities: [{ kind: 'created' }],
  });
});

test('a write that commits after a pull is in the next pull', async () => {
  const { owner, member, task } = await createTeam(server.url);
  const args = { ...task, title: 'Slow' };
  const mutation = parseMutation({ id: randomUUID(), type: 'updateTask', updatedAt: new Date().toISOString(), args });

  const { cursor } = await runSyncTransaction(server.context, async (transaction) => {
    await runMutation(transaction, owner.id, mutation);
    return member.pullPage();
  });

  expect((await member.pullPage(cursor)).changes.tasks).toMatchObject([{ title: 'Slow' }]);
});

test('a removed member is told to erase the board and gets none of its rows', async () => {
  const { owner, member, boardId, cursor } = await createSyncedTeam();

  await owner.applyMutations({ type: 'removeMember', args: { boardId, userId: member.id } });

  const page = await member.pullPage(cursor);
  expect(page.removedBoardIds).toEqual([boardId]);
  expect(Object.keys(page.changes)).toEqual(['users']);
});

test("a member's download holds no event of the owner", async () => {
  const { owner, member } = await createTeam(server.url);
  await owner.createEvent({ title: 'Private event' });

  expect(JSON.stringify(await member.pullPage())).not.toContain('Private event');
});

test("a member's download does not hold the owner's address", async () => {
  const { owner, member } = await createTeam(server.url);

  expect(JSON.stringify(await member.pullPage())).not.toContain(owner.email);
});

test('a profile change reaches the other members', async () => {
  const { owner, member, cursor } = await createSyncedTeam();

  await owner.applyMutations({ type: 'updateUser', args: { displayName: 'Mira Kim' } });

  expect((await member.pullPage(cursor)).changes.members).toMatchObject([
    { userId: owner.id, displayName: 'Mira Kim' },
  ]);
});

test('a cursor from another epoch requires a full sync', async () => {
  const { member, cursor } = await createSyncedTeam();

  await server.context.database.updateTable('syncEpoch').set({ epoch: randomUUID() }).execute();

  expect(await member.pullPage(cursor)).toMatchObject({
    requiresFullSync: true,
    changes: { tasks: [{ title: 'Send draft' }] },
  });
});

test('a full page ends after a whole version, and the next page has the rest', async () => {
  const { owner, boardId } = await createTeam(server.url);
  await insertTasks(
    server.context,
    owner.id,
    boardId,
    Array.from({ length: 999 }, () => ({ description: 'x'.repeat(5000) })),
  );
  await owner.createTask(boardId, { title: 'Next version' });

  const firstPage = await owner.pullPage();
  const secondPage = await owner.pullPage(firstPage.cursor);

  expect([firstPage.hasMore, firstPage.changes.tasks?.length]).toEqual([true, 1000]);
  expect(secondPage).toMatchObject({ hasMore: false, changes: { tasks: [{ title: 'Next version' }] } });
});

test('POST /sync takes the cursor in its body', async () => {
  const { member, cursor } = await createSyncedTeam();

  const response = await member.api.post('/sync', { since: cursor });

  expect(response.data).toMatchObject({ cursor, hasMore: false });
});

test('a malformed cursor is rejected', async () => {
  const user = await TestUser.signUp(server.url);

  await expect(user.pullPage('not-a-cursor')).rejects.toMatchObject({ statusCode: 400, code: 'invalid_cursor' });
});

test('pulls that share one query each get only their own changes', async () => {
  const [deletingTeam, renamingTeam, idleTeam] = await Promise.all([
    createSyncedTeam(),
    createSyncedTeam(),
    createSyncedTeam(),
  ]);
  await deletingTeam.owner.applyMutations({ type: 'deleteTask', args: deletingTeam.task });
  await renamingTeam.owner.applyMutations({ type: 'updateTask', args: { ...renamingTeam.task, title: 'Renamed' } });

  const pages = await Promise.all(
    [deletingTeam, renamingTeam, idleTeam].map(({ member, cursor }) =>
      pullChanges(server.context.pool, member.id, cursor),
    ),
  );

  expect(pages.map((pageJson) => syncPageSchema.parse(JSON.parse(String(pageJson))).changes)).toEqual([
    { tasks: [{ id: deletingTeam.task.taskId, boardId: deletingTeam.boardId, deleted: true }] },
    { tasks: [expect.objectContaining({ id: renamingTeam.task.taskId })] },
    {},
  ]);
});

test('first downloads that share one query each leave out the children of their own deleted task', async () => {
  const teams = await Promise.all([createTeam(server.url), createTeam(server.url)]);
  await Promise.all(teams.map(({ owner, task }) => owner.applyMutations({ type: 'deleteTask', args: task })));

  const pages = await Promise.all(teams.map(({ owner }) => pullChanges(server.context.pool, owner.id)));

  expect(pages.map((pageJson) => syncPageSchema.parse(JSON.parse(String(pageJson))).changes.activities)).toEqual([
    undefined,
    undefined,
  ]);
});
