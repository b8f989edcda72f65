import {
  addDaysToDate,
  addMonthsToDate,
  getDatePart,
  getMonthKey,
  getMonthStart,
  type DateRange,
} from '../time/localDates';
import type { CalendarEvent } from './eventSchemas';

/** The index key of series, and of events that are not confined to one month. Every range query reads them. */
const UNBOUNDED_PERIOD_KEY = 'unbounded';

/** Returns the shortest period, in UTC, that holds the whole event: a date, a month or UNBOUNDED_PERIOD_KEY. */
export function getEventPeriodKey({ start, end, recurrence }: CalendarEvent): string {
  if (recurrence !== null) {
    return UNBOUNDED_PERIOD_KEY;
  }
  const startDate = getDatePart(start);
  if (end.startsWith(startDate)) {
    return startDate;
  }
  const startMonth = getMonthKey(start);
  return end.startsWith(startMonth) ? startMonth : UNBOUNDED_PERIOD_KEY;
}

/** Lists the non-date keys whose events can overlap the range. One more day at each end covers every UTC offset. */
export function listMultiDayPeriodKeys({ firstDate, lastDate }: DateRange): string[] {
  const periodKeys = [UNBOUNDED_PERIOD_KEY];
  const firstMonthStart = getMonthStart(addDaysToDate(firstDate, -1));
  const widenedLastDate = addDaysToDate(lastDate, 1);
  for (let date = firstMonthStart; date <= widenedLastDate; date = addMonthsToDate(date, 1)) {
    periodKeys.push(getMonthKey(date));
  }
  return periodKeys;
}
