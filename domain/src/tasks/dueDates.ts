import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../time/durations';
import { addDaysToDate, getWeekRange, type LocalDate } from '../time/localDates';
import { toLocalDateTime, type LocalDateTime } from '../time/timeZones';

export const DEFAULT_DUE_MINUTE_OF_DAY = 17 * MINUTES_PER_HOUR;

/** On a Monday it returns the Monday a week later. */
export function getNextMonday(today: LocalDate): LocalDate {
  return addDaysToDate(getWeekRange(today).lastDate, 1);
}

/** The value that editing a due date starts from: `dueAt`, or `today` at the default time if it is null. */
export function getInitialDueDateTime(dueAt: string | null, today: LocalDate, timeZone: string): LocalDateTime {
  return dueAt === null ? { date: today, minuteOfDay: DEFAULT_DUE_MINUTE_OF_DAY } : toLocalDateTime(dueAt, timeZone);
}

/** `date` at the default time, or at 23:59 if that has passed today, so that the task is not overdue at once. */
export function getDefaultDueDateTime(date: LocalDate, localNow: LocalDateTime): LocalDateTime {
  const hasDefaultPassed = date === localNow.date && localNow.minuteOfDay >= DEFAULT_DUE_MINUTE_OF_DAY;
  return { date, minuteOfDay: hasDefaultPassed ? MINUTES_PER_DAY - 1 : DEFAULT_DUE_MINUTE_OF_DAY };
}
