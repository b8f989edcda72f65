import { createTeam, type TestTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { openDevice, startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { DAY_MS, deletedTaskListSchema } from '@weeklane/domain';
import { expect, test } from 'vitest';
import { eraseDeletedRowsJob } from '../sync/eraseDeletedRowsJob';

const server = await startServerForFile();
const { database } = server.context;

async function setDeletionAge(table: 'tasks' | 'events', id: string, dayCount: number): Promise<void> {
  const deletedAt = new Date(Date.now() - dayCount * DAY_MS).toISOString();
  await database.updateTable(table).set({ deletedAt }).where('id', '=', id).execute();
}

async function createTeamWithDeletedTask(ageInDays: number): Promise<TestTeam> {
  const team = await createTeam(server.url);
  await team.owner.applyMutations({ type: 'deleteTask', args: team.task });
  await setDeletionAge('tasks', team.task.taskId, ageInDays);
  return team;
}

async function listDeletedTitles(user: TestUser, boardId: string): Promise<string[]> {
  const response = await user.api.get(`/boards/${boardId}/deleted-tasks`);
  return deletedTaskListSchema.parse(response.data).map((task) => task.title);
}

async function hasRow(table: 'tasks' | 'events' | 'tombstones', id: string): Promise<boolean> {
  return (await database.selectFrom(table).select('id').where('id', '=', id).execute()).length > 0;
}

test('the list holds only deleted tasks, most recently deleted first', async () => {
  const { owner, member, boardId } = await createTeamWithDeletedTask(29);
  await owner.createTask(boardId, { title: 'Live task' });
  await owner.applyMutations({ type: 'deleteTask', args: await owner.createTask(boardId, { title: 'Price list' }) });

  expect(await listDeletedTitles(member, boardId)).toEqual(['Price list', 'Send draft']);
});

test('the list leaves out a task that was deleted 31 days ago', async () => {
  const { owner, boardId } = await createTeamWithDeletedTask(31);

  expect(await listDeletedTitles(owner, boardId)).toEqual([]);
});

test('the list answers 404 to a user who is not a member', async () => {
  const { boardId } = await createTeamWithDeletedTask(1);
  const otherUser = await TestUser.signUp(server.url);

  await expect(listDeletedTitles(otherUser, boardId)).rejects.toMatchObject({ statusCode: 404 });
});

test('the list answers 404 to a former member', async () => {
  const { member, boardId } = await createTeamWithDeletedTask(1);
  await member.applyMutations({ type: 'leaveBoard', args: { boardId } });

  await expect(listDeletedTitles(member, boardId)).rejects.toMatchObject({ statusCode: 404 });
});

test('a device that never held a deleted task can restore it', async () => {
  const { member, task } = await createTeamWithDeletedTask(29);
  const device = await openDevice(member);

  await device.applyMutations({ type: 'restoreTask', args: task });

  expect(device.data.tasks.get(task.taskId)?.title).toBe('Send draft');
});

test('createTask rejects the id of an erased task', async () => {
  const { owner, task } = await createTeamWithDeletedTask(31);
  await eraseDeletedRowsJob.run(server.context, {});

  const results = await owner.pushMutations({ type: 'createTask', args: { ...task, title: 'Again' } });

  expect(results).toMatchObject([{ statusCode: 409, error: { code: 'id_conflict' } }]);
});

test('restoreTask rejects an erased task', async () => {
  const { owner, task } = await createTeamWithDeletedTask(31);
  await eraseDeletedRowsJob.run(server.context, {});

  const results = await owner.pushMutations({ type: 'restoreTask', args: task });

  expect(results).toMatchObject([{ statusCode: 404, error: { code: 'task_not_found' } }]);
});

test.each([
  { ageInDays: 29, isKept: true },
  { ageInDays: 31, isKept: false },
])('after eraseDeletedRows a task deleted $ageInDays days ago has isKept=$isKept', async ({ ageInDays, isKept }) => {
  const { task } = await createTeamWithDeletedTask(ageInDays);

  await eraseDeletedRowsJob.run(server.context, {});

  expect(await hasRow('tasks', task.taskId)).toBe(isKept);
});

test('eraseDeletedRows keeps a task that is not deleted', async () => {
  const { task } = await createTeam(server.url);

  await eraseDeletedRowsJob.run(server.context, {});

  expect(await hasRow('tasks', task.taskId)).toBe(true);
});

test('eraseDeletedRows keeps the tombstone', async () => {
  const { task } = await createTeamWithDeletedTask(31);

  await eraseDeletedRowsJob.run(server.context, {});

  expect(await hasRow('tombstones', task.taskId)).toBe(true);
});

test('eraseDeletedRows erases an event that was deleted 31 days ago', async () => {
  const user = await TestUser.signUp(server.url);
  const eventId = await user.createEvent();
  await user.applyMutations({ type: 'deleteEvent', args: { eventId } });
  await setDeletionAge('events', eventId, 31);

  await eraseDeletedRowsJob.run(server.context, {});

  expect(await hasRow('events', eventId)).toBe(false);
});
