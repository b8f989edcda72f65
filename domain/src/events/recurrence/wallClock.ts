import { DAY_MS } from '../../time/durations';
import { toEpochDay, toUtcDate } from '../../time/localDates';
import { toEpochMs, toWallClockMs } from '../../time/timeZones';
import { isLocalDate, type EventTimes } from '../eventTimes';

export const MONTHS_PER_YEAR = 12;
const EPOCH_YEAR = 1970;

/** Counts months from January 1970. */
export function getMonthIndex(wallClockMs: number): number {
  const date = new Date(wallClockMs);
  return (date.getUTCFullYear() - EPOCH_YEAR) * MONTHS_PER_YEAR + date.getUTCMonth();
}

export function getMonthStartMs(monthIndex: number): number {
  return Date.UTC(EPOCH_YEAR, monthIndex);
}

/** Both ends are inclusive. */
export function listMonthIndexes(firstIndex: number, lastIndex: number): number[] {
  return Array.from({ length: Math.max(lastIndex - firstIndex + 1, 0) }, (_, offset) => firstIndex + offset);
}

export function getDayStartMs(wallClockMs: number): number {
  return toEpochDay(wallClockMs) * DAY_MS;
}

export function getTimeOfDayMs(wallClockMs: number): number {
  return wallClockMs - getDayStartMs(wallClockMs);
}

/** A date becomes its midnight. */
export function parseWallClockMs(dateOrInstant: string, timeZone: string): number {
  const parsedMs = Date.parse(dateOrInstant);
  return isLocalDate(dateOrInstant) ? parsedMs : toWallClockMs(parsedMs, timeZone);
}

export function getDurationMs({ start, end }: EventTimes): number {
  return Date.parse(end) - Date.parse(start);
}

/** Returns `times` with the same duration, starting at `wallClockMs`. Passing `durationMs` saves parsing `times`. */
export function moveTimesTo(
  times: EventTimes,
  wallClockMs: number,
  timeZone: string,
  durationMs = getDurationMs(times),
): EventTimes {
  if (times.allDay) {
    return { start: toUtcDate(wallClockMs), end: toUtcDate(wallClockMs + durationMs), allDay: true };
  }
  const startMs = toEpochMs(wallClockMs, timeZone);
  return { start: new Date(startMs).toISOString(), end: new Date(startMs + durationMs).toISOString(), allDay: false };
}
