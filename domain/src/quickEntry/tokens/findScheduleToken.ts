import { addMinutesToInstant, DAYS_PER_WEEK, MINUTES_PER_HOUR } from '../../time/durations';
import { addDaysToDate, type LocalDate } from '../../time/localDates';
import { toLocalDateTime, type LocalDateTime } from '../../time/timeZones';
import type { EntryContext } from '../EntryContext';
import { maskSpans, type TextSpan, type Token } from '../textSpans';
import { findDayPeriodToken, findImpliedTodayToken, listDayPeriodSpans } from './dayPeriods';
import { findDateToken, type DateToken } from './findDateToken';
import { findClockTimeToken, findTimeOffsetToken } from './timeTokens';

/** Has only the parts that the text states. */
export interface EntrySchedule extends Partial<LocalDateTime> {
  durationMinutes?: number;
}

const NIGHT_END_MINUTE = 5 * MINUTES_PER_HOUR;

/** "Friday at midnight" and "tonight at 1am" are on the next day. Today's weekday at a past time is a week later. */
function adjustDate(date: DateToken, minuteOfDay: number, spans: TextSpan[], localNow: LocalDateTime): LocalDate {
  if (minuteOfDay < NIGHT_END_MINUTE && spans.some((span) => /night$/i.test(span.text))) {
    return addDaysToDate(date.value, 1);
  }
  const hasPassed = date.value === localNow.date && minuteOfDay < localNow.minuteOfDay;
  return date.isBareWeekday && hasPassed ? addDaysToDate(date.value, DAYS_PER_WEEK) : date.value;
}

/**
 * Finds a date, a time or both, as wall-clock values in `timeZone`. They need not be adjacent.
 * `defaultMinuteOfDay` decides whether today's weekday has passed when `text` states no time.
 */
export function findScheduleToken(
  text: string,
  { now, timeZone, isDayBeforeMonth }: EntryContext,
  defaultMinuteOfDay?: number,
): Token<EntrySchedule> | undefined {
  const localNow = toLocalDateTime(now, timeZone);
  // The time is masked so that its digits cannot become a day of the month, as in "Call May 3 pm".
  const timeSpans = findClockTimeToken(text)?.spans ?? [];
  const dateText = maskSpans(text, [...timeSpans, ...listDayPeriodSpans(text)]);
  const date = findDateToken(dateText, localNow.date, isDayBeforeMonth) ?? findImpliedTodayToken(text, localNow.date);
  if (!date && timeSpans.length === 0) {
    const offset = findTimeOffsetToken(text);
    return offset && { ...offset, value: toLocalDateTime(addMinutesToInstant(now, offset.value), timeZone) };
  }

  const dayPeriod = findDayPeriodToken(text, date);
  const time = findClockTimeToken(text, dayPeriod?.value);
  const spans = [date, dayPeriod, time].flatMap((token) => token?.spans ?? []);
  const schedule: EntrySchedule = { date: date?.value, minuteOfDay: dayPeriod?.value, ...time?.value };
  const minuteOfDay = schedule.minuteOfDay ?? defaultMinuteOfDay;
  if (date && minuteOfDay !== undefined) {
    schedule.date = adjustDate(date, minuteOfDay, spans, localNow);
  }
  return { value: schedule, spans };
}
