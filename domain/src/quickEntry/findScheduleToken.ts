import { addMinutesToInstant, MINUTES_PER_HOUR } from '../time/durations';
import { toLocalDate, toLocalDateTime, type LocalDateTime } from '../time/timeZones';
import type { EntryContext } from './EntryContext';
import { findDateToken } from './findDateToken';
import { getEndIndex, maskSpans, TOKEN_MASK, type TextSpan, type Token } from './textSpans';
import { findClockTimeToken, findTimeOffsetToken } from './timeTokens';

/** Has only the parts that the text states. */
export interface EntrySchedule extends Partial<LocalDateTime> {
  durationMinutes?: number;
}

const DAY_PERIOD_HOURS: Record<string, number> = { morning: 9, afternoon: 14, evening: 18, night: 20, tonight: 20 };
const DAY_PERIOD_PATTERN = /\b(morning|afternoon|evening|night)\b(?!\s+(?!at|in|with|for|to)[a-z])/gi;

/** A period of the day counts only as a part of the date: "tonight" or "Friday evening", not "Film night". */
function findDayPeriodToken(text: string, dateSpan: TextSpan): Token<number> | undefined {
  const match = [...text.matchAll(DAY_PERIOD_PATTERN)].find(({ index }) => index === getEndIndex(dateSpan) + 1);
  const spans = match ? [{ index: match.index, text: match[0] }] : [];
  const periodName = match?.[0] ?? dateSpan.text.split(' ').at(-1) ?? '';
  const hour = DAY_PERIOD_HOURS[periodName.toLowerCase()];
  return hour === undefined ? undefined : { value: hour * MINUTES_PER_HOUR, spans };
}

/** Finds a date, a time or both, as wall-clock values in `timeZone`. They need not be adjacent. */
export function findScheduleToken(
  text: string,
  { now, timeZone, isDayBeforeMonth }: EntryContext,
): Token<EntrySchedule> | undefined {
  const timeSpans = findClockTimeToken(text)?.spans ?? [];
  const dateText = maskSpans(text, timeSpans).replace(DAY_PERIOD_PATTERN, (name) => TOKEN_MASK.repeat(name.length));
  const date = findDateToken(dateText, toLocalDate(now, timeZone), isDayBeforeMonth);
  if (!date && timeSpans.length === 0) {
    const offset = findTimeOffsetToken(text);
    return offset && { ...offset, value: toLocalDateTime(addMinutesToInstant(now, offset.value), timeZone) };
  }

  const dayPeriod = date?.spans[0] && findDayPeriodToken(text, date.spans[0]);
  const time = findClockTimeToken(text, dayPeriod?.value);
  return {
    value: { date: date?.value, minuteOfDay: dayPeriod?.value, ...time?.value },
    spans: [date, dayPeriod, time].flatMap((token) => token?.spans ?? []),
  };
}
