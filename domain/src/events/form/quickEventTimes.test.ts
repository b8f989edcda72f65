import { expect, test } from 'vitest';
import { buildQuickEventTimes, getDefaultEventStart } from './quickEventTimes';

test.each([
  { now: '2027-01-12T09:41:00-05:00', expected: 600 },
  { now: '2027-01-12T10:00:00-05:00', expected: 630 },
  { now: '2027-01-12T23:45:00-05:00', expected: 1410 },
])('at $now a new event starts at minute $expected of the selected date', ({ now, expected }) => {
  expect(getDefaultEventStart('2027-08-28', now, 'America/New_York')).toEqual({
    date: '2027-08-28',
    minuteOfDay: expected,
  });
});

test.each([
  { duration: 30, expected: { start: '2027-08-29T03:30:00.000Z', end: '2027-08-29T04:00:00.000Z', allDay: false } },
  { duration: 'allDay', expected: { start: '2027-08-28', end: '2027-08-28', allDay: true } },
] as const)('buildQuickEventTimes converts duration=$duration', ({ duration, expected }) => {
  expect(buildQuickEventTimes({ date: '2027-08-28', minuteOfDay: 1410 }, duration, 'America/New_York')).toEqual(
    expected,
  );
});
