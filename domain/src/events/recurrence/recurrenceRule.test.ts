import { expect, test } from 'vitest';
import { isValidRecurrenceRule } from './recurrenceRule';

test.each([
  'FREQ=WEEKLY;WKST=SU;UNTIL=20270630T215959Z;INTERVAL=2;BYDAY=TU',
  'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=29',
  'FREQ=DAILY;COUNT=10000',
])('isValidRecurrenceRule accepts %s', (rule) => {
  expect(isValidRecurrenceRule(rule)).toBe(true);
});

test.each([
  '',
  'BYDAY=MO',
  'FREQ=SECONDLY',
  'FREQ=HOURLY',
  'FREQ=DAILY;COUNT=0',
  'FREQ=DAILY;COUNT=999999999',
  'FREQ=DAILY;UNTIL=SOON',
  'FREQ=DAILY;UNTIL=00010101',
  'FREQ=DAILY;BYHOUR=1,2,3,4,5;BYMINUTE=1,2,3,4,5',
  'FREQ=WEEKLY;BYDAY=XX',
  'FREQ=WEEKLY;BYDAY=2MO',
  'FREQ=MONTHLY;BYMONTHDAY=0',
  'FREQ=MONTHLY;BYDAY=6MO',
  'FREQ=MONTHLY;BYDAY=1MO;BYMONTHDAY=20',
  'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=YEARLY;RSCALE=CHINESE',
])('isValidRecurrenceRule rejects "%s"', (rule) => {
  expect(isValidRecurrenceRule(rule)).toBe(false);
});
