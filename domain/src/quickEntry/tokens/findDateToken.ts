import { parseISO } from 'date-fns/parseISO';
import { localDateSchema } from '../../common/fieldSchemas';
import { getNextMonday } from '../../tasks/dueDates';
import { DAYS_PER_WEEK } from '../../time/durations';
import { addDaysToDate, type LocalDate } from '../../time/localDates';
import { getEndIndex, type TextSpan, type Token } from '../textSpans';
import { DAY_NAMES, listChronoMatches, type ChronoMatch } from './chronoMatches';

export interface DateToken extends Token<LocalDate> {
  /** True for a weekday name without "this" or "next". */
  isBareWeekday: boolean;
}

const RELATIVE_DAY_PATTERN = /^(today|tonight|tomorrow|tmrw?|(the )?day after tomorrow)$/i;
const OFFSET_PATTERN = /^(in .+ (day|week|month|year)s?|next (week|month)|(this|next) weekend|(the )?end of .*month)$/i;
const WEEKDAY_PATTERN = /^((this|next) )?(mon|tue|wed|thu|fri|sat|sun)[a-z]*( (this|next) week)?$/i;
const ACRONYM_PATTERN = /^(SAT|SUN)$/;
const MONTH_NAME_PATTERN = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/i;
const NUMERIC_DATE_PATTERN = /^(\d{4}-\d\d-\d\d|\d\d?\/\d\d?\/(\d\d){1,2})$/;
const FRACTION_PATTERN = /^\d\d?\/\d\d?$/;

const RANGE_SEPARATOR = '\\s+([-–—]|to|until|and|or)\\s+';
const RANGE_START_PATTERN = new RegExp(`\\b(${DAY_NAMES})${RANGE_SEPARATOR}$`, 'i');
const RANGE_END_PATTERN = new RegExp(`^${RANGE_SEPARATOR}((${DAY_NAMES})\\b|\\d)`, 'i');

/** chrono also reports "May", "now" and "24/7", so only the forms that people type as a date are accepted. */
function isDate({ result, phrase, preposition, span, isAtClauseEnd }: ChronoMatch): boolean {
  if (RELATIVE_DAY_PATTERN.test(phrase) || NUMERIC_DATE_PATTERN.test(phrase)) {
    return true;
  }
  if (FRACTION_PATTERN.test(phrase)) {
    return /on|by|due/.test(preposition) && isAtClauseEnd;
  }
  if (WEEKDAY_PATTERN.test(phrase) || OFFSET_PATTERN.test(phrase)) {
    const isLeadingClause = span.index === 0 && span.text.includes(' ');
    return (isAtClauseEnd || isLeadingClause) && !ACRONYM_PATTERN.test(phrase);
  }
  const hasDayAndMonth = MONTH_NAME_PATTERN.test(phrase) && /\d/.test(phrase) && result.start.isCertain('day');
  return hasDayAndMonth && (isAtClauseEnd || span.index === 0);
}

/** An entry has one date, so a range or a choice of dates stays in the title. */
function isPartOfRange(text: string, { result, preposition, span }: ChronoMatch): boolean {
  return (
    Boolean(result.end) ||
    preposition === 'from' ||
    RANGE_START_PATTERN.test(text.slice(0, span.index)) ||
    RANGE_END_PATTERN.test(text.slice(getEndIndex(span)))
  );
}

/** True for "Wed" in "Wed 3 March". */
function isWeekdayBefore(text: string, { phrase, span }: ChronoMatch, dateSpan: TextSpan): boolean {
  const isAdjacent = /^,?\s+$/.test(text.slice(getEndIndex(span), dateSpan.index));
  return isAdjacent && WEEKDAY_PATTERN.test(phrase) && /\d/.test(dateSpan.text);
}

function formatLocalDate(year: number | null, month: number | null, day: number | null): LocalDate {
  return [year, month, day].map((part) => String(part).padStart(2, '0')).join('-');
}

/** A weekday, or a date without a year, is its next occurrence from `today` on. Undefined if no such date exists. */
function resolveDate({ result: { start }, phrase }: ChronoMatch, today: LocalDate): LocalDate | undefined {
  if (phrase.toLowerCase() === 'next week') {
    return getNextMonday(today);
  }
  const isValidDate = (date: LocalDate) => localDateSchema.safeParse(date).success;
  if (start.isCertain('day') && !start.isCertain('year')) {
    const currentYear = Number.parseInt(today, 10);
    return [currentYear, currentYear + 1]
      .map((year) => formatLocalDate(year, start.get('month'), start.get('day')))
      .find((date) => date >= today && isValidDate(date));
  }
  const date = formatLocalDate(start.get('year'), start.get('month'), start.get('day'));
  if (!isValidDate(date)) {
    return undefined;
  }
  return date < today && !start.isCertain('year') ? addDaysToDate(date, DAYS_PER_WEEK) : date;
}

/** Finds the last date in `text`. */
export function findDateToken(text: string, today: LocalDate, isDayBeforeMonth: boolean): DateToken | undefined {
  // chrono counts days in the process's time zone, where noon is never near a daylight saving transition.
  const matches = listChronoMatches(text, parseISO(`${today}T12:00`), isDayBeforeMonth);
  const dateMatch = matches.filter((match) => isDate(match) && !isPartOfRange(text, match)).at(-1);
  const date = dateMatch && resolveDate(dateMatch, today);
  if (!date) {
    return undefined;
  }
  const { phrase, span } = dateMatch;
  const weekdaySpans = matches.filter((match) => isWeekdayBefore(text, match, span)).map((match) => match.span);
  const isBareWeekday = WEEKDAY_PATTERN.test(phrase) && !phrase.includes(' ');
  return { value: date, spans: [...weekdaySpans, span], isBareWeekday };
}
