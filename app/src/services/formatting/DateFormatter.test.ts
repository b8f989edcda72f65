import { expect, test } from 'vitest';
import { DateFormatter, type DateFormatterOptions } from './DateFormatter';

function createFormatter(options: Partial<DateFormatterOptions> = {}) {
  return new DateFormatter({
    timeZone: 'America/New_York',
    today: '2027-01-12',
    uses24HourClock: true,
    isDayBeforeMonth: true,
    ...options,
  });
}

test.each([
  { uses24HourClock: true, minuteOfDay: 5, expected: '0:05' },
  { uses24HourClock: true, minuteOfDay: 900, expected: '15:00' },
  { uses24HourClock: false, minuteOfDay: 5, expected: '12:05 AM' },
  { uses24HourClock: false, minuteOfDay: 720, expected: '12:00 PM' },
  { uses24HourClock: false, minuteOfDay: 900, expected: '3:00 PM' },
])('formatMinuteOfDay returns $expected for minute $minuteOfDay', ({ uses24HourClock, minuteOfDay, expected }) => {
  expect(createFormatter({ uses24HourClock }).formatMinuteOfDay(minuteOfDay)).toBe(expected);
});

test.each([
  { isDayBeforeMonth: true, date: '2027-01-12', expected: 'Tuesday 12 January' },
  { isDayBeforeMonth: true, date: '2028-01-12', expected: 'Wednesday 12 January 2028' },
  { isDayBeforeMonth: false, date: '2027-01-12', expected: 'Tuesday, January 12' },
  { isDayBeforeMonth: false, date: '2028-01-12', expected: 'Wednesday, January 12, 2028' },
])('formatLongDate returns $expected for $date', ({ isDayBeforeMonth, date, expected }) => {
  expect(createFormatter({ isDayBeforeMonth }).formatLongDate(date)).toBe(expected);
});

test.each([
  { date: '2027-01-10', expected: '10 Jan' },
  { date: '2027-01-11', expected: 'Yesterday' },
  { date: '2027-01-13', expected: 'Tomorrow' },
  { date: '2027-01-18', expected: 'Mon' },
  { date: '2027-01-19', expected: '19 Jan' },
])('formatRelativeDate returns $expected for $date', ({ date, expected }) => {
  expect(createFormatter().formatRelativeDate(date)).toBe(expected);
});

test('formatRelativeDateTime uses the time zone of the account', () => {
  expect(createFormatter().formatRelativeDateTime('2027-01-13T03:00:00.000Z')).toBe('Today, 22:00');
});

test.each([
  { firstDate: '2027-01-11', lastDate: '2027-01-17', expected: '11 – 17 January' },
  { firstDate: '2027-03-29', lastDate: '2027-04-04', expected: '29 Mar – 4 Apr' },
  { firstDate: '2026-12-28', lastDate: '2027-01-03', expected: '28 Dec 2026 – 3 Jan' },
])('formatDateRange returns $expected', ({ expected, ...dateRange }) => {
  expect(createFormatter().formatDateRange(dateRange)).toBe(expected);
});
