import { expect, test } from 'vitest';
import { buildBoard, buildDataset, buildTask, createTestId, MEMBER_ID, NOW, OWNER_ID } from '../../test/builders';
import { countAssignedTasks, groupTasksByDuePeriod, listAssignedTasks } from './assignedTasks';

/** NOW is Tuesday 12 January, 10:00, in this zone. */
const TIME_ZONE = 'Europe/Berlin';

test('listAssignedTasks collects the tasks of all boards', () => {
  const secondBoard = buildBoard({ id: createTestId() });
  const data = buildDataset({
    boards: [secondBoard],
    tasks: [
      buildTask({ title: 'Send draft', assigneeId: OWNER_ID }),
      buildTask({ title: 'Send invoices', assigneeId: OWNER_ID, boardId: secondBoard.id }),
    ],
  });

  expect(listAssignedTasks(data, OWNER_ID).map((task) => task.title)).toEqual(['Send draft', 'Send invoices']);
});

test.each([
  { name: 'a completed task', fields: { assigneeId: OWNER_ID, status: 'done' } },
  { name: 'an unassigned task', fields: { assigneeId: null } },
  { name: 'a task of another member', fields: { assigneeId: MEMBER_ID } },
] as const)('listAssignedTasks excludes $name', ({ fields }) => {
  expect(listAssignedTasks(buildDataset({ tasks: [buildTask(fields)] }), OWNER_ID)).toEqual([]);
});

test('listAssignedTasks excludes a task of an archived board', () => {
  const data = buildDataset({ boards: [buildBoard({ archived: true })], tasks: [buildTask({ assigneeId: OWNER_ID })] });

  expect(listAssignedTasks(data, OWNER_ID)).toEqual([]);
});

test.each([
  { dueAt: '2027-01-12T08:59:00.000Z', expected: 'overdue' },
  { dueAt: '2027-01-12T09:00:00.000Z', expected: 'today' },
  { dueAt: '2027-01-12T22:59:00.000Z', expected: 'today' },
  { dueAt: '2027-01-12T23:00:00.000Z', expected: 'thisWeek' },
  { dueAt: '2027-01-17T22:59:00.000Z', expected: 'thisWeek' },
  { dueAt: '2027-01-17T23:00:00.000Z', expected: 'later' },
  { dueAt: null, expected: 'noDate' },
])('dueAt=$dueAt belongs to the period $expected', ({ dueAt, expected }) => {
  const groups = groupTasksByDuePeriod([buildTask({ dueAt })], NOW, TIME_ZONE);

  expect(groups.map((group) => group.period)).toEqual([expected]);
});

test('a group is sorted by dueAt, then by descending priority', () => {
  const tasks = [
    buildTask({ title: 'Evening', dueAt: '2027-01-12T19:00:00.000Z', priority: 'urgent' }),
    buildTask({ title: 'Noon, low', dueAt: '2027-01-12T11:00:00.000Z', priority: 'low' }),
    buildTask({ title: 'Noon, high', dueAt: '2027-01-12T11:00:00.000Z', priority: 'high' }),
  ];

  const [group] = groupTasksByDuePeriod(tasks, NOW, TIME_ZONE);

  expect(group?.tasks.map((task) => task.title)).toEqual(['Noon, high', 'Noon, low', 'Evening']);
});

test('countAssignedTasks counts the open, due and overdue tasks of the assignee', () => {
  const dueTimes = ['2027-01-12T08:00:00.000Z', '2027-01-12T10:00:00.000Z', '2027-01-12T11:00:00.000Z', null];
  const tasks = dueTimes.map((dueAt) => buildTask({ assigneeId: OWNER_ID, dueAt }));
  const data = buildDataset({ tasks: [...tasks, buildTask({ assigneeId: MEMBER_ID })] });

  expect(countAssignedTasks(data, OWNER_ID, NOW, TIME_ZONE)).toEqual({ openCount: 4, todayCount: 2, overdueCount: 1 });
});

test('countAssignedTasks counts a task as overdue once its deadline has passed', () => {
  const data = buildDataset({ tasks: [buildTask({ assigneeId: OWNER_ID, dueAt: '2027-01-12T10:00:00.000Z' })] });
  countAssignedTasks(data, OWNER_ID, NOW, TIME_ZONE);

  expect(countAssignedTasks(data, OWNER_ID, '2027-01-12T10:01:00.000Z', TIME_ZONE).overdueCount).toBe(1);
});

test('listAssignedTasks keeps the identity of its result across a call for another member', () => {
  const data = buildDataset({ tasks: [buildTask({ assigneeId: OWNER_ID }), buildTask({ assigneeId: MEMBER_ID })] });
  const ownerTasks = listAssignedTasks(data, OWNER_ID);

  listAssignedTasks(data, MEMBER_ID);

  expect(listAssignedTasks(data, OWNER_ID)).toBe(ownerTasks);
});
