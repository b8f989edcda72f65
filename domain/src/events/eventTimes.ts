import { DomainError } from '../common/DomainError';
import { DAY_MS } from '../time/durations';
import { toUtcDate, type DateRange } from '../time/localDates';
import type { InstantRange } from '../time/timeZones';
import { getEventExtent } from './eventDaySpan';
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

/** Returns the days on which an event shows. */
export function getEventDateRange(times: EventTimes, timeZone: string): DateRange {
  const { firstDay, lastDay } = getEventExtent(times, timeZone);
  return { firstDate: toUtcDate(firstDay * DAY_MS), lastDate: toUtcDate(lastDay * DAY_MS) };
}

export function isEventInRange({ start, end, allDay }: EventTimes, range: EventRange): boolean {
  if (allDay) {
    return start <= range.lastDate && end >= range.firstDate;
  }
  return start < range.end && (end > range.start || start === range.start);
}
