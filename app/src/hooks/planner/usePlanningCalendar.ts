import {
  getPlanningRange,
  listPlanningOccurrences,
  listStoredBlocks,
  type CalendarEvent,
  type PlanningCalendar,
} from '@weeklane/domain';
import { useMemo } from 'react';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useCurrentUser } from '../data/useCurrentUser';
import { useData } from '../data/useData';
import { useSyncStatus } from '../data/useSyncStatus';
import { useDeviceEvents } from '../deviceCalendars/useDeviceEvents';
import { useExcludedDates } from './useExcludedDates';

interface PlanningCalendarState {
  /** Keeps its identity until the minute or one of its inputs changes. */
  calendar: PlanningCalendar;
  storedEvents: readonly CalendarEvent[];
  /** False while `calendar` may lack events. */
  isLoaded: boolean;
  isDeviceCalendarUnavailable: boolean;
}

export function usePlanningCalendar(): PlanningCalendarState {
  const { today, timeZone } = useAccountTime();
  const now = useNow();
  const { workingHours } = useCurrentUser();
  const { excludedDates } = useExcludedDates();
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  const { events: deviceEvents, isLoaded, isUnavailable } = useDeviceEvents(getPlanningRange(today));

  const storedEvents = useData(listStoredBlocks);
  const activeOccurrences = useData((data) => listPlanningOccurrences(data, now, timeZone));
  const calendar = useMemo(
    () => ({ now, timeZone, workingHours, excludedDates, events: [...activeOccurrences, ...deviceEvents] }),
    [now, timeZone, workingHours, excludedDates, activeOccurrences, deviceEvents],
  );

  return { calendar, storedEvents, isLoaded: hasCompleteCopy && isLoaded, isDeviceCalendarUnavailable: isUnavailable };
}
