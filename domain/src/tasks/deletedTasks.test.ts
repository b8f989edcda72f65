import { expect, test } from 'vitest';
import { countRestorableDays } from './deletedTasks';

test.each([
  ['2027-01-01T08:59:00.000Z', 30],
  ['2027-01-02T09:00:00.000Z', 29],
  ['2027-01-31T09:01:00.000Z', 1],
])('countRestorableDays of a deletion on 1 January at 09:00 with now=%s is %i', (now, expected) => {
  expect(countRestorableDays('2027-01-01T09:00:00.000Z', now)).toBe(expected);
});
