import ICAL from 'ical.js';
import { DAY_MS, DAYS_PER_WEEK, HOUR_MS, MINUTE_MS } from '../../time/durations';
import { getIsoWeekday, toEpochDay, toUtcDate } from '../../time/localDates';
import { isAnniversaryRule, WEEKDAY_CODES, type RecurrenceRule } from './recurrenceRule';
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
  const month = new Date(getMonthStartMs(monthIndex)).getUTCMonth();
  if (rule.parts.BYMONTH) {
    return rule.parts.BYMONTH.includes(month + 1);
  }
  return !isAnniversaryRule(rule) || month === new Date(anchorMs).getUTCMonth();
}

/** Applies the BY parts that `listRuleDays` leaves out. */
function isDayIncluded({ parts: { BYDAY, BYMONTHDAY, BYWEEKNO }, wkst }: RecurrenceRule, dayMs: number): boolean {
  if (BYWEEKNO && !BYWEEKNO.includes(ICAL.Time.fromDateString(toUtcDate(dayMs)).weekNumber(wkst))) {
    return false;
  }
  if (BYDAY && BYMONTHDAY) {
    return BYDAY.some((code) => code === WEEKDAY_CODES[getIsoWeekday(dayMs) - 1]);
  }
  return true;
}

function listTimesOfDay({ parts: { BYHOUR, BYMINUTE } }: RecurrenceRule, anchorMs: number): number[] {
  if (!BYHOUR && !BYMINUTE) {
    return [getTimeOfDayMs(anchorMs)];
  }
  const anchor = new Date(anchorMs);
  const minutes = BYMINUTE ?? [anchor.getUTCMinutes()];
  return (BYHOUR ?? [anchor.getUTCHours()])
    .flatMap((hour) => minutes.map((minute) => hour * HOUR_MS + minute * MINUTE_MS))
    .sort((left, right) => left - right);
}

function listCandidates(rule: RecurrenceRule, anchorMs: number, monthIndex: number): number[] {
  if (!isMonthIncluded(rule, anchorMs, monthIndex)) {
    return [];
  }
  const anchorPeriod = getPeriodIndex(rule, anchorMs);
  const timesOfDay = listTimesOfDay(rule, anchorMs);
  const candidates: number[] = [];
  for (const dayMs of listRuleDays(rule, anchorMs, monthIndex)) {
    const isInInterval = rule.interval === 1 || (getPeriodIndex(rule, dayMs) - anchorPeriod) % rule.interval === 0;
    if (isInInterval && isDayIncluded(rule, dayMs)) {
      timesOfDay.forEach((timeOfDayMs) => candidates.push(dayMs + timeOfDayMs));
    }
  }
  return candidates;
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
