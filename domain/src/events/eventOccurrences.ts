import type { DateRange } from '../time/localDates';
import type { InstantRange } from '../time/timeZones';
import type { CalendarEvent } from './eventSchemas';
import { getEventDateRange, type EventTimes } from './eventTimes';

/** An event with the `start` and `end` of one occurrence. */
export interface EventOccurrence extends CalendarEvent {
  /** Unique among all occurrences, and stable while the occurrence exists. */
  key: string;
}

function isOverlapping({ start, end, allDay }: EventTimes, range: InstantRange, dateRange: DateRange): boolean {
  if (allDay) {
    return start <= dateRange.lastDate && end >= dateRange.firstDate;
  }
  return start < range.end && (end > range.start || start === range.start);
}

/** Lists the occurrences that overlap `range`. `timeZone` decides which all-day events do. */
export function listEventOccurrences(
  events: readonly CalendarEvent[],
  range: InstantRange,
  timeZone: string,
): EventOccurrence[] {
  const dateRange = getEventDateRange({ ...range, allDay: false }, timeZone);
  return events.filter((event) => isOverlapping(event, range, dateRange)).map((event) => ({ ...event, key: event.id }));
}
