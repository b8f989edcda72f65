import { DomainError } from '../common/DomainError';
import { DAY_MS } from '../time/durations';
import type { CalendarEvent } from './eventSchemas';
import { assertValidEventTimes, type EventTimes } from './eventTimes';
import { SeriesSchedule } from './recurrence/SeriesSchedule';
import { getDurationMs } from './recurrence/wallClock';

export const MAX_EVENT_EXCEPTION_COUNT = 2000;
/** Keeps a series below the 2 MB that Android can read as one stored value. */
export const MAX_EVENT_EXCEPTIONS_LENGTH = 400_000;
const MAX_OCCURRENCE_DAYS = 366;

type RequiredEventFields = Pick<CalendarEvent, 'id' | 'ownerId' | 'title' | 'start' | 'end' | 'allDay' | 'updatedAt'>;

export function isTooLongToRecur(times: EventTimes): boolean {
  return getDurationMs(times) > MAX_OCCURRENCE_DAYS * DAY_MS;
}

/**
 * Returns an event with a default in every field that `fields` leaves out. `recurrence` must be valid.
 * The keys of `exceptions` and the `extraStarts` may be original starts; they are converted to occurrence keys.
 */
export function buildNewEvent(fields: RequiredEventFields & Partial<CalendarEvent>): CalendarEvent {
  const { recurrence = null, exceptions = {} } = fields;
  const event = { notes: null, reminderMin: null, color: 'green' as const, taskId: null, ...fields };
  if (recurrence === null) {
    return { ...event, recurrence, exceptions: {} };
  }
  const schedule = new SeriesSchedule(event, recurrence);
  const toOccurrenceKey = (start: string): string => schedule.getOccurrenceKey(schedule.parseOccurrenceKey(start));
  return {
    ...event,
    recurrence: { ...recurrence, extraStarts: recurrence.extraStarts.map(toOccurrenceKey) },
    exceptions: Object.fromEntries(
      Object.entries(exceptions).map(([start, exception]) => [toOccurrenceKey(start), exception]),
    ),
  };
}

function assertValidExceptions({ exceptions }: CalendarEvent): void {
  const exceptionCount = Object.keys(exceptions).length;
  const jsonLength = JSON.stringify(exceptions).length;
  if (exceptionCount > MAX_EVENT_EXCEPTION_COUNT || jsonLength > MAX_EVENT_EXCEPTIONS_LENGTH) {
    const message = `exceptionCount=${exceptionCount} with jsonLength=${jsonLength} exceeds the limit of one series`;
    throw new DomainError(413, 'exception_limit', message);
  }
  for (const [occurrenceKey, { start, end, allDay }] of Object.entries(exceptions)) {
    if (start !== undefined && end !== undefined && allDay !== undefined) {
      assertValidEventTimes({ start, end, allDay });
    } else if ((start ?? end ?? allDay) !== undefined) {
      const message = `occurrenceKey=${occurrenceKey} must have all or none of start, end and allDay`;
      throw new DomainError(400, 'invalid_input', message);
    }
  }
}

/** Checks the constraints that span several fields. */
export function assertValidEvent(event: CalendarEvent): void {
  assertValidEventTimes(event);
  assertValidExceptions(event);
  if (event.recurrence !== null && isTooLongToRecur(event)) {
    const message = `start=${event.start} to end=${event.end} exceeds maxOccurrenceDays=${MAX_OCCURRENCE_DAYS}`;
    throw new DomainError(400, 'invalid_input', message);
  }
}
