import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toInstant, toInstantRange, toWallClockMs } from './timeZones';

test.each([
  { timeZone: 'Asia/Kolkata', date: '2027-01-12', minuteOfDay: 540, expected: '2027-01-12T03:30:00.000Z' },
  { timeZone: 'America/St_Johns', date: '2027-01-12', minuteOfDay: 540, expected: '2027-01-12T12:30:00.000Z' },
  { timeZone: 'Europe/Berlin', date: '2027-03-28', minuteOfDay: 150, expected: '2027-03-28T01:30:00.000Z' },
  { timeZone: 'Europe/Berlin', date: '2027-10-31', minuteOfDay: 150, expected: '2027-10-31T00:30:00.000Z' },
  { timeZone: 'UTC', date: '2027-01-12', minuteOfDay: 0, expected: '2027-01-12T00:00:00.000Z' },
])('minute $minuteOfDay of $date in $timeZone is $expected', ({ timeZone, expected, ...localDateTime }) => {
  expect(toInstant(localDateTime, timeZone)).toBe(expected);
});

test('the day on which daylight saving starts has 23 hours', () => {
  const range = toInstantRange({ firstDate: '2027-03-28', lastDate: '2027-03-28' }, 'Europe/Berlin');

  expect(range).toEqual({ start: '2027-03-27T23:00:00.000Z', end: '2027-03-28T22:00:00.000Z' });
});

test.each(['America/New_York', 'Australia/Lord_Howe', 'America/Santiago', 'Pacific/Chatham'])(
  'the cached offsets of %s agree with Intl',
  (timeZone) => {
    const formatter = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
    const instants = fc.integer({ min: Date.UTC(2027, 2, 1), max: Date.UTC(2027, 3, 15) });
    const property = fc.property(instants, (epochMs) => {
      const wallClockText = new Date(toWallClockMs(epochMs, timeZone)).toISOString().slice(0, 16).replace('T', ' ');
      expect(wallClockText).toBe(formatter.format(epochMs));
    });
    fc.assert(property, { seed: 1, numRuns: 1000, plugins: [fc.unbiased()] });
  },
);
