import type { DateRange, DeviceEvent } from '@weeklane/domain';
import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAccountTime } from '../../context/TimeContext';
import { readDeviceEvents } from '../../services/deviceCalendars/readDeviceCalendars';
import { useDeviceCalendarQuery } from './useDeviceCalendarQuery';
import { useSelectedCalendarIds } from './useSelectedCalendarIds';

interface DeviceEventState {
  /** Has a stable identity between two reads. */
  events: DeviceEvent[];
  /** False until the first read of the current `dateRange` and selection has settled. */
  isLoaded: boolean;
  /** True when calendars are selected, but the permission is missing or the read failed. */
  isUnavailable: boolean;
}

const NO_EVENTS: DeviceEvent[] = [];

/** Returns the occurrences of the selected device calendars. Calls no native module while none is selected. */
export function useDeviceEvents({ firstDate, lastDate }: DateRange): DeviceEventState {
  const { deviceCalendars } = useServices();
  const { timeZone } = useAccountTime();
  const [calendarIds] = useSelectedCalendarIds();
  const readEvents = useCallback(
    () => readDeviceEvents(deviceCalendars, { calendarIds, dateRange: { firstDate, lastDate }, timeZone }),
    [deviceCalendars, calendarIds, firstDate, lastDate, timeZone],
  );
  const { status, result } = useDeviceCalendarQuery(readEvents, calendarIds.length > 0);

  return {
    events: result?.events ?? NO_EVENTS,
    isLoaded: status !== 'loading',
    isUnavailable: status === 'error' || (result !== null && result.permission !== 'granted'),
  };
}
