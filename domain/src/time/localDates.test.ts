import { expect, test } from 'vitest';
import { listAdjacentRanges, parseMinuteOfDay } from './localDates';

test('listAdjacentRanges returns the weeks beside a week', () => {
  expect(listAdjacentRanges({ firstDate: '2027-01-11', lastDate: '2027-01-17' })).toEqual([
    { firstDate: '2027-01-18', lastDate: '2027-01-24' },
    { firstDate: '2027-01-04', lastDate: '2027-01-10' },
  ]);
});

test('listAdjacentRanges returns the grids of February and December for the grid of January', () => {
  expect(listAdjacentRanges({ firstDate: '2026-12-28', lastDate: '2027-01-31' })).toEqual([
    { firstDate: '2027-02-01', lastDate: '2027-02-28' },
    { firstDate: '2026-11-30', lastDate: '2027-01-03' },
  ]);
});

test.each([
  ['00:00', 0],
  ['09:30', 570],
  ['23:59:59', 1439],
])('parseMinuteOfDay converts %s to %i', (timeText, expectedMinute) => {
  expect(parseMinuteOfDay(timeText)).toBe(expectedMinute);
});
