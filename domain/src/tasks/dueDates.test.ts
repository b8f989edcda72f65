import { expect, test } from 'vitest';
import { getDefaultDueDateTime, getInitialDueDateTime, getNextMonday } from './dueDates';

test.each([
  ['2027-01-10', '2027-01-11'],
  ['2027-01-11', '2027-01-18'],
  ['2027-01-15', '2027-01-18'],
])('getNextMonday of %s is %s', (today, expected) => {
  expect(getNextMonday(today)).toBe(expected);
});

test('getInitialDueDateTime defaults to today at 17:00', () => {
  expect(getInitialDueDateTime(null, '2027-01-12', 'Europe/Berlin')).toEqual({ date: '2027-01-12', minuteOfDay: 1020 });
});

test('getInitialDueDateTime converts dueAt to the given time zone', () => {
  const dateTime = getInitialDueDateTime('2027-01-14T23:30:00.000Z', '2027-01-12', 'Europe/Berlin');

  expect(dateTime).toEqual({ date: '2027-01-15', minuteOfDay: 30 });
});

test.each([
  ['2027-01-12', 1019, 1020],
  ['2027-01-12', 1020, 1439],
  ['2027-01-13', 1020, 1020],
])('getDefaultDueDateTime of %s at minute %i of 2027-01-12 is minute %i', (date, currentMinute, expectedMinute) => {
  const dateTime = getDefaultDueDateTime(date, { date: '2027-01-12', minuteOfDay: currentMinute });

  expect(dateTime).toEqual({ date, minuteOfDay: expectedMinute });
});
