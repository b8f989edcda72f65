import { memoizeByReference } from '../../common/memoizeByReference';
import type { CalendarEvent } from '../../events/eventSchemas';
import { DAYS_PER_WEEK } from '../../time/durations';
import { addDaysToDate, getIsoWeekday, listDates, type DateRange, type LocalDate } from '../../time/localDates';
import { toLocalDate } from '../../time/timeZones';
import type { WorkingHours } from '../../users/workingHours';
import { parseInterval, shrinkToGrid, subtractIntervals, sumIntervalMinutes, type Interval } from './intervals';
import { listWorkingIntervals } from './workingIntervals';

/** An occurrence from the account's calendar or from a device calendar. */
export interface PlanningEvent extends Pick<CalendarEvent, 'title' | 'start' | 'end' | 'allDay'> {
  taskId?: string | null;
}

export interface PlanningCalendar {
  now: string;
  timeZone: string;
  workingHours: WorkingHours;
  excludedDates: readonly LocalDate[];
  /** Every occurrence in the planning range, without inactive time blocks. */
  events: readonly PlanningEvent[];
}

/** The minute counts cover the working hours that are still ahead. */
export interface DayAvailability {
  date: LocalDate;
  isExcluded: boolean;
  workingMinutes: number;
  /** Includes the remainders beside an event that are shorter than one grid step. */
  eventMinutes: number;
  blockedMinutes: number;
  /** On the grid, in ascending order. Empty when `isExcluded` is true. */
  freeIntervals: Interval[];
  allDayTitles: string[];
}

/** A changed calendar keeps most of its events. */
const getEventInterval = memoizeByReference((event: PlanningEvent) => parseInterval(event));

export function getPlanningRange(today: LocalDate): DateRange {
  return { firstDate: today, lastDate: addDaysToDate(today, DAYS_PER_WEEK - 1) };
}

function listUpcomingWorkingIntervals(date: LocalDate, { now, timeZone, workingHours }: PlanningCalendar): Interval[] {
  if (!workingHours.weekdays.includes(getIsoWeekday(date))) {
    return [];
  }
  const elapsedInterval = { startMs: -Infinity, endMs: Date.parse(now) };
  return shrinkToGrid(subtractIntervals(listWorkingIntervals(date, workingHours, timeZone), [elapsedInterval]));
}

function buildDayAvailabilities(calendar: PlanningCalendar): DayAvailability[] {
  const allDayEvents = calendar.events.filter((event) => event.allDay);
  const timedEvents = calendar.events.filter((event) => !event.allDay);
  const eventIntervals = timedEvents.filter((event) => !event.taskId).map(getEventInterval);
  const blockIntervals = timedEvents.filter((event) => event.taskId).map(getEventInterval);

  return listDates(getPlanningRange(toLocalDate(calendar.now, calendar.timeZone))).map((date) => {
    const workingIntervals = listUpcomingWorkingIntervals(date, calendar);
    const taskIntervals = shrinkToGrid(subtractIntervals(workingIntervals, eventIntervals));
    const freeIntervals = shrinkToGrid(subtractIntervals(taskIntervals, blockIntervals));
    const isExcluded = calendar.excludedDates.includes(date);
    return {
      date,
      isExcluded,
      workingMinutes: sumIntervalMinutes(workingIntervals),
      eventMinutes: sumIntervalMinutes(workingIntervals) - sumIntervalMinutes(taskIntervals),
      blockedMinutes: sumIntervalMinutes(taskIntervals) - sumIntervalMinutes(freeIntervals),
      freeIntervals: isExcluded ? [] : freeIntervals,
      allDayTitles: allDayEvents.filter(({ start, end }) => start <= date && date <= end).map(({ title }) => title),
    };
  });
}

/** Returns each day of the planning range. All-day events take no time. The result is shared and must not be mutated. */
export const listDayAvailabilities = memoizeByReference(buildDayAvailabilities);
