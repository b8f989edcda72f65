import type { ParsedResult } from 'chrono-node/en';
import { parseISO } from 'date-fns/parseISO';
import { DAYS_PER_WEEK, MINUTE_MS, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../time/durations';
import { getEndIndex, type Token } from '../textSpans';
import { listChronoMatches, type ChronoMatch } from './chronoMatches';

export interface ClockTime {
  minuteOfDay: number;
  /** Set for a range, such as "3-4pm". */
  durationMinutes?: number;
}

/** No time zone has a daylight saving transition within weeks of this local time. */
const REFERENCE_LOCAL_TIME = '2023-07-01T12:00';

const MAX_TIME_OFFSET_MINUTES = DAYS_PER_WEEK * MINUTES_PER_DAY;
const NOON_MINUTE = 12 * MINUTES_PER_HOUR;
/** Without am or pm, a time from 1:00 to this one is after noon. */
const LAST_ASSUMED_PM_MINUTE = 7 * MINUTES_PER_HOUR;

const MERIDIEM_PATTERN = /\d\s*[ap]\.?m\b/i;
const NAMED_TIME_PATTERN = /^(noon|midday|midnight)$/i;
const HOUR_PATTERN = /^\d\d?(:\d\d|\s*o\W?clock)?$/i;
/** A one-digit hour needs minutes that are a multiple of 5, which excludes "John 3:16". */
const DIGITAL_TIME_PATTERN = /^(\d\d:\d\d|\d:\d[05])(\s*([-–]|to|until|till)\s*\d\d?(:\d\d)?)?$/i;
const OTHER_ZONE_PATTERN = /^\s*(UTC|GMT|BST|CES?T|[ECMP][SD]T|ET|IST|JST|AE[SD]T)\b/i;
const DURATION_PATTERN = /^(\d|an? |half |one |two |three ).*(h|hrs?|hours?|mins?|minutes?|h\s*\d+m)$/i;
const TIME_OFFSET_PATTERN = /^in .*(\dh|hrs?|hours?|mins?|minutes?)$/i;

function listTimeMatches(text: string): ChronoMatch[] {
  return listChronoMatches(text, parseISO(REFERENCE_LOCAL_TIME));
}

function isClockTime({ result, phrase, preposition, isAtClauseEnd }: ChronoMatch): boolean {
  if (!result.start.isCertain('hour')) {
    return false;
  }
  if (MERIDIEM_PATTERN.test(phrase) || DIGITAL_TIME_PATTERN.test(phrase)) {
    return true;
  }
  return isAtClauseEnd && (NAMED_TIME_PATTERN.test(phrase) || (/at|@/.test(preposition) && HOUR_PATTERN.test(phrase)));
}

function getMinuteOfDay(components: ParsedResult['start']): number {
  return (components.get('hour') ?? 0) * MINUTES_PER_HOUR + (components.get('minute') ?? 0);
}

function resolveClockTime({ result: { start, end }, phrase }: ChronoMatch, dayPeriodMinute?: number): ClockTime {
  const startMinute = getMinuteOfDay(start);
  const isAmbiguous = /^[1-9]/.test(phrase) && !MERIDIEM_PATTERN.test(phrase) && startMinute < NOON_MINUTE;
  const isPm = dayPeriodMinute === undefined ? startMinute <= LAST_ASSUMED_PM_MINUTE : dayPeriodMinute >= NOON_MINUTE;
  const minuteOfDay = isAmbiguous && isPm ? startMinute + NOON_MINUTE : startMinute;
  if (!end) {
    return { minuteOfDay };
  }
  const minuteCount = getMinuteOfDay(end) - startMinute;
  const clockPeriodMinutes = isAmbiguous ? NOON_MINUTE : MINUTES_PER_DAY;
  return { minuteOfDay, durationMinutes: minuteCount < 0 ? minuteCount + clockPeriodMinutes : minuteCount };
}

function toMinuteCountToken({ result, span }: ChronoMatch): Token<number> {
  return { value: Math.round((result.date().getTime() - result.refDate.getTime()) / MINUTE_MS), spans: [span] };
}

/**
 * Finds the last time or time range in `text`. A time in another zone ("3pm EST") stays in the title.
 * `dayPeriodMinute` comes from a word such as "evening", and decides between am and pm.
 */
export function findClockTimeToken(text: string, dayPeriodMinute?: number): Token<ClockTime> | undefined {
  const match = listTimeMatches(text)
    .filter((candidate) => isClockTime(candidate) && !OTHER_ZONE_PATTERN.test(text.slice(getEndIndex(candidate.span))))
    .at(-1);
  return match && { value: resolveClockTime(match, dayPeriodMinute), spans: [match.span] };
}

/** Finds a phrase such as "in 2 hours". The value is in minutes. */
export function findTimeOffsetToken(text: string): Token<number> | undefined {
  return listTimeMatches(text)
    .filter(({ phrase, isAtClauseEnd }) => isAtClauseEnd && TIME_OFFSET_PATTERN.test(phrase))
    .map(toMinuteCountToken)
    .find(({ value }) => value > 0 && value <= MAX_TIME_OFFSET_MINUTES);
}

/** Finds a phrase such as "for 2 hours" or "45 min". The value is in minutes, and at most one day. */
export function findDurationToken(text: string): Token<number> | undefined {
  return listTimeMatches(text)
    .filter(({ phrase, isAtClauseEnd }) => isAtClauseEnd && DURATION_PATTERN.test(phrase))
    .filter(({ result }) => result.start.isCertain('hour'))
    .map(toMinuteCountToken)
    .find(({ value }) => value > 0 && value <= MINUTES_PER_DAY);
}
