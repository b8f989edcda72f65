import { parseISO } from 'date-fns/parseISO';
import { localDateSchema } from '../common/fieldSchemas';
import { getNextMonday } from '../tasks/dueDates';
import { DAYS_PER_WEEK } from '../time/durations';
import { addDaysToDate, type LocalDate } from '../time/localDates';
import { listChronoMatches, type ChronoMatch } from './chronoMatches';
import { getEndIndex, type Token } from './textSpans';

const RELATIVE_DAY_PATTERN = /^(today|tonight|tomorrow|tmrw?|day after tomorrow)$/i;
const OFFSET_PATTERN = /^(in .+ (day|week|month|year)s?|next (week|month)|(this|next) weekend|end of .*month)$/i;
const WEEKDAY_PATTERN = /^((this|next) )?(mon|tue|wed|thu|fri|sat|sun)[a-z]*( (this|next) week)?$/i;
const ACRONYM_PATTERN = /^(SAT|SUN)$/;
const MONTH_NAME_PATTERN = /jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec/i;
const NUMERIC_DATE_PATTERN = /^(\d{4}-\d\d-\d\d|\d\d?\/\d\d?\/(\d\d){1,2})$/;
const FRACTION_PATTERN = /^\d\d?\/\d\d?$/;
const RANGE_END_PATTERN = /^\s+([-–—]|to|until|and|or)\s+((mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?\b|\d)/i;

function isDate({ result, phrase, preposition, span, isAtClauseEnd }: ChronoMatch): boolean {
  const hasDatePreposition = /on|by|due/.test(preposition);
  if (RELATIVE_DAY_PATTERN.test(phrase) || NUMERIC_DATE_PATTERN.test(phrase)) {
    return true;
  }
  if (FRACTION_PATTERN.test(phrase)) {
    return hasDatePreposition && isAtClauseEnd;
  }
  if (WEEKDAY_PATTERN.test(phrase) || OFFSET_PATTERN.test(phrase)) {
    const isLeadingClause = span.index === 0 && span.text.includes(' ');
    return (isAtClauseEnd || isLeadingClause) && !ACRONYM_PATTERN.test(phrase) && !/\bthe (sun|sat)/i.test(span.text);
  }
  return MONTH_NAME_PATTERN.test(phrase) && result.start.isCertain('day') && (isAtClauseEnd || span.index === 0);
}

/** An entry has one date, so a range of dates stays in the title. */
function isRangeStart(text: string, { result, preposition, span }: ChronoMatch): boolean {
  return Boolean(result.end) || preposition === 'from' || RANGE_END_PATTERN.test(text.slice(getEndIndex(span)));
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
export function findDateToken(text: string, today: LocalDate, isDayBeforeMonth: boolean): Token<LocalDate> | undefined {
  // chrono counts days in the process's time zone, where noon is never near a daylight saving transition.
  const referenceDate = parseISO(`${today}T12:00`);
  const match = listChronoMatches(text, referenceDate, isDayBeforeMonth)
    .filter((candidate) => isDate(candidate) && !isRangeStart(text, candidate))
    .at(-1);
  const date = match && resolveDate(match, today);
  return match && date ? { value: date, spans: [match.span] } : undefined;
}
