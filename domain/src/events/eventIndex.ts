import { getMonthKey } from '../time/localDates';
import type { CalendarEvent } from './eventSchemas';

/** The index key of events that are not confined to one month. Every range query reads them. */
export const MULTIPLE_MONTHS_KEY = 'multiple';

export function getEventIndexKey(event: CalendarEvent): string {
  const startMonth = getMonthKey(event.start);
  return event.recurrence === null && event.end.startsWith(startMonth) ? startMonth : MULTIPLE_MONTHS_KEY;
}
