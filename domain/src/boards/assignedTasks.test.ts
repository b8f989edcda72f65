import { expect, test } from 'vitest';
import { buildBoard, buildDataset, buildTask, createTestId, MEMBER_ID, NOW, OWNER_ID } from '../../test/builders';
import { countTasksByDuePeriod, groupTasksByDuePeriod, listAssignedTasks } from './assignedTasks';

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

test('countTasksByDuePeriod counts each task in one period', () => {
  const tasks = [buildTask({ dueAt: '2027-01-12T08:00:00.000Z' }), buildTask(), buildTask()];

  const taskCounts = countTasksByDuePeriod(tasks, NOW, TIME_ZONE);

  expect(taskCounts).toEqual({ overdue: 1, today: 0, thisWeek: 0, later: 0, noDate: 2 });
});

test('listAssignedTasks keeps the identity of its result across a call for another member', () => {
  const data = buildDataset({ tasks: [buildTask({ assigneeId: OWNER_ID }), buildTask({ assigneeId: MEMBER_ID })] });
  const ownerTasks = listAssignedTasks(data, OWNER_ID);

  listAssignedTasks(data, MEMBER_ID);

  expect(listAssignedTasks(data, OWNER_ID)).toBe(ownerTasks);
});
