import { addDaysToDate, addMonthsToDate, getMonthKey, getMonthStart, type DateRange } from '../time/localDates';
import type { CalendarEvent } from './eventSchemas';

/** The index key of events that are not confined to one month. Every range query reads them. */
const MULTIPLE_MONTHS_KEY = 'multiple';

export function getEventIndexKey(event: CalendarEvent): string {
  const startMonth = getMonthKey(event.start);
  return event.recurrence === null && event.end.startsWith(startMonth) ? startMonth : MULTIPLE_MONTHS_KEY;
}

/** Instants are indexed by UTC month, so the range is widened by one day at each end to cover every offset. */
export function listEventIndexKeys({ firstDate, lastDate }: DateRange): string[] {
  const indexKeys = [MULTIPLE_MONTHS_KEY];
  const firstMonthStart = getMonthStart(addDaysToDate(firstDate, -1));
  const widenedLastDate = addDaysToDate(lastDate, 1);
  for (let date = firstMonthStart; date <= widenedLastDate; date = addMonthsToDate(date, 1)) {
    indexKeys.push(getMonthKey(date));
  }
  return indexKeys;
}
