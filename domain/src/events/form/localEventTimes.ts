import { addMinutesToInstant, countMinutesBetween, MINUTES_PER_HOUR } from '../../time/durations';
import { addDaysToDate, countDaysBetween } from '../../time/localDates';
import { toInstant, toLocalDateTime, type LocalDateTime } from '../../time/timeZones';
import type { EventTimes } from '../eventTimes';

/** Wall-clock values for pickers. While `allDay` is true the minutes are unused, but kept for when it is turned off. */
export interface LocalEventTimes {
  start: LocalDateTime;
  end: LocalDateTime;
  allDay: boolean;
}

const DEFAULT_START_MINUTE = 9 * MINUTES_PER_HOUR;
const DEFAULT_END_MINUTE = 10 * MINUTES_PER_HOUR;

export function toLocalEventTimes({ start, end, allDay }: EventTimes, timeZone: string): LocalEventTimes {
  if (allDay) {
    return {
      start: { date: start, minuteOfDay: DEFAULT_START_MINUTE },
      end: { date: end, minuteOfDay: DEFAULT_END_MINUTE },
      allDay,
    };
  }
  return { start: toLocalDateTime(start, timeZone), end: toLocalDateTime(end, timeZone), allDay };
}

export function toEventTimes({ start, end, allDay }: LocalEventTimes, timeZone: string): EventTimes {
  if (allDay) {
    return { start: start.date, end: end.date, allDay };
  }
  return { start: toInstant(start, timeZone), end: toInstant(end, timeZone), allDay };
}

function addDays({ date, minuteOfDay }: LocalDateTime, dayCount: number): LocalDateTime {
  return { date: addDaysToDate(date, dayCount), minuteOfDay };
}

/** Keeps the duration. A negative duration is not kept, so that moving the start can correct it. */
export function moveEventStart(times: LocalEventTimes, start: LocalDateTime, timeZone: string): LocalEventTimes {
  const previousTimes = toEventTimes(times, timeZone);
  if (previousTimes.end < previousTimes.start) {
    return { ...times, start };
  }
  if (times.allDay) {
    return { ...times, start, end: addDays(times.end, countDaysBetween(times.start.date, start.date)) };
  }
  const durationMinutes = countMinutesBetween(previousTimes.start, previousTimes.end);
  const endInstant = addMinutesToInstant(toInstant(start, timeZone), durationMinutes);
  return { ...times, start, end: toLocalDateTime(endInstant, timeZone) };
}

/** A timed end is exclusive and an all-day end is inclusive, so an end at midnight changes its date. */
export function toggleAllDay({ start, end, allDay }: LocalEventTimes): LocalEventTimes {
  const isEndAtMidnight = end.minuteOfDay === 0;
  if (allDay) {
    return { start, end: isEndAtMidnight ? addDays(end, 1) : end, allDay: false };
  }
  return { start, end: isEndAtMidnight && end.date > start.date ? addDays(end, -1) : end, allDay: true };
}
