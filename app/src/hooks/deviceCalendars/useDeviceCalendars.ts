import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ToastContext';
import type { CalendarPermission, DeviceCalendar } from '../../services/deviceCalendars/DeviceCalendarService';
import { readDeviceCalendars } from '../../services/deviceCalendars/readDeviceCalendars';
import { refreshDeviceCalendars, useDeviceCalendarQuery } from './useDeviceCalendarQuery';

export type DeviceCalendarStatus = CalendarPermission | 'loading' | 'error';

interface DeviceCalendarState {
  status: DeviceCalendarStatus;
  calendars: DeviceCalendar[];
  requestPermission: () => void;
}

/** While `isEnabled` is false nothing is read, and `status` stays `loading`. */
export function useDeviceCalendars({ isEnabled = true } = {}): DeviceCalendarState {
  const { deviceCalendars } = useServices();
  const showToast = useShowToast();
  const readCalendars = useCallback(() => readDeviceCalendars(deviceCalendars), [deviceCalendars]);
  const { status, result } = useDeviceCalendarQuery(readCalendars, isEnabled);

  function requestPermission(): void {
    deviceCalendars
      .requestPermission()
      .then(refreshDeviceCalendars, () =>
        showToast({ message: 'This phone couldn’t ask for calendar access. Try again.' }),
      );
  }

  return {
    status: status === 'error' ? status : (result?.permission ?? 'loading'),
    calendars: result?.calendars ?? [],
    requestPermission,
  };
}
