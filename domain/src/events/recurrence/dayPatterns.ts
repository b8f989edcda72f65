import ICAL from 'ical.js';
import { getDayOfMonth, getIsoWeekday, type LocalDate } from '../../time/localDates';
import { hasOrdinalWeekday, WEEKDAY_CODES, type RecurrenceRule } from './recurrenceRule';
import { getMonthStartMs } from './wallClock';

const MAX_CACHED_MONTHS = 10_000;

const dayOffsetsByCacheKey = new Map<string, number[]>();

/**
 * Returns the part of `rule` that ical.js expands. It has at most one BY part, so it always has a next match and
 * the iterator cannot hang. It does not depend on the series' start, so the iteration can begin at any month.
 */
export function getDayPattern({ freq, parts }: RecurrenceRule, firstDate: LocalDate): string {
  if (parts.BYYEARDAY) {
    return `FREQ=YEARLY;BYYEARDAY=${parts.BYYEARDAY.join()}`;
  }
  if (parts.BYMONTHDAY) {
    return `FREQ=MONTHLY;BYMONTHDAY=${parts.BYMONTHDAY.join()}`;
  }
  if (parts.BYDAY) {
    const ordinalFrequency = freq === 'YEARLY' && !parts.BYMONTH ? 'YEARLY' : 'MONTHLY';
    return `FREQ=${hasOrdinalWeekday(parts) ? ordinalFrequency : 'WEEKLY'};BYDAY=${parts.BYDAY.join()}`;
  }
  if (freq === 'WEEKLY' || parts.BYWEEKNO) {
    return `FREQ=WEEKLY;BYDAY=${WEEKDAY_CODES[getIsoWeekday(firstDate) - 1]}`;
  }
  return freq === 'DAILY' ? 'FREQ=DAILY' : `FREQ=MONTHLY;BYMONTHDAY=${getDayOfMonth(firstDate)}`;
}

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

/** Returns the wall-clock midnight of each day of the month that matches. Series with one pattern share the result. */
export function listPatternDays(pattern: string, monthIndex: number): number[] {
  const monthStartMs = getMonthStartMs(monthIndex);
  const monthEndMs = getMonthStartMs(monthIndex + 1);
  const cacheKey = getCacheKey(pattern, monthStartMs, monthEndMs);
  let dayOffsets = dayOffsetsByCacheKey.get(cacheKey);
  if (!dayOffsets) {
    if (dayOffsetsByCacheKey.size >= MAX_CACHED_MONTHS) {
      dayOffsetsByCacheKey.clear();
    }
    dayOffsets = expandPattern(pattern, monthStartMs, monthEndMs).map((dayMs) => dayMs - monthStartMs);
    dayOffsetsByCacheKey.set(cacheKey, dayOffsets);
  }
  return dayOffsets.map((offsetMs) => monthStartMs + offsetMs);
}
