import { memoizeByReference } from '../common/memoizeByReference';
import { compareStrings } from '../common/text';
import { findEventOccurrence, listEventOccurrences, type EventOccurrence } from '../events/eventOccurrences';
import type { CalendarEvent } from '../events/eventSchemas';
import { addMinutesToInstant, MINUTES_PER_DAY } from '../time/durations';

/** A single event, a whole series, or one occurrence that has its own title or notes. */
export type SearchableEvent = CalendarEvent | EventOccurrence;

/** A series is expanded one window at a time. The windows cover four years, the period of 29 February. */
const WINDOW_MINUTES = 60 * MINUTES_PER_DAY;
const WINDOW_COUNT = 25;

export function isEditedOccurrence(event: SearchableEvent): event is EventOccurrence {
  return 'originalStart' in event;
}

function listEditedOccurrences(event: CalendarEvent): EventOccurrence[] {
  return Object.entries(event.exceptions).flatMap(([occurrenceKey, exception]) => {
    const { title = event.title, notes = event.notes } = exception;
    const isTextEdited = title !== event.title || notes !== event.notes;
    return isTextEdited ? (findEventOccurrence(event, occurrenceKey) ?? []) : [];
  });
}

/** A time block has the title of its task, which is a search result itself. */
function hasOwnText(event: CalendarEvent): boolean {
  return event.taskId === null || event.notes !== null;
}

export const listSearchableEvents = memoizeByReference((events: readonly CalendarEvent[]): SearchableEvent[] => [
  ...events.filter(hasOwnText),
  ...events.filter((event) => event.recurrence !== null).flatMap(listEditedOccurrences),
]);

/** Window 0 starts at `now`; a negative `windowIndex` is in the past. */
function listWindowOccurrences(
  series: CalendarEvent,
  windowIndex: number,
  now: string,
  timeZone: string,
): EventOccurrence[] {
  const start = addMinutesToInstant(now, windowIndex * WINDOW_MINUTES);
  const end = addMinutesToInstant(start, WINDOW_MINUTES);
  return listEventOccurrences([series], { start, end }, timeZone).sort((left, right) =>
    compareStrings(left.start, right.start),
  );
}

function findNextOrLastOccurrence(series: CalendarEvent, now: string, timeZone: string): EventOccurrence | undefined {
  let occurrence: EventOccurrence | undefined;
  for (let windowIndex = 0; !occurrence && windowIndex < WINDOW_COUNT; windowIndex += 1) {
    occurrence = listWindowOccurrences(series, windowIndex, now, timeZone).at(0);
  }
  for (let windowIndex = -1; !occurrence && windowIndex >= -WINDOW_COUNT; windowIndex -= 1) {
    occurrence = listWindowOccurrences(series, windowIndex, now, timeZone).at(-1);
  }
  return occurrence;
}

/** For a series, returns the current or next occurrence, else the last one, else the first. */
export function findNearestOccurrence(event: SearchableEvent, now: string, timeZone: string): EventOccurrence {
  if (isEditedOccurrence(event)) {
    return event;
  }
  const occurrence = event.recurrence && findNextOrLastOccurrence(event, now, timeZone);
  return occurrence ?? { ...event, key: event.id, originalStart: null };
}
