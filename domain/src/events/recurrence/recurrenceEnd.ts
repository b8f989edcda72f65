import ICAL from 'ical.js';
import { DAY_MS } from '../../time/durations';
import { toUtcDate, type LocalDate } from '../../time/localDates';
import { toEpochMs } from '../../time/timeZones';
import { isLocalDate } from '../eventTimes';
import type { RecurrenceRule } from './recurrenceRule';
import { getTimeOfDayMs, parseWallClockMs } from './wallClock';

export type RecurrenceEnd = { kind: 'never' } | { kind: 'date'; date: LocalDate } | { kind: 'count'; count: number };

/** One start of a series, which supplies the weekday, the day and the time that a rule omits. */
export interface RecurrenceAnchor {
  /** An ISO instant, or a date for an all-day series. */
  start: string;
  timeZone: string;
}

export function getAnchorDate({ start, timeZone }: RecurrenceAnchor): LocalDate {
  return toUtcDate(parseWallClockMs(start, timeZone));
}

/** Returns the last wall-clock time at which an occurrence may start. */
export function getUntilMs({ until }: RecurrenceRule, timeZone: string): number {
  if (until === null) {
    return Infinity;
  }
  if (isLocalDate(until)) {
    return Date.parse(until) + DAY_MS - 1;
  }
  return until.endsWith('Z') ? parseWallClockMs(until, timeZone) : Date.parse(`${until}Z`);
}

export function getRecurrenceEnd(rule: RecurrenceRule, { start, timeZone }: RecurrenceAnchor): RecurrenceEnd {
  if (rule.until !== null) {
    const timeOfDayMs = getTimeOfDayMs(parseWallClockMs(start, timeZone));
    return { kind: 'date', date: toUtcDate(getUntilMs(rule, timeZone) - timeOfDayMs) };
  }
  return rule.count === null ? { kind: 'never' } : { kind: 'count', count: rule.count };
}

function replaceRuleEnd(ruleText: string, end: Pick<ICAL.Recur, 'count' | 'until'>): string {
  return Object.assign(ICAL.Recur.fromString(ruleText), end).toString();
}

export function setRuleCount(ruleText: string, count: number): string {
  return replaceRuleEnd(ruleText, { count, until: null });
}

/** `untilMs` is a wall-clock time. RFC 5545 requires a date for an all-day series and a UTC time for any other. */
export function setRuleUntil(ruleText: string, untilMs: number, { start, timeZone }: RecurrenceAnchor): string {
  const until = isLocalDate(start)
    ? ICAL.Time.fromDateString(toUtcDate(untilMs))
    : ICAL.Time.fromJSDate(new Date(toEpochMs(untilMs, timeZone)), true);
  return replaceRuleEnd(ruleText, { count: null, until });
}
