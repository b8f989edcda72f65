import { expect, test } from 'vitest';
import { DateFormatter } from '../../services/formatting/DateFormatter';
import { describeRecurrence } from './describeRecurrence';

const timeZone = 'Europe/Berlin';
const TUESDAY = '2027-01-12';
const formatter = new DateFormatter({ timeZone, today: TUESDAY, uses24HourClock: true, isDayBeforeMonth: true });

test.each([
  ['FREQ=DAILY;COUNT=10', 'Every day, 10 times'],
  ['FREQ=WEEKLY', 'Every week on Tuesday'],
  ['FREQ=WEEKLY;BYDAY=FR,MO,TH,TU,WE', 'Every week on weekdays'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=SA,TU,TH;UNTIL=20270630', 'Every 2 weeks on Tue, Thu and Sat, until 30 Jun'],
  ['FREQ=MONTHLY;BYMONTHDAY=12,-1', 'Every month on the 12th and last day'],
  ['FREQ=MONTHLY;BYDAY=2TU', 'Every month on the second Tuesday'],
  ['FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1', 'Every month on the last weekday'],
  ['FREQ=YEARLY', 'Every year on the 12th of January'],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', 'Every year on the fourth Thursday of November'],
  ['FREQ=YEARLY;BYYEARDAY=100', 'Every year on selected days'],
  [null, 'On selected dates'],
])('%s is described as "%s"', (rule, expectedText) => {
  expect(describeRecurrence({ rule, timeZone, extraStarts: [] }, { start: TUESDAY, timeZone }, formatter)).toBe(
    expectedText,
  );
});
