import { describe, expect, test } from 'vitest';
import {
  buildRecurrenceRule,
  DEFAULT_RECURRENCE_OPTIONS,
  readRecurrenceOptions,
  type RecurrenceOptions,
} from './recurrenceOptions';

/** The last day of March, its fifth Wednesday, at 09:00. */
const ANCHOR = { start: '2027-03-31T07:00:00.000Z', timeZone: 'Europe/Berlin' };

describe.each<[string, Partial<RecurrenceOptions>]>([
  ['FREQ=DAILY;INTERVAL=3', { frequency: 'daily', interval: 3 }],
  ['FREQ=WEEKLY;BYDAY=WE', {}],
  ['FREQ=WEEKLY;BYDAY=MO,WE', { weekdays: [1, 3] }],
  ['FREQ=MONTHLY;BYMONTHDAY=31', { frequency: 'monthly' }],
  ['FREQ=MONTHLY;BYMONTHDAY=-1', { frequency: 'monthly', monthlyMode: 'lastDate' }],
  ['FREQ=MONTHLY;BYDAY=-1WE', { frequency: 'monthly', monthlyMode: 'lastWeekday' }],
  ['FREQ=YEARLY;COUNT=5', { frequency: 'yearly', end: { kind: 'count', count: 5 } }],
  ['FREQ=DAILY;UNTIL=20270630T215959Z', { frequency: 'daily', end: { kind: 'date', date: '2027-06-30' } }],
])('%s', (rule, fields) => {
  const options = { ...DEFAULT_RECURRENCE_OPTIONS, ...fields };

  test('is built from its options', () => {
    expect(buildRecurrenceRule(options, ANCHOR)).toBe(rule);
  });

  test('is read into its options', () => {
    expect(readRecurrenceOptions(rule, ANCHOR)).toEqual(options);
  });
});

test.each([
  'FREQ=MONTHLY;BYMONTHDAY=15,31',
  'FREQ=WEEKLY;BYDAY=WE;BYMONTH=3',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=WE,SU;WKST=SU',
])('readRecurrenceOptions returns null for %s', (rule) => {
  expect(readRecurrenceOptions(rule, ANCHOR)).toBeNull();
});

test('an UNTIL before the time of day of the series ends it on the previous date', () => {
  expect(readRecurrenceOptions('FREQ=DAILY;UNTIL=20270630T065959Z', ANCHOR)?.end).toEqual({
    kind: 'date',
    date: '2027-06-29',
  });
});
