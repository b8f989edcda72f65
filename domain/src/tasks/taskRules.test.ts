import { expect, test } from 'vitest';
import {
  BOARD_ID,
  buildBoard,
  buildDataset,
  buildTask,
  createTestId,
  MEMBER_ID,
  runMutation,
} from '../../test/builders';
import type { TaskStatus } from './taskSchemas';

function buildMove(taskId: string, status: TaskStatus) {
  return { type: 'moveTask', args: { boardId: BOARD_ID, taskId, status } } as const;
}

test('moveTask to done records the actor and the time of the mutation', () => {
  const task = buildTask();
  const data = buildDataset({ tasks: [task] });

  runMutation(data, buildMove(task.id, 'done'), { actorId: MEMBER_ID, writeTime: '2027-01-11T08:00:00.000Z' });

  expect(data.tasks.get(task.id)).toMatchObject({ completedAt: '2027-01-11T08:00:00.000Z', completedBy: MEMBER_ID });
});

test('moveTask clears the completion fields when the task leaves done', () => {
  const task = buildTask({ status: 'done' });
  const data = buildDataset({ tasks: [task] });

  runMutation(data, buildMove(task.id, 'review'));

  expect(data.tasks.get(task.id)).toMatchObject({ completedAt: null, completedBy: null });
});

test('moveTask keeps the first completion when a second member completes the task too', () => {
  const task = buildTask({ status: 'done' });
  const data = buildDataset({ tasks: [task] });

  runMutation(data, buildMove(task.id, 'done'), { actorId: MEMBER_ID });

  expect(data.tasks.get(task.id)?.completedBy).toBe(task.completedBy);
});

test('moveTask without neighbors puts a completed task first', () => {
  const task = buildTask();
  const data = buildDataset({ tasks: [task, buildTask({ status: 'done', position: 5000 })] });

  runMutation(data, buildMove(task.id, 'done'));

  expect(data.tasks.get(task.id)?.position).toBe(4000);
});

test('moveTask records a status activity', () => {
  const task = buildTask();
  const data = buildDataset({ tasks: [task] });

  runMutation(data, buildMove(task.id, 'in_progress'));

  expect(data.activities.listAll()).toMatchObject([{ kind: 'status', fromValue: 'todo', toValue: 'in_progress' }]);
});

test('reorderTask writes nothing when the task has left the column', () => {
  const task = buildTask({ status: 'done' });

  const result = runMutation(buildDataset({ tasks: [task] }), { ...buildMove(task.id, 'todo'), type: 'reorderTask' });

  expect(result.writes).toEqual([]);
});

test('updateTask rejects an assignee who is not a member', () => {
  const task = buildTask();
  const args = { boardId: BOARD_ID, taskId: task.id, assigneeId: createTestId() };

  expect(() => runMutation(buildDataset({ tasks: [task] }), { type: 'updateTask', args })).toThrow(/is not a member/);
});

test('a task on an archived board cannot be moved', () => {
  const task = buildTask();
  const data = buildDataset({ tasks: [task], boards: [buildBoard({ archived: true })] });

  expect(() => runMutation(data, buildMove(task.id, 'done'))).toThrow(/is archived/);
});
