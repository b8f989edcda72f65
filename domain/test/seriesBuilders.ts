import {
  buildNewEvent,
  listEventOccurrences,
  toInstantRange,
  toWallClockMs,
  type CalendarEvent,
  type EventOccurrence,
} from '../src';
import { buildEvent } from './builders';

export const BERLIN = 'Europe/Berlin';

/** By default it starts on Monday 2027-03-01, from 09:00 to 10:00 in Berlin. */
export function buildSeries(rule: string | null, fields: Partial<CalendarEvent> = {}): CalendarEvent {
  const recurrence = { rule, timeZone: BERLIN, extraStarts: [] };
  const start = fields.start ?? '2027-03-01T08:00:00.000Z';
  const end = fields.allDay ? start : new Date(Date.parse(start) + 3_600_000).toISOString();
  return buildNewEvent(buildEvent({ title: 'Standup', start, end, recurrence, ...fields }));
}

export function listBerlinOccurrences(
  events: readonly CalendarEvent[],
  firstDate = '2027-01-01',
  lastDate = '2027-12-31',
): EventOccurrence[] {
  return listEventOccurrences(events, toInstantRange({ firstDate, lastDate }, BERLIN), BERLIN).sort((left, right) =>
    left.start.localeCompare(right.start),
  );
}

/** "03-01 09:00", or "03-01" for an all-day occurrence. */
export function formatBerlinStart({ start, allDay }: EventOccurrence): string {
  const localStart = allDay ? start : new Date(toWallClockMs(Date.parse(start), BERLIN)).toISOString();
  return localStart.slice('YYYY-'.length, 'YYYY-MM-DDTHH:mm'.length).replace('T', ' ');
}
