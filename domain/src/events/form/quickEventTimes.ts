import { addMinutesToInstant, MINUTES_PER_DAY } from '../../time/durations';
import type { LocalDate } from '../../time/localDates';
import { toInstant, toLocalDateTime, type LocalDateTime } from '../../time/timeZones';
import type { EventTimes } from '../eventTimes';

/** A number of minutes, or the whole day. */
export type QuickEventDuration = number | 'allDay';

const HALF_HOUR_MINUTES = 30;
const LAST_HALF_HOUR_MINUTE = MINUTES_PER_DAY - HALF_HOUR_MINUTES;

/** Returns the next half hour after `now`, on `date`. From 23:30 it returns 23:30, so that the date is kept. */
export function getDefaultEventStart(date: LocalDate, now: string, timeZone: string): LocalDateTime {
  const { minuteOfDay } = toLocalDateTime(now, timeZone);
  const nextHalfHourMinute = minuteOfDay - (minuteOfDay % HALF_HOUR_MINUTES) + HALF_HOUR_MINUTES;
  return { date, minuteOfDay: Math.min(nextHalfHourMinute, LAST_HALF_HOUR_MINUTE) };
}

export function buildQuickEventTimes(start: LocalDateTime, duration: QuickEventDuration, timeZone: string): EventTimes {
  if (duration === 'allDay') {
    return { start: start.date, end: start.date, allDay: true };
  }
  const startInstant = toInstant(start, timeZone);
  return { start: startInstant, end: addMinutesToInstant(startInstant, duration), allDay: false };
}
