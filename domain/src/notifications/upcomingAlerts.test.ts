import { expect, test } from 'vitest';
import { buildBoard, buildDataset, buildEvent, buildTask, MEMBER_ID, NOW, OWNER_ID } from '../../test/builders';
import { buildSeries } from '../../test/seriesBuilders';
import type { RowSet } from '../sync/collections';
import { addMinutesToInstant, MINUTES_PER_DAY } from '../time/durations';
import { listUpcomingAlerts } from './upcomingAlerts';

const PREFS = {
  id: OWNER_ID,
  userId: OWNER_ID,
  assigned: true,
  dueSoon: true,
  statusChange: true,
  eventReminder: true,
  comment: true,
  unreadEmail: true,
  updatedAt: NOW,
};
const OWN_TASK = buildTask({ assigneeId: OWNER_ID, dueAt: '2027-01-15T12:00:00.000Z' });

/** One event a day at 14:00 UTC from 2027-01-12, each with a reminder at 13:00 UTC. */
const DAILY_EVENTS = Array.from({ length: 100 }, (_, dayIndex) => {
  const start = addMinutesToInstant('2027-01-12T14:00:00.000Z', dayIndex * MINUTES_PER_DAY);
  return buildEvent({ start, end: start, reminderMin: 60 });
});

function listAlerts(rows: RowSet, now = NOW) {
  const data = buildDataset({ notificationPrefs: [PREFS], ...rows });
  return listUpcomingAlerts(data, { userId: OWNER_ID, timeZone: 'Europe/Berlin', now });
}

test('an all-day event’s reminder counts back from 09:00 in the account’s time zone', () => {
  const event = buildEvent({ allDay: true, start: '2027-06-10', end: '2027-06-10', reminderMin: 15 });

  expect(listAlerts({ events: [event] })).toMatchObject([{ triggerAt: '2027-06-10T06:45:00.000Z' }]);
});

test('of 100 future reminders only the earliest 64 are listed', () => {
  const alerts = listAlerts({ events: DAILY_EVENTS });

  expect(alerts).toHaveLength(64);
  expect(alerts.at(-1)?.triggerAt).toBe('2027-03-16T13:00:00.000Z');
});

test('later reminders are added as the earliest pass', () => {
  const alerts = listAlerts({ events: DAILY_EVENTS }, '2027-01-13T13:30:00.000Z');

  expect(alerts).toHaveLength(64);
  expect(alerts.at(-1)?.triggerAt).toBe('2027-03-18T13:00:00.000Z');
});

test('reminders and due-soon alerts share the limit of 64', () => {
  const alerts = listAlerts({ events: DAILY_EVENTS, tasks: [OWN_TASK] });

  expect(alerts).toHaveLength(64);
  expect(alerts[2]).toMatchObject({ kind: 'dueSoon', triggerAt: '2027-01-14T12:00:00.000Z' });
});

test.each<[string, RowSet]>([
  ['the task is done', { tasks: [{ ...OWN_TASK, status: 'done' }] }],
  ['another member is the assignee', { tasks: [{ ...OWN_TASK, assigneeId: MEMBER_ID }] }],
  ['the board is archived', { tasks: [OWN_TASK], boards: [buildBoard({ archived: true })] }],
  ['dueSoon is off', { tasks: [OWN_TASK], notificationPrefs: [{ ...PREFS, dueSoon: false }] }],
])('there is no due-soon alert when %s', (_condition, rows) => {
  expect(listAlerts(rows)).toEqual([]);
});

test('a time block has no reminder while its task is done', () => {
  const block = buildEvent({ taskId: OWN_TASK.id, reminderMin: 15 });

  expect(listAlerts({ events: [block], tasks: [{ ...OWN_TASK, status: 'done' }] })).toEqual([]);
});

test('each occurrence of a series has a reminder unless it is cancelled', () => {
  const series = buildSeries('FREQ=DAILY;COUNT=3', {
    reminderMin: 60,
    exceptions: { '2027-03-02': { isCancelled: true } },
  });

  expect(listAlerts({ events: [series] }).map(({ triggerAt }) => triggerAt)).toEqual([
    '2027-03-01T07:00:00.000Z',
    '2027-03-03T07:00:00.000Z',
  ]);
});

test('an occurrence can have a reminder although its series has none', () => {
  const series = buildSeries('FREQ=DAILY', { exceptions: { '2027-03-02': { reminderMin: 60 } } });

  expect(listAlerts({ events: [series] })).toMatchObject([{ triggerAt: '2027-03-02T07:00:00.000Z' }]);
});
