import { planWeek, type Task, type WeekPlan } from '@weeklane/domain';
import { useMemo } from 'react';
import { usePlanningCalendar } from './usePlanningCalendar';

interface WeekPlanState {
  /** Null until the account's data and the device calendars have loaded. */
  plan: WeekPlan | null;
  isDeviceCalendarUnavailable: boolean;
}

/** Plans again only when the identity of `tasks`, the calendar or the minute changes. */
export function useWeekPlan(tasks: readonly Task[]): WeekPlanState {
  const { calendar, storedEvents, isLoaded, isDeviceCalendarUnavailable } = usePlanningCalendar();
  const plan = useMemo(
    () => (isLoaded ? planWeek(tasks, storedEvents, calendar) : null),
    [isLoaded, tasks, storedEvents, calendar],
  );
  return { plan, isDeviceCalendarUnavailable };
}
