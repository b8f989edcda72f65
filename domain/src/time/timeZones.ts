import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { DAY_MS, MINUTE_MS } from './durations';
import { addDaysToDate, getMinuteOfDay, toEpochDay, toUtcDate, type DateRange, type LocalDate } from './localDates';
import { listTimeZoneNames } from './timeZoneAliases';

export interface LocalDateTime {
  date: LocalDate;
  minuteOfDay: number;
}

/** ISO instants; `end` is exclusive. */
export interface InstantRange {
  start: string;
  end: string;
}

interface ZoneOffsetCache {
  wallClockFormat: Intl.DateTimeFormat;
  offsetsByEpochMs: Map<number, number>;
  /** Holds only the UTC days that have no transition. */
  offsetsByEpochDay: Map<number, number>;
}

const TIME_ZONE_NAME_PATTERN = /^[A-Z][\w+-]+(\/[A-Z][\w+-]+)*$/;

/** Offset transitions fall on this grid. */
const TRANSITION_GRID_MS = 15 * MINUTE_MS;

/** No zone reverts a transition within six days, so a span with equal ends has no transition. */
const PROBE_SPANS_MS = [6 * DAY_MS, DAY_MS];

const WALL_CLOCK_OPTIONS: Intl.DateTimeFormatOptions = {
  year: 'numeric',
  month: 'numeric',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  hour12: false,
};

const cachesByTimeZone = new Map<string, ZoneOffsetCache>();

function findZoneCache(timeZone: string): ZoneOffsetCache | undefined {
  if (!cachesByTimeZone.has(timeZone)) {
    const engineName = listTimeZoneNames(timeZone).find((name) => !Number.isNaN(getTimezoneOffset(name)));
    if (engineName !== undefined) {
      const wallClockFormat = new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_OPTIONS, timeZone: engineName });
      cachesByTimeZone.set(timeZone, { wallClockFormat, offsetsByEpochMs: new Map(), offsetsByEpochDay: new Map() });
    }
  }
  return cachesByTimeZone.get(timeZone);
}

/** getTimezoneOffset would read `epochMs` as wall-clock time, and formatInTimeZone would bundle all of date-fns. */
function queryOffsetMs(wallClockFormat: Intl.DateTimeFormat, epochMs: number): number {
  const parts = wallClockFormat.formatToParts(epochMs);
  const readPart = (type: Intl.DateTimeFormatPartTypes) => Number(parts.find((part) => part.type === type)?.value);
  const wallClock = new Date(0);
  wallClock.setUTCFullYear(readPart('year'), readPart('month') - 1, readPart('day'));
  // Some engines format midnight as hour 24.
  wallClock.setUTCHours(readPart('hour') % 24, readPart('minute'));
  return wallClock.getTime() - epochMs;
}

function readOffsetMs(cache: ZoneOffsetCache, epochMs: number): number {
  let offsetMs = cache.offsetsByEpochMs.get(epochMs);
  if (offsetMs === undefined) {
    offsetMs = queryOffsetMs(cache.wallClockFormat, epochMs);
    cache.offsetsByEpochMs.set(epochMs, offsetMs);
  }
  return offsetMs;
}

/** Calls Intl, which is slow on Hermes, once for each probe span, and more often only near a transition. */
function calculateOffsetMs(epochMs: number, timeZone: string): number {
  const cache = findZoneCache(timeZone);
  if (!cache) {
    throw new RangeError(`timeZone=${timeZone} is unknown to this JavaScript engine`);
  }
  for (const spanMs of PROBE_SPANS_MS) {
    const spanStartMs = Math.floor(epochMs / spanMs) * spanMs;
    const offsetMs = readOffsetMs(cache, spanStartMs);
    if (offsetMs === readOffsetMs(cache, spanStartMs + spanMs)) {
      cache.offsetsByEpochDay.set(toEpochDay(epochMs), offsetMs);
      return offsetMs;
    }
  }
  return readOffsetMs(cache, Math.floor(epochMs / TRANSITION_GRID_MS) * TRANSITION_GRID_MS);
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  return (
    cachesByTimeZone.get(timeZone)?.offsetsByEpochDay.get(toEpochDay(epochMs)) ?? calculateOffsetMs(epochMs, timeZone)
  );
}

export function isValidTimeZone(timeZone: string): boolean {
  return TIME_ZONE_NAME_PATTERN.test(timeZone) && findZoneCache(timeZone) !== undefined;
}

/** Returns a timestamp whose UTC fields equal the wall clock in `timeZone`. */
export function toWallClockMs(epochMs: number, timeZone: string): number {
  return epochMs + getOffsetMs(epochMs, timeZone);
}

/** As in RFC 5545, a repeated wall-clock time is its first instant, and a skipped one moves forward by the gap. */
export function toEpochMs(wallClockMs: number, timeZone: string): number {
  const beforeTransitionMs = wallClockMs - getOffsetMs(wallClockMs - DAY_MS, timeZone);
  if (toWallClockMs(beforeTransitionMs, timeZone) === wallClockMs) {
    return beforeTransitionMs;
  }
  const afterTransitionMs = wallClockMs - getOffsetMs(wallClockMs + DAY_MS, timeZone);
  return toWallClockMs(afterTransitionMs, timeZone) === wallClockMs ? afterTransitionMs : beforeTransitionMs;
}

export function toLocalDate(instant: string, timeZone: string): LocalDate {
  return toUtcDate(toWallClockMs(Date.parse(instant), timeZone));
}

export function toLocalDateTime(instant: string, timeZone: string): LocalDateTime {
  const wallClockMs = toWallClockMs(Date.parse(instant), timeZone);
  return { date: toUtcDate(wallClockMs), minuteOfDay: getMinuteOfDay(wallClockMs) };
}

export function toInstant({ date, minuteOfDay }: LocalDateTime, timeZone: string): string {
  return new Date(toEpochMs(Date.parse(date) + minuteOfDay * MINUTE_MS, timeZone)).toISOString();
}

export function toInstantRange({ firstDate, lastDate }: DateRange, timeZone: string): InstantRange {
  return {
    start: toInstant({ date: firstDate, minuteOfDay: 0 }, timeZone),
    end: toInstant({ date: addDaysToDate(lastDate, 1), minuteOfDay: 0 }, timeZone),
  };
}
