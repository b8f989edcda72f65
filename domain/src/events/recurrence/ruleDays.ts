import ICAL from 'ical.js';
import { LruCache } from '../../common/LruCache';
import { DAY_MS, DAYS_PER_WEEK } from '../../time/durations';
import { getIsoWeekday, toEpochDay } from '../../time/localDates';
import { hasOrdinalWeekday, WEEKDAY_CODES, type RecurrenceRule } from './recurrenceRule';
import { getMonthStartMs } from './wallClock';

const MAX_CACHED_MONTHS = 10_000;

const dayOffsetCache = new LruCache<number[]>(MAX_CACHED_MONTHS);

/**
 * `pattern` must have exactly one BY part, so that it always has a next match and the iterator cannot hang.
 * It must not depend on the series' start, because the iteration begins at `monthStartMs`.
 */
function expandPattern(pattern: string, monthStartMs: number, monthEndMs: number): number[] {
  // The iterator can return its start although that does not match, so it starts one day before the month.
  const iteratorStart = ICAL.Time.fromJSDate(new Date(monthStartMs), true).adjust(-1, 0, 0, 0);
  const iterator = ICAL.Recur.fromString(pattern).iterator(iteratorStart);
  const days: number[] = [];
  for (let time = iterator.next(); time; time = iterator.next()) {
    const dayMs = Date.UTC(time.year, time.month - 1, time.day);
    if (dayMs >= monthEndMs) {
      break;
    }
    if (dayMs >= monthStartMs) {
      days.push(dayMs);
    }
  }
  return days;
}

/** Months with the same first weekday and length have the same matches, unless the pattern counts through a year. */
function getCacheKey(pattern: string, monthStartMs: number, monthEndMs: number): string {
  return pattern.startsWith('FREQ=YEARLY')
    ? `${pattern}:${monthStartMs}`
    : `${pattern}:${new Date(monthStartMs).getUTCDay()}:${monthEndMs - monthStartMs}`;
}

/** Series with the same `pattern` share the result. */
function listPatternDays(pattern: string, monthIndex: number): number[] {
  const monthStartMs = getMonthStartMs(monthIndex);
  const monthEndMs = getMonthStartMs(monthIndex + 1);
  const dayOffsets = dayOffsetCache.getValue(getCacheKey(pattern, monthStartMs, monthEndMs), () =>
    expandPattern(pattern, monthStartMs, monthEndMs).map((dayMs) => dayMs - monthStartMs),
  );
  return dayOffsets.map((offsetMs) => monthStartMs + offsetMs);
}

/** `isIncluded` receives the day's index in the month, from 0, and the month's length in days. */
function filterMonthDays(monthIndex: number, isIncluded: (dayIndex: number, dayCount: number) => boolean): number[] {
  const monthStartMs = getMonthStartMs(monthIndex);
  const dayCount = toEpochDay(getMonthStartMs(monthIndex + 1)) - toEpochDay(monthStartMs);
  const days: number[] = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    if (isIncluded(dayIndex, dayCount)) {
      days.push(monthStartMs + dayIndex * DAY_MS);
    }
  }
  return days;
}

/** A negative day number counts from the end of the month. */
function listDaysByNumber(dayNumbers: number[], monthIndex: number): number[] {
  return filterMonthDays(
    monthIndex,
    (dayIndex, dayCount) => dayNumbers.includes(dayIndex + 1) || dayNumbers.includes(dayIndex - dayCount),
  );
}

function listDaysByWeekday(isoWeekdays: number[], monthIndex: number): number[] {
  const firstWeekdayIndex = getIsoWeekday(getMonthStartMs(monthIndex)) - 1;
  return filterMonthDays(monthIndex, (dayIndex) =>
    isoWeekdays.includes(((firstWeekdayIndex + dayIndex) % DAYS_PER_WEEK) + 1),
  );
}

/**
 * Returns the wall-clock midnight of each day of the month that matches the most specific day part of `rule`.
 * The ical.js iterator takes milliseconds for one month, so it expands only year days and ordinal weekdays.
 */
export function listRuleDays({ freq, parts }: RecurrenceRule, anchorMs: number, monthIndex: number): number[] {
  if (parts.BYYEARDAY) {
    return listPatternDays(`FREQ=YEARLY;BYYEARDAY=${parts.BYYEARDAY.join()}`, monthIndex);
  }
  if (parts.BYMONTHDAY) {
    return listDaysByNumber(parts.BYMONTHDAY, monthIndex);
  }
  if (parts.BYDAY && hasOrdinalWeekday(parts)) {
    const ordinalFrequency = freq === 'YEARLY' && !parts.BYMONTH ? 'YEARLY' : 'MONTHLY';
    return listPatternDays(`FREQ=${ordinalFrequency};BYDAY=${parts.BYDAY.join()}`, monthIndex);
  }
  if (parts.BYDAY || parts.BYWEEKNO || freq === 'WEEKLY') {
    const isoWeekdays = parts.BYDAY?.map((code) => WEEKDAY_CODES.indexOf(code) + 1);
    return listDaysByWeekday(isoWeekdays ?? [getIsoWeekday(anchorMs)], monthIndex);
  }
  return freq === 'DAILY'
    ? filterMonthDays(monthIndex, () => true)
    : listDaysByNumber([new Date(anchorMs).getUTCDate()], monthIndex);
}
