import { memoizeByReference } from '../common/memoizeByReference';
import type { InstantRange } from '../time/timeZones';
import { buildOccurrence } from './buildOccurrence';
import type { CalendarEvent } from './eventSchemas';
import { getEventDateRange, isEventInRange, type EventRange } from './eventTimes';
import { getSeriesExpansion, isEventSeries } from './recurrence/SeriesExpansion';

/** An event with the times and the edited fields of one occurrence. */
export interface EventOccurrence extends CalendarEvent {
  /** Unique among all occurrences, and stable until the time of the whole series changes. */
  key: string;
  /** The start that the series gives this occurrence, even if it was moved. Null for a single event. */
  originalStart: string | null;
}

const toSingleOccurrence = memoizeByReference((event: CalendarEvent) => buildOccurrence(event, event, event.id, null));

/** Keeps every series, and the single events that overlap `range`. */
export function filterEventsByRange(events: readonly CalendarEvent[], range: EventRange): CalendarEvent[] {
  return events.filter((event) => isEventSeries(event) || isEventInRange(event, range));
}

/** Lists the occurrences of one event or series that overlap `range`. */
export function expandEvent(event: CalendarEvent, range: EventRange): EventOccurrence[] {
  if (isEventSeries(event)) {
    return getSeriesExpansion(event).listOccurrences(range);
  }
  return isEventInRange(event, range) ? [toSingleOccurrence(event)] : [];
}

/** Lists the occurrences that overlap `instantRange`. `timeZone` decides which all-day events do. */
export function listEventOccurrences(
  events: readonly CalendarEvent[],
  instantRange: InstantRange,
  timeZone: string,
): EventOccurrence[] {
  const start = new Date(instantRange.start).toISOString();
  const end = new Date(instantRange.end).toISOString();
  const range = { start, end, ...getEventDateRange({ start, end, allDay: false }, timeZone) };
  return filterEventsByRange(events, range).flatMap((event) => expandEvent(event, range));
}

/** Returns undefined if the occurrence is cancelled or no longer part of the series. Defaults to the first one. */
export function findEventOccurrence(event: CalendarEvent, originalStart?: string | null): EventOccurrence | undefined {
  if (!isEventSeries(event)) {
    return toSingleOccurrence(event);
  }
  const expansion = getSeriesExpansion(event);
  return originalStart ? expansion.findOccurrence(originalStart) : expansion.findFirstOccurrence();
}
