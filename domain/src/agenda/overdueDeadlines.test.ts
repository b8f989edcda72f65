import { expect, test } from 'vitest';
import { buildBoard, buildDataset, buildTask, MEMBER_ID, NOW, OWNER_ID } from '../../test/builders';
import { countOverdueDeadlines, groupOverdueDeadlines } from './overdueDeadlines';

const YESTERDAY = '2027-01-11T09:00:00.000Z';

test.each([
  { dueAt: YESTERDAY, status: 'review', expected: 1 },
  { dueAt: YESTERDAY, status: 'done', expected: 0 },
  { dueAt: NOW, status: 'todo', expected: 0 },
  { dueAt: null, status: 'todo', expected: 0 },
] as const)('the overdue count is $expected for dueAt=$dueAt and status=$status', ({ expected, ...fields }) => {
  expect(countOverdueDeadlines(buildDataset({ tasks: [buildTask(fields)] }), NOW)).toBe(expected);
});

test('a task of an archived board is not counted as overdue', () => {
  const data = buildDataset({ boards: [buildBoard({ archived: true })], tasks: [buildTask({ dueAt: YESTERDAY })] });

  expect(countOverdueDeadlines(data, NOW)).toBe(0);
});

test('groupOverdueDeadlines groups by assignee', () => {
  const tasks = [MEMBER_ID, null, OWNER_ID].map((assigneeId) => buildTask({ dueAt: YESTERDAY, assigneeId }));

  const groups = groupOverdueDeadlines(buildDataset({ tasks }), OWNER_ID, NOW, 'UTC');

  expect(groups).toMatchObject({
    own: [{ assignee: { displayName: 'Mira K.' } }],
    unassigned: [{ assignee: null }],
    otherMembers: [{ assignee: { displayName: 'Jon O.' } }],
  });
});

test('groupOverdueDeadlines lists the oldest deadline first', () => {
  const tasks = [buildTask({ dueAt: YESTERDAY }), buildTask({ dueAt: '2026-12-01T09:00:00.000Z' })];

  const { unassigned } = groupOverdueDeadlines(buildDataset({ tasks }), OWNER_ID, NOW, 'UTC');

  expect(unassigned.map(({ due }) => due?.date)).toEqual(['2026-12-01', '2027-01-11']);
});
