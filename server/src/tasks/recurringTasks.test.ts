import { randomUUID } from 'node:crypto';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import type { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import type { TaskReference, TaskStatus } from '@weeklane/domain';
import { assert, expect, test } from 'vitest';

const server = await startServerForFile();

async function createTeamWithWeeklyTask() {
  const team = await createTeam(server.url);
  const recurrence = { frequency: 'weekly', timeZone: 'Europe/Berlin' } as const;
  await team.owner.applyMutations({
    type: 'updateTask',
    args: { ...team.task, dueAt: '2099-01-12T16:00:00.000Z', recurrence },
  });
  return team;
}

function moveTask(user: TestUser, task: TaskReference, status: TaskStatus): Promise<void> {
  return user.applyMutations({ type: 'moveTask', args: { ...task, status } });
}

async function listOpenTasks(user: TestUser) {
  return (await user.downloadData()).tasks.listAll().filter(({ status }) => status !== 'done');
}

test('the next task has the checklist unchecked', async () => {
  const { owner, task } = await createTeamWithWeeklyTask();
  await owner.applyMutations({
    type: 'createChecklistItem',
    args: { ...task, itemId: randomUUID(), text: 'Proofread', done: true },
  });

  await moveTask(owner, task, 'done');

  const data = await owner.downloadData();
  const successorId = data.tasks.get(task.taskId)?.successorId;
  assert(successorId);
  expect(data.checklistItems.listBy('taskId', successorId)).toMatchObject([{ text: 'Proofread', done: false }]);
});

test('two members who complete a task concurrently create one next task', async () => {
  const { owner, member, task } = await createTeamWithWeeklyTask();

  await Promise.all([moveTask(owner, task, 'done'), moveTask(member, task, 'done')]);

  expect(await listOpenTasks(owner)).toMatchObject([{ status: 'todo', dueAt: '2099-01-19T16:00:00.000Z' }]);
});

test('completing a reopened task creates no second next task', async () => {
  const { owner, task } = await createTeamWithWeeklyTask();
  await moveTask(owner, task, 'done');
  await moveTask(owner, task, 'todo');

  await moveTask(owner, task, 'done');

  expect(await listOpenTasks(owner)).toHaveLength(1);
});

test('completing a reopened task does not recreate a deleted next task', async () => {
  const { owner, task } = await createTeamWithWeeklyTask();
  await moveTask(owner, task, 'done');
  const [nextTask] = await listOpenTasks(owner);
  assert(nextTask);
  await owner.applyMutations({ type: 'deleteTask', args: { ...task, taskId: nextTask.id } });
  await moveTask(owner, task, 'todo');

  await moveTask(owner, task, 'done');

  expect(await listOpenTasks(owner)).toEqual([]);
});
