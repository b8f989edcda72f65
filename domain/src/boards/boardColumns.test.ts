import { expect, test } from 'vitest';
import { buildTask, MEMBER_ID, NOW, OWNER_ID } from '../../test/builders';
import type { Task } from '../tasks/taskSchemas';
import { buildBoardView } from './boardColumns';
import { EMPTY_TASK_FILTER, type TaskFilter } from './taskFilter';

const DEFAULT_OPTIONS = { filter: EMPTY_TASK_FILTER, includesOlderDone: false, userId: OWNER_ID, now: NOW };

const DONE_TASKS = [
  buildTask({ title: 'Recent', status: 'done', completedAt: '2026-12-29T09:00:00.000Z' }),
  buildTask({ title: 'Older', status: 'done', completedAt: '2026-12-29T08:59:59.999Z' }),
];

function listTitles(tasks: Task[]): string[] {
  return tasks.map((task) => task.title);
}

test('a column lists the tasks of its status by position', () => {
  const tasks = [
    buildTask({ title: 'Second', position: 2000 }),
    buildTask({ title: 'In review', status: 'review' }),
    buildTask({ title: 'First', position: 1000 }),
  ];

  expect(listTitles(buildBoardView(tasks, DEFAULT_OPTIONS).columns.todo)).toEqual(['First', 'Second']);
});

test('Done hides and counts tasks that were completed more than 14 days ago', () => {
  const { columns, olderDoneCount } = buildBoardView(DONE_TASKS, DEFAULT_OPTIONS);

  expect(listTitles(columns.done)).toEqual(['Recent']);
  expect(olderDoneCount).toBe(1);
});

test('includesOlderDone lists every completed task', () => {
  const { columns } = buildBoardView(DONE_TASKS, { ...DEFAULT_OPTIONS, includesOlderDone: true });

  expect(listTitles(columns.done)).toEqual(['Recent', 'Older']);
});

test.each<[Partial<TaskFilter>, string[]]>([
  [{ isMine: true }, ['A', 'B']],
  [{ isOverdue: true }, ['A', 'C']],
  [{ priorities: ['urgent', 'low'] }, ['B', 'C', 'D']],
  [{ assigneeIds: [null] }, ['D']],
  [{ assigneeIds: [MEMBER_ID, null] }, ['C', 'D']],
  [{ isMine: true, priorities: ['urgent'] }, ['B']],
  [{ isMine: true, priorities: ['urgent'], isOverdue: true }, []],
])('filter %j lists %j', (fields, expectedTitles) => {
  const tasks = [
    buildTask({ title: 'A', assigneeId: OWNER_ID, dueAt: '2027-01-11T16:00:00.000Z' }),
    buildTask({ title: 'B', assigneeId: OWNER_ID, priority: 'urgent', dueAt: '2027-01-13T16:00:00.000Z' }),
    buildTask({ title: 'C', assigneeId: MEMBER_ID, priority: 'urgent', dueAt: '2027-01-11T16:00:00.000Z' }),
    buildTask({ title: 'D', priority: 'low' }),
  ];

  const { columns } = buildBoardView(tasks, { ...DEFAULT_OPTIONS, filter: { ...EMPTY_TASK_FILTER, ...fields } });

  expect(listTitles(columns.todo)).toEqual(expectedTitles);
});
