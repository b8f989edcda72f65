import ICAL from 'ical.js';
import { DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS } from '../../time/durations';
import { getIsoWeekday, toEpochDay, toUtcDate } from '../../time/localDates';
import { hasTimeParts, isAnniversaryRule, WEEKDAY_CODES, type RecurrenceRule } from './recurrenceRule';
import { listRuleDays } from './ruleDays';
import { getMonthIndex, getMonthStartMs, getTimeOfDayMs, listMonthIndexes, MONTHS_PER_YEAR } from './wallClock';

/** The weekday of 1970-01-01. */
const EPOCH_WEEKDAY = ICAL.Time.THURSDAY;

/** How many months a period can extend before or after a month that it overlaps. */
const PERIOD_MARGIN_MONTHS = { DAILY: 0, WEEKLY: 1, MONTHLY: 0, YEARLY: MONTHS_PER_YEAR - 1 };

/** Numbers the days, weeks, months or years that INTERVAL counts. */
export function getPeriodIndex({ freq, wkst }: RecurrenceRule, wallClockMs: number): number {
  switch (freq) {
    case 'DAILY':
      return toEpochDay(wallClockMs);
    case 'WEEKLY':
      return Math.floor((wallClockMs / DAY_MS + EPOCH_WEEKDAY - wkst) / DAYS_PER_WEEK);
    case 'MONTHLY':
      return getMonthIndex(wallClockMs);
    case 'YEARLY':
      return new Date(wallClockMs).getUTCFullYear();
  }
}

function isMonthIncluded(rule: RecurrenceRule, anchorMs: number, monthIndex: number): boolean {
  if (rule.parts.BYMONTH) {
    return rule.parts.BYMONTH.includes(new Date(getMonthStartMs(monthIndex)).getUTCMonth() + 1);
  }
  return !isAnniversaryRule(rule) || (monthIndex - getMonthIndex(anchorMs)) % MONTHS_PER_YEAR === 0;
}

function listTimesOfDay({ parts: { BYHOUR, BYMINUTE } }: RecurrenceRule, anchorMs: number): number[] {
  const anchor = new Date(anchorMs);
  const minutes = BYMINUTE ?? [anchor.getUTCMinutes()];
  return (BYHOUR ?? [anchor.getUTCHours()])
    .flatMap((hour) => minutes.map((minute) => hour * HOUR_MS + minute * MINUTE_MS))
    .sort((left, right) => left - right);
}

/** Applies INTERVAL and the BY parts that `listRuleDays` leaves out. */
function listCandidateDays(rule: RecurrenceRule, anchorMs: number, monthIndex: number): number[] {
  if (!isMonthIncluded(rule, anchorMs, monthIndex)) {
    return [];
  }
  let days = listRuleDays(rule, anchorMs, monthIndex);
  if (rule.interval > 1) {
    const anchorPeriod = getPeriodIndex(rule, anchorMs);
    days = days.filter((dayMs) => (getPeriodIndex(rule, dayMs) - anchorPeriod) % rule.interval === 0);
  }
  const { BYDAY, BYMONTHDAY, BYWEEKNO } = rule.parts;
  if (BYWEEKNO) {
    days = days.filter((dayMs) => BYWEEKNO.includes(ICAL.Time.fromDateString(toUtcDate(dayMs)).weekNumber(rule.wkst)));
  }
  if (BYDAY && BYMONTHDAY) {
    days = days.filter((dayMs) => BYDAY.some((code) => code === WEEKDAY_CODES[getIsoWeekday(dayMs) - 1]));
  }
  return days;
}

function listCandidates(rule: RecurrenceRule, anchorMs: number, monthIndex: number): number[] {
  const days = listCandidateDays(rule, anchorMs, monthIndex);
  if (!hasTimeParts(rule)) {
    const timeOfDayMs = getTimeOfDayMs(anchorMs);
    return days.map((dayMs) => dayMs + timeOfDayMs);
  }
  const timesOfDay = listTimesOfDay(rule, anchorMs);
  return days.flatMap((dayMs) => timesOfDay.map((timeOfDayMs) => dayMs + timeOfDayMs));
}

/**
 * Lists the wall-clock times of one month that match `rule`, in ascending order, ignoring COUNT and UNTIL.
 * `anchorMs` is any start of the series. It supplies the parts that the rule omits and the phase of INTERVAL.
 */
export function listRuleMatches(rule: RecurrenceRule, anchorMs: number, monthIndex: number): number[] {
  const candidates = listCandidates(rule, anchorMs, monthIndex);
  const positions = rule.parts.BYSETPOS;
  if (!positions) {
    return candidates;
  }
  const marginMonths = PERIOD_MARGIN_MONTHS[rule.freq];
  const nearbyCandidates = listMonthIndexes(monthIndex - marginMonths, monthIndex + marginMonths).flatMap((index) =>
    listCandidates(rule, anchorMs, index),
  );
  const periodIndexes = new Set(candidates.map((candidateMs) => getPeriodIndex(rule, candidateMs)));
  const selectedCandidates = [...periodIndexes].flatMap((periodIndex) => {
    const periodCandidates = nearbyCandidates.filter((nearbyMs) => getPeriodIndex(rule, nearbyMs) === periodIndex);
    return positions.map((position) => periodCandidates.at(position > 0 ? position - 1 : position));
  });
  return candidates.filter((candidateMs) => selectedCandidates.includes(candidateMs));
}
