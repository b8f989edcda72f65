import { concatArrays } from '../../common/concatArrays';
import { DAY_MS, DAYS_PER_WEEK } from '../../time/durations';
import { getIsoWeekday, toEpochDay } from '../../time/localDates';
import { WEEKDAY_CODES, type RecurrenceRule } from './recurrenceRule';
import { getMonthIndex, getMonthStartMs, MONTHS_PER_YEAR } from './wallClock';

/** A month or a year in epoch days. Both ends are inclusive. */
interface DaySpan {
  firstDay: number;
  lastDay: number;
}

const WEEKDAY_CODE_LENGTH = 2;

function getDaySpan(firstMonthIndex: number, monthCount: number): DaySpan {
  return {
    firstDay: toEpochDay(getMonthStartMs(firstMonthIndex)),
    lastDay: toEpochDay(getMonthStartMs(firstMonthIndex + monthCount)) - 1,
  };
}

function getYearSpan({ firstDay }: DaySpan): DaySpan {
  const monthIndex = getMonthIndex(firstDay * DAY_MS);
  return getDaySpan(Math.floor(monthIndex / MONTHS_PER_YEAR) * MONTHS_PER_YEAR, MONTHS_PER_YEAR);
}

function listDays(firstDay: number, lastDay: number, stepDays: number): number[] {
  const days: number[] = [];
  for (let day = firstDay; day <= lastDay; day += stepDays) {
    days.push(day);
  }
  return days;
}

/** A negative day number counts from the end of `span`. The result can lie outside `span`. */
function listDaysByNumber(dayNumbers: number[], { firstDay, lastDay }: DaySpan): number[] {
  return dayNumbers.map((dayNumber) => (dayNumber > 0 ? firstDay + dayNumber - 1 : lastDay + dayNumber + 1));
}

function listWeekdays(isoWeekday: number, { firstDay, lastDay }: DaySpan): number[] {
  const dayOffset = (isoWeekday - getIsoWeekday(firstDay * DAY_MS) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return listDays(firstDay + dayOffset, lastDay, DAYS_PER_WEEK);
}

/** `weekdayCode` is one value of BYDAY: TU is every Tuesday of `span`, 2TU the second one and -1TU the last one. */
function listDaysByCode(weekdayCode: string, span: DaySpan): number[] {
  const days = listWeekdays(WEEKDAY_CODES.indexOf(weekdayCode.slice(-WEEKDAY_CODE_LENGTH)) + 1, span);
  const ordinal = Number(weekdayCode.slice(0, -WEEKDAY_CODE_LENGTH));
  if (ordinal === 0) {
    return days;
  }
  const day = days.at(ordinal > 0 ? ordinal - 1 : ordinal);
  return day === undefined ? [] : [day];
}

/** The result is unordered, and can hold duplicates and days of other months. */
function listMatchingDays({ freq, parts }: RecurrenceRule, anchorMs: number, month: DaySpan): number[] {
  if (parts.BYYEARDAY) {
    return listDaysByNumber(parts.BYYEARDAY, getYearSpan(month));
  }
  if (parts.BYMONTHDAY) {
    return listDaysByNumber(parts.BYMONTHDAY, month);
  }
  if (parts.BYDAY) {
    const span = freq === 'YEARLY' && !parts.BYMONTH ? getYearSpan(month) : month;
    return concatArrays(parts.BYDAY.map((weekdayCode) => listDaysByCode(weekdayCode, span)));
  }
  if (parts.BYWEEKNO || freq === 'WEEKLY') {
    return listWeekdays(getIsoWeekday(anchorMs), month);
  }
  return freq === 'DAILY'
    ? listDays(month.firstDay, month.lastDay, 1)
    : listDaysByNumber([new Date(anchorMs).getUTCDate()], month);
}

/**
 * Returns the wall-clock midnight of each day of the month that matches the most specific day part of `rule`, in
 * ascending order. The ical.js iterator takes milliseconds for one month, so only the tests use it, as a reference.
 */
export function listRuleDays(rule: RecurrenceRule, anchorMs: number, monthIndex: number): number[] {
  const month = getDaySpan(monthIndex, 1);
  return listMatchingDays(rule, anchorMs, month)
    .sort((left, right) => left - right)
    .filter((day, index, days) => day >= month.firstDay && day <= month.lastDay && day !== days[index - 1])
    .map((day) => day * DAY_MS);
}
