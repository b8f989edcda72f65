import { expect, test } from 'vitest';
import { moveEventStart, toggleAllDay } from './localEventTimes';

const TIME_ZONE = 'Europe/Berlin';

function buildDateTime(date: string, hour: number) {
  return { date, minuteOfDay: hour * 60 };
}

const UNTIL_MIDNIGHT = { start: buildDateTime('2027-01-12', 22), end: buildDateTime('2027-01-13', 0), allDay: false };

test('moveEventStart keeps the duration', () => {
  const { end } = moveEventStart(UNTIL_MIDNIGHT, buildDateTime('2027-01-20', 9), TIME_ZONE);

  expect(end).toEqual(buildDateTime('2027-01-20', 11));
});

test('moveEventStart keeps the elapsed time across a daylight saving transition', () => {
  const { end } = moveEventStart(UNTIL_MIDNIGHT, buildDateTime('2027-03-28', 1), TIME_ZONE);

  expect(end).toEqual(buildDateTime('2027-03-28', 4));
});

test('moveEventStart keeps the day count of an all-day event', () => {
  const times = { start: buildDateTime('2027-01-12', 9), end: buildDateTime('2027-01-14', 10), allDay: true };

  expect(moveEventStart(times, buildDateTime('2027-03-27', 9), TIME_ZONE).end.date).toBe('2027-03-29');
});

test('moveEventStart does not move an end that is before the start', () => {
  const times = { start: buildDateTime('2027-01-12', 15), end: buildDateTime('2027-01-12', 10), allDay: false };

  expect(moveEventStart(times, buildDateTime('2027-01-12', 9), TIME_ZONE).end).toEqual(buildDateTime('2027-01-12', 10));
});

test('toggleAllDay makes an event that ends at midnight one day long', () => {
  expect(toggleAllDay(UNTIL_MIDNIGHT)).toMatchObject({ allDay: true, end: { date: '2027-01-12' } });
});

test('toggling all-day twice restores the times', () => {
  expect(toggleAllDay(toggleAllDay(UNTIL_MIDNIGHT))).toEqual(UNTIL_MIDNIGHT);
});
