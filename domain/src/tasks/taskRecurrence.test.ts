import { expect, test } from 'vitest';
import { BOARD_ID, buildDataset, buildTask, NOW, runMutation } from '../../test/builders';
import type { Dataset } from '../sync/Dataset';
import { getNextTaskSchedule } from './taskRecurrence';
import type { RecurrenceFrequency } from './taskSchemas';

const timeZone = 'Europe/Berlin';

function completeOpenTasks(data: Dataset): void {
  for (const { id: taskId } of data.tasks.listAll().filter(({ status }) => status === 'todo')) {
    runMutation(data, { type: 'moveTask', args: { boardId: BOARD_ID, taskId, status: 'done' } });
  }
}

test('a monthly task due on 30 January is next due on 28 February, then on 30 March', () => {
  const task = buildTask({ dueAt: '2027-01-30T16:00:00.000Z', recurrence: { frequency: 'monthly', timeZone } });
  const data = buildDataset({ tasks: [task] });

  completeOpenTasks(data);
  completeOpenTasks(data);

  expect(data.tasks.listAll().map(({ dueAt }) => dueAt)).toEqual([
    '2027-01-30T16:00:00.000Z',
    '2027-02-28T16:00:00.000Z',
    '2027-03-30T15:00:00.000Z',
  ]);
});

test.each<[RecurrenceFrequency, string | null, string]>([
  ['daily', '2027-01-12T16:00:00.000Z', '2027-01-13T16:00:00.000Z'],
  ['daily', '2027-01-02T16:00:00.000Z', '2027-01-12T16:00:00.000Z'],
  ['weekly', '2026-12-07T16:00:00.000Z', '2027-01-18T16:00:00.000Z'],
  ['weekly', null, '2027-01-19T16:00:00.000Z'],
  ['monthly', '2020-01-05T16:00:00.000Z', '2027-02-05T16:00:00.000Z'],
  ['yearly', '2028-02-29T16:00:00.000Z', '2029-02-28T16:00:00.000Z'],
])('a %s task with dueAt=%s that is completed on 2027-01-12 is next due at %s', (frequency, dueAt, expectedDueAt) => {
  expect(getNextTaskSchedule(dueAt, { frequency, timeZone }, NOW).dueAt).toBe(expectedDueAt);
});

test('a due date that was moved to another day replaces the stored dayOfMonth', () => {
  const schedule = getNextTaskSchedule(
    '2027-02-10T16:00:00.000Z',
    { frequency: 'monthly', timeZone, dayOfMonth: 30 },
    NOW,
  );

  expect(schedule.dueAt).toBe('2027-03-10T16:00:00.000Z');
});
