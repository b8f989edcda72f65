import { expect, test } from 'vitest';
import {
  BOARD_ID,
  buildDataset,
  buildEvent,
  buildTask,
  createTestId,
  NOW,
  OWNER_ID,
  runMutation,
} from '../../../test/builders';
import type { Dataset } from '../../sync/Dataset';
import type { MutationInput } from '../../sync/mutationSchemas';
import { listAgendaDays } from './agendaDays';

const TASK = buildTask({ assigneeId: OWNER_ID, dueAt: '2027-01-12T16:00:00.000Z' });
const EVENT = buildEvent({ start: '2027-01-13T14:00:00.000Z', end: '2027-01-13T15:00:00.000Z' });
const BLOCK = buildEvent({ start: '2027-01-15T14:00:00.000Z', end: '2027-01-15T15:00:00.000Z', taskId: TASK.id });
const RENAME_TASK: MutationInput = { type: 'updateTask', args: { boardId: BOARD_ID, taskId: TASK.id, title: 'Sign' } };
const RECOLOR_BOARD: MutationInput = { type: 'updateBoard', args: { boardId: BOARD_ID, color: 'pink' } };

function listDays(data: Dataset) {
  const dateRange = { firstDate: '2027-01-12', lastDate: '2027-01-15' };
  return listAgendaDays(data, { dateRange, timeZone: 'Europe/Berlin', now: NOW });
}

test.each<{ subject: string; mutation: MutationInput; dayIndex: number; expected: object }>([
  { subject: 'a deadline', mutation: RENAME_TASK, dayIndex: 0, expected: { deadline: { task: { title: 'Sign' } } } },
  { subject: 'a deadline', mutation: RECOLOR_BOARD, dayIndex: 0, expected: { deadline: { board: { color: 'pink' } } } },
  {
    subject: 'a deadline',
    mutation: { type: 'updateUser', args: { displayName: 'Mira L.' } },
    dayIndex: 0,
    expected: { deadline: { assignee: { displayName: 'Mira L.' } } },
  },
  {
    subject: 'an event',
    mutation: { type: 'updateEvent', args: { eventId: EVENT.id, title: 'Lunch' } },
    dayIndex: 1,
    expected: { occurrence: { title: 'Lunch' } },
  },
  { subject: 'a time block', mutation: RENAME_TASK, dayIndex: 3, expected: { occurrence: { title: 'Sign' } } },
  { subject: 'a time block', mutation: RECOLOR_BOARD, dayIndex: 3, expected: { occurrence: { color: 'pink' } } },
])('$mutation.type updates $subject in a range that was listed before', ({ mutation, dayIndex, expected }) => {
  const data = buildDataset({ tasks: [TASK], events: [EVENT, BLOCK] });
  listDays(data);

  runMutation(data, mutation);

  expect(listDays(data)[dayIndex]?.items).toMatchObject([expected]);
});

test('a day keeps its identity when a mutation changes another day', () => {
  const data = buildDataset({ tasks: [TASK], events: [EVENT, BLOCK] });
  const blockDay = listDays(data)[3];

  runMutation(data, { type: 'deleteEvent', args: { eventId: EVENT.id } });

  expect(listDays(data)[3]).toBe(blockDay);
});

test('the list of days keeps its identity when a mutation writes no table that it reads', () => {
  const data = buildDataset({ tasks: [TASK], events: [EVENT, BLOCK] });
  const days = listDays(data);

  runMutation(data, {
    type: 'createChecklistItem',
    args: { boardId: BOARD_ID, taskId: TASK.id, itemId: createTestId(), text: 'Print' },
  });

  expect(listDays(data)).toBe(days);
});
