import { expect, test } from 'vitest';
import {
  buildBoard,
  buildDataset,
  buildEvent,
  buildTask,
  createTestId,
  MEMBER_ID,
  NOW,
  OWNER_ID,
} from '../../test/builders';
import type { Task } from '../tasks/taskSchemas';
import { createDueTaskSelector, listPlanningOccurrences } from './plannerQueries';

test.each([
  { kind: 'starts before the planning range', start: '2027-01-10T14:00:00.000Z' },
  { kind: 'starts inside the planning range', start: '2027-01-13T14:00:00.000Z' },
])('listPlanningOccurrences lists a multi-day event that $kind once', ({ start }) => {
  const data = buildDataset({ events: [buildEvent({ title: 'Fair', start, end: '2027-01-15T14:00:00.000Z' })] });

  expect(listPlanningOccurrences(data, NOW, 'Europe/Berlin').map(({ title }) => title)).toEqual(['Fair']);
});

test('the due task selector requires an estimate and a deadline in the range', () => {
  const fields = { assigneeId: OWNER_ID, estimateMinutes: 60, dueAt: '2027-01-13T16:00:00.000Z' };
  const data = buildDataset({
    tasks: [
      buildTask({ ...fields, title: 'Due' }),
      buildTask({ ...fields, title: 'Unestimated', estimateMinutes: null }),
      buildTask({ ...fields, title: 'Overdue', dueAt: '2027-01-11T16:00:00.000Z' }),
      buildTask({ ...fields, title: 'Later', dueAt: '2027-01-20T16:00:00.000Z' }),
    ],
  });
  const selectDueTasks = createDueTaskSelector(OWNER_ID, { start: NOW, end: '2027-01-19T00:00:00.000Z' });

  const tasks = selectDueTasks(data);

  expect(tasks.map(({ title }) => title)).toEqual(['Due']);
});

const ARCHIVED_BOARD = buildBoard({ id: createTestId(), archived: true });

test.each<{ subject: string; fields: Partial<Task>; expectedCount: number }>([
  { subject: 'a task due at the start', fields: {}, expectedCount: 1 },
  { subject: 'a task due at the end', fields: { dueAt: '2027-01-19T00:00:00.000Z' }, expectedCount: 1 },
  { subject: 'a completed task', fields: { status: 'done' }, expectedCount: 0 },
  { subject: "another member's task", fields: { assigneeId: MEMBER_ID }, expectedCount: 0 },
  { subject: 'a task of an archived board', fields: { boardId: ARCHIVED_BOARD.id }, expectedCount: 0 },
])('the due task selector returns $expectedCount tasks for $subject', ({ fields, expectedCount }) => {
  const task = buildTask({ assigneeId: OWNER_ID, estimateMinutes: 60, dueAt: NOW, ...fields });
  const selectDueTasks = createDueTaskSelector(OWNER_ID, { start: NOW, end: '2027-01-19T00:00:00.000Z' });

  const tasks = selectDueTasks(buildDataset({ boards: [ARCHIVED_BOARD], tasks: [task] }));

  expect(tasks).toHaveLength(expectedCount);
});
