import { getMinuteOfDay, toEpochDay } from '../time/localDates';
import { toWallClockMs } from '../time/timeZones';
import type { EventTimes } from './eventTimes';

/** The part of an event that falls on one day. */
export interface EventDaySpan {
  /** Null when the event is all-day or started on an earlier day. */
  startMinute: number | null;
  /** Null when the event is all-day or continues on the next day. */
  endMinute: number | null;
  /** 1 on the event's first day. */
  dayNumber: number;
  dayCount: number;
}

/** The days on which an event shows, as epoch days. The minutes are null for an all-day event. */
export interface EventExtent extends Pick<EventDaySpan, 'startMinute' | 'endMinute'> {
  firstDay: number;
  lastDay: number;
}

/** An event that ends at midnight does not show on the day that then begins. */
export function getEventExtent({ start, end, allDay }: EventTimes, timeZone: string): EventExtent {
  const startMs = Date.parse(start);
  const endMs = Date.parse(end);
  if (allDay) {
    return { firstDay: toEpochDay(startMs), lastDay: toEpochDay(endMs), startMinute: null, endMinute: null };
  }
  const wallClockStartMs = toWallClockMs(startMs, timeZone);
  return {
    firstDay: toEpochDay(wallClockStartMs),
    lastDay: toEpochDay(endMs > startMs ? toWallClockMs(endMs - 1, timeZone) : wallClockStartMs),
    startMinute: getMinuteOfDay(wallClockStartMs),
    endMinute: getMinuteOfDay(toWallClockMs(endMs, timeZone)),
  };
}

/** `epochDay` must be from `firstDay` to `lastDay`. */
export function getEventDaySpan(
  { firstDay, lastDay, startMinute, endMinute }: EventExtent,
  epochDay: number,
): EventDaySpan {
  return {
    startMinute: epochDay === firstDay ? startMinute : null,
    endMinute: epochDay === lastDay ? endMinute : null,
    dayNumber: epochDay - firstDay + 1,
    dayCount: lastDay - firstDay + 1,
  };
}
