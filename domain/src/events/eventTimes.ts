import { DomainError } from '../common/DomainError';
import type { DateRange } from '../time/localDates';
import { toLocalDate, type InstantRange } from '../time/timeZones';
import type { CalendarEvent } from './eventSchemas';

export type EventTimes = Pick<CalendarEvent, 'start' | 'end' | 'allDay'>;

/** One range as instants, for timed events, and as dates, for all-day events. */
export type EventRange = InstantRange & DateRange;

export function isLocalDate(boundary: string): boolean {
  return !boundary.includes('T');
}

export function assertValidEventTimes({ start, end, allDay }: EventTimes): void {
  if (isLocalDate(start) !== allDay || isLocalDate(end) !== allDay) {
    const expectedKind = allDay ? 'dates' : 'instants';
    throw new DomainError(
      400,
      'invalid_input',
      `start=${start} and end=${end} must be ${expectedKind} when allDay=${allDay}`,
    );
  }
  if (end < start) {
    throw new DomainError(400, 'end_before_start', `end=${end} is before start=${start}`);
  }
}

/** Returns the days on which an event shows. One that ends at midnight does not show on the day that then begins. */
export function getEventDateRange({ start, end, allDay }: EventTimes, timeZone: string): DateRange {
  if (allDay) {
    return { firstDate: start, lastDate: end };
  }
  const lastInstant = end > start ? new Date(Date.parse(end) - 1).toISOString() : start;
  return { firstDate: toLocalDate(start, timeZone), lastDate: toLocalDate(lastInstant, timeZone) };
}

export function isEventInRange({ start, end, allDay }: EventTimes, range: EventRange): boolean {
  if (allDay) {
    return start <= range.lastDate && end >= range.firstDate;
  }
  return start < range.end && (end > range.start || start === range.start);
}
