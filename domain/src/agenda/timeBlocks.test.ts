import { expect, test } from 'vitest';
import { buildBoard, buildDataset, buildEvent, buildTask, MEMBER_ID, NOW, OWNER_ID } from '../../test/builders';
import type { RowSet } from '../sync/collections';
import { listAgendaDays } from './days/agendaDays';

const TASK = buildTask({ title: 'Send final draft', assigneeId: OWNER_ID });
const BLOCK = buildEvent({
  title: 'Send draft',
  color: 'green',
  taskId: TASK.id,
  start: '2027-01-12T14:00:00.000Z',
  end: '2027-01-12T15:00:00.000Z',
});
const DURING_BLOCK = '2027-01-12T14:30:00.000Z';
const AFTER_BLOCK = '2027-01-12T16:00:00.000Z';

function listOccurrences(rows: RowSet, now = NOW) {
  const data = buildDataset({ events: [BLOCK], ...rows });
  const dateRange = { firstDate: '2027-01-12', lastDate: '2027-01-12' };
  return listAgendaDays(data, { dateRange, timeZone: 'Europe/Berlin', now })
    .flatMap((day) => day.items)
    .flatMap((item) => (item.kind === 'event' ? item.occurrence : []));
}

function buildCompletedTask(completedAt: string) {
  return { ...TASK, status: 'done' as const, completedAt };
}

test('a block has the current title of its task and the color of its board', () => {
  expect(listOccurrences({ tasks: [TASK] })).toMatchObject([{ title: 'Send final draft', color: 'violet' }]);
});

test.each<{ taskState: string; rows: RowSet }>([
  { taskState: 'done', rows: { tasks: [buildCompletedTask(NOW)] } },
  { taskState: 'deleted or unreadable', rows: { tasks: [] } },
  { taskState: 'unassigned', rows: { tasks: [{ ...TASK, assigneeId: null }] } },
  { taskState: 'assigned to another member', rows: { tasks: [{ ...TASK, assigneeId: MEMBER_ID }] } },
  { taskState: 'on an archived board', rows: { tasks: [TASK], boards: [buildBoard({ archived: true })] } },
])('a future block is left out while its task is $taskState', ({ rows }) => {
  expect(listOccurrences(rows)).toEqual([]);
});

test('a block in progress is left out once its task is done', () => {
  expect(listOccurrences({ tasks: [buildCompletedTask(DURING_BLOCK)] }, DURING_BLOCK)).toEqual([]);
});

test('an all-day block of a deleted task is left out on its own day', () => {
  const allDayBlock = { ...BLOCK, allDay: true, start: '2027-01-12', end: '2027-01-12' };

  expect(listOccurrences({ events: [allDayBlock] })).toEqual([]);
});

test('a past block that started before the completion of its task is listed', () => {
  expect(listOccurrences({ tasks: [buildCompletedTask(DURING_BLOCK)] }, AFTER_BLOCK)).toHaveLength(1);
});

test('a past block that started after the completion of its task is left out', () => {
  expect(listOccurrences({ tasks: [buildCompletedTask(NOW)] }, AFTER_BLOCK)).toEqual([]);
});

test('a past block of a deleted task has its stored title and color', () => {
  expect(listOccurrences({ tasks: [] }, AFTER_BLOCK)).toMatchObject([{ title: 'Send draft', color: 'green' }]);
});
