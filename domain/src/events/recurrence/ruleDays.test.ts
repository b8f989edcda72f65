import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { toUtcDate } from '../../time/localDates';
import { parseRecurrenceRule, WEEKDAY_CODES } from './recurrenceRule';
import { listRuleDays } from './ruleDays';
import { getMonthIndex, listMonthIndexes } from './wallClock';

function buildValueLists(values: fc.Arbitrary<string | number>) {
  return fc.uniqueArray(values, { minLength: 1, maxLength: 3 }).map((list) => list.join());
}

function buildOrdinals(maxOrdinal: number) {
  return fc.integer({ min: -maxOrdinal, max: maxOrdinal }).filter((ordinal) => ordinal !== 0);
}

const weekdays = fc.constantFrom(...WEEKDAY_CODES);
const ordinalWeekdays = fc.tuple(buildOrdinals(5), weekdays).map((parts) => parts.join(''));

function listDatesOfYear(ruleText: string, year: number) {
  const yearStartMs = Date.UTC(year, 0);
  return listMonthIndexes(getMonthIndex(yearStartMs), getMonthIndex(Date.UTC(year, 11)))
    .flatMap((monthIndex) => listRuleDays(parseRecurrenceRule(ruleText), yearStartMs, monthIndex))
    .map(toUtcDate);
}

function listReferenceDatesOfYear(ruleText: string, year: number) {
  const recurrence = ICAL.Recur.fromString(`${ruleText};UNTIL=${year}1231`);
  const iterator = recurrence.iterator(ICAL.Time.fromDateString(`${year - 1}-12-01`));
  const dates = new Set<string>();
  for (let time = iterator.next(); time; time = iterator.next()) {
    dates.add(time.toString());
  }
  return [...dates].filter((date) => date.startsWith(String(year))).sort();
}

test.each([
  { prefix: 'FREQ=MONTHLY;BYDAY=', values: fc.oneof(weekdays, ordinalWeekdays) },
  { prefix: 'FREQ=YEARLY;BYDAY=', values: fc.oneof(weekdays, ordinalWeekdays) },
  { prefix: 'FREQ=MONTHLY;BYMONTHDAY=', values: buildOrdinals(31) },
  { prefix: 'FREQ=YEARLY;BYYEARDAY=', values: buildOrdinals(365) },
])('$prefix matches the same days as in ical.js', ({ prefix, values }) => {
  const property = fc.property(buildValueLists(values), fc.integer({ min: 1960, max: 2100 }), (valueList, year) => {
    expect(listDatesOfYear(prefix + valueList, year)).toEqual(listReferenceDatesOfYear(prefix + valueList, year));
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test.each([
  { year: 2027, expectedDates: [] },
  { year: 2028, expectedDates: ['2028-01-01', '2028-12-31'] },
])('year days 366 and -366 are $expectedDates in $year', ({ year, expectedDates }) => {
  expect(listDatesOfYear('FREQ=YEARLY;BYYEARDAY=366,-366', year)).toEqual(expectedDates);
});
