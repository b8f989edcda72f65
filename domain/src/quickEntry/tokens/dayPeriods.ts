import { MINUTES_PER_HOUR } from '../../time/durations';
import type { LocalDate } from '../../time/localDates';
import { getEndIndex, type TextSpan, type Token } from '../textSpans';
import type { DateToken } from './findDateToken';

const DAY_PERIOD_HOURS: Record<string, number> = { morning: 9, afternoon: 14, evening: 18, night: 20, tonight: 20 };

/** Excludes a period that describes the next word, as in "morning run" or "evening’s show". */
const DAY_PERIOD_PATTERN = /\b(morning|afternoon|evening|night)\b(?!['’]|\s+(?!(at|in|with|for|to)\b)[a-z])/gi;

export function listDayPeriodSpans(text: string): TextSpan[] {
  return [...text.matchAll(DAY_PERIOD_PATTERN)].map((match) => ({ index: match.index, text: match[0] }));
}

/** Finds the word "this" of "this afternoon", which stands for `today`. */
export function findImpliedTodayToken(text: string, today: LocalDate): DateToken | undefined {
  const spans = listDayPeriodSpans(text).flatMap((periodSpan) => {
    const match = /\bthis(?= $)/i.exec(text.slice(0, periodSpan.index));
    return match ? { index: match.index, text: match[0] } : [];
  });
  return spans.length === 1 ? { value: today, spans, isBareWeekday: false } : undefined;
}

/**
 * A period counts only as a part of the date: "tonight" or "Friday evening", not "Film night".
 * The value is the period's default minute of the day.
 */
export function findDayPeriodToken(text: string, date: DateToken | undefined): Token<number> | undefined {
  const dateSpan = date?.spans.at(-1);
  if (!dateSpan) {
    return undefined;
  }
  const spans = listDayPeriodSpans(text).filter(({ index }) => index === getEndIndex(dateSpan) + 1);
  const lastWord = (spans[0] ?? dateSpan).text.replace(/.*\s/, '');
  const hour = DAY_PERIOD_HOURS[lastWord.toLowerCase()];
  return hour === undefined ? undefined : { value: hour * MINUTES_PER_HOUR, spans };
}
