import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, DAYS_PER_WEEK, MINUTE_MS } from './durations';

/** A calendar date without a time zone, as YYYY-MM-DD. */
export type LocalDate = string;

/** Both ends are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

const LOCAL_DATE_FORMAT = 'yyyy-MM-dd';

/** Returns the UTC date of an ISO instant. */
export function getDatePart(instant: string): LocalDate {
  return instant.slice(0, LOCAL_DATE_FORMAT.length);
}

export function toUtcDate(epochMs: number): LocalDate {
  return getDatePart(new Date(epochMs).toISOString());
}

/** Counts days from 1970-01-01. */
export function toEpochDay(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS);
}

export function getMinuteOfDay(wallClockMs: number): number {
  return Math.floor((wallClockMs - toEpochDay(wallClockMs) * DAY_MS) / MINUTE_MS);
}

/** `timeText` is HH:MM or HH:MM:SS. */
export function parseMinuteOfDay(timeText: string): number {
  return getMinuteOfDay(Date.parse(`1970-01-01T${timeText}Z`));
}

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return toUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToDate(date: LocalDate, monthCount: number): LocalDate {
  return lightFormat(addMonths(parseISO(date), monthCount), LOCAL_DATE_FORMAT);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(dateOrWallClockMs: LocalDate | number): number {
  return new Date(dateOrWallClockMs).getUTCDay() || DAYS_PER_WEEK;
}

/** Returns Monday to Sunday of the week that holds `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const firstDate = addDaysToDate(date, 1 - getIsoWeekday(date));
  return { firstDate, lastDate: addDaysToDate(firstDate, DAYS_PER_WEEK - 1) };
}

/** Returns YYYY-MM of a date, or of an instant in UTC. */
export function getMonthKey(dateOrInstant: string): string {
  return dateOrInstant.slice(0, 'YYYY-MM'.length);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return `${getMonthKey(date)}-01`;
}

export function getDayOfMonth(date: LocalDate): number {
  return new Date(date).getUTCDate();
}

export function getMonthRange(date: LocalDate): DateRange {
  const firstDate = getMonthStart(date);
  return { firstDate, lastDate: addDaysToDate(addMonthsToDate(firstDate, 1), -1) };
}

/** Returns the whole weeks that cover the month of `date`. */
export function getMonthGridRange(date: LocalDate): DateRange {
  const { firstDate, lastDate } = getMonthRange(date);
  return { firstDate: getWeekRange(firstDate).firstDate, lastDate: getWeekRange(lastDate).lastDate };
}

/** Returns the next and the previous week of a week range, or the next and the previous month grid of a month grid. */
export function listAdjacentRanges({ firstDate, lastDate }: DateRange): DateRange[] {
  const getRange = countDaysBetween(firstDate, lastDate) < DAYS_PER_WEEK ? getWeekRange : getMonthGridRange;
  return [getRange(addDaysToDate(lastDate, 1)), getRange(addDaysToDate(firstDate, -1))];
}

export function isDateInRange(date: LocalDate, { firstDate, lastDate }: DateRange): boolean {
  return date >= firstDate && date <= lastDate;
}

export function listDates({ firstDate, lastDate }: DateRange): LocalDate[] {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDaysToDate(firstDate, dayIndex));
}
