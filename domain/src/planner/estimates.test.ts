import { expect, test } from 'vitest';
import { parseEstimateMinutes } from './estimates';

test.each([
  ['1', '30', 90],
  ['', '45', 45],
  ['2.5', '', 150],
  ['2,5', '', 150],
  ['1000', '', 60_000],
  ['1000', '1', null],
  ['', '', null],
  ['-1', '90', null],
  ['1e2', '', null],
  ['.', '5', null],
])('parseEstimateMinutes(%j, %j) returns %j', (hourText, minuteText, expectedMinutes) => {
  expect(parseEstimateMinutes(hourText, minuteText)).toBe(expectedMinutes);
});
