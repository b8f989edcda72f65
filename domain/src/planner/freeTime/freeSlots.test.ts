import { expect, test } from 'vitest';
import { getInitialBlockMinutes, listFreeSlots } from './freeSlots';
import { parseInterval } from './intervals';

const FREE_INTERVALS = [
  parseInterval({ start: '2027-01-12T09:00:00.000Z', end: '2027-01-12T09:30:00.000Z' }),
  parseInterval({ start: '2027-01-12T13:00:00.000Z', end: '2027-01-12T16:00:00.000Z' }),
];

test('listFreeSlots skips a short interval and returns both ends of a long one', () => {
  expect(listFreeSlots(FREE_INTERVALS, 60)).toEqual([
    { start: '2027-01-12T13:00:00.000Z', end: '2027-01-12T14:00:00.000Z' },
    { start: '2027-01-12T15:00:00.000Z', end: '2027-01-12T16:00:00.000Z' },
  ]);
});

test.each([
  [0, 60],
  [20, 30],
  [480, 180],
])('getInitialBlockMinutes maps remainingMinutes=%i to %i', (remainingMinutes, expectedMinutes) => {
  expect(getInitialBlockMinutes(FREE_INTERVALS, remainingMinutes)).toBe(expectedMinutes);
});
