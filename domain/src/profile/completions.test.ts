import { expect, test } from 'vitest';
import {
  BOARD_ID,
  buildDataset,
  buildTask,
  buildUser,
  createTestId,
  MEMBER_ID,
  NOW,
  OWNER_ID,
} from '../../test/builders';
import { listCompletionTimes, summarizeCompletions } from './completions';

const completedTask = buildTask({ status: 'done', completedAt: NOW, completedBy: OWNER_ID, assigneeId: MEMBER_ID });

test('listCompletionTimes counts a task for completedBy and not for the assignee', () => {
  const data = buildDataset({ tasks: [completedTask] });

  expect(listCompletionTimes(data, OWNER_ID)).toEqual([NOW]);
  expect(listCompletionTimes(data, MEMBER_ID)).toEqual([]);
});

test('listCompletionTimes includes a board that the user has left', () => {
  const data = buildDataset({ users: [buildUser({ leftBoardCompletions: { [createTestId()]: [NOW] } })] });

  expect(listCompletionTimes(data, OWNER_ID)).toEqual([NOW]);
});

test('listCompletionTimes counts a task once after the user joins its board again', () => {
  const user = buildUser({ leftBoardCompletions: { [BOARD_ID]: [NOW] } });
  const data = buildDataset({ users: [user], tasks: [completedTask] });

  expect(listCompletionTimes(data, OWNER_ID)).toEqual([NOW]);
});

test.each([
  { completedAt: '2027-01-05T23:00:00.000Z', last7DaysCount: 1, last30DaysCount: 1 },
  { completedAt: '2027-01-05T22:59:59.999Z', last7DaysCount: 0, last30DaysCount: 1 },
  { completedAt: '2026-12-13T23:00:00.000Z', last7DaysCount: 0, last30DaysCount: 1 },
  { completedAt: '2026-12-13T22:59:59.999Z', last7DaysCount: 0, last30DaysCount: 0 },
])('summarizeCompletions starts each period at local midnight: $completedAt', ({ completedAt, ...expectedCounts }) => {
  const summary = summarizeCompletions([completedAt], '2027-01-12', 'Europe/Berlin');

  expect(summary).toMatchObject({ ...expectedCounts, allTimeCount: 1 });
});

test('summarizeCompletions returns 30 days that end with today', () => {
  const { days } = summarizeCompletions([NOW, NOW], '2027-01-12', 'Europe/Berlin');

  expect(days).toHaveLength(30);
  expect(days.at(-1)).toEqual({ date: '2027-01-12', taskCount: 2 });
});
