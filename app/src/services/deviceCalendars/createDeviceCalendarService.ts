import {
  EntityTypes,
  EventStatus,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  type PermissionResponse,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { DeviceSettings } from '../device/DeviceSettings';
import type { CalendarPermission, DeviceCalendar, DeviceCalendarService, SystemEvent } from './DeviceCalendarService';

function toCalendarPermission({ granted, canAskAgain }: PermissionResponse): CalendarPermission {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

/** The native modules return null for missing text, also where expo-calendar declares `string`. */
function trimToNull(text: string | null | undefined): string | null {
  const trimmedText = text?.trim() ?? '';
  return trimmedText === '' ? null : trimmedText;
}

function toDeviceCalendar(calendar: Pick<ExpoCalendar, 'id'> & Partial<ExpoCalendar>): DeviceCalendar {
  return {
    id: calendar.id,
    name: trimToNull(calendar.title) ?? 'Untitled calendar',
    accountName: trimToNull(calendar.source?.name) ?? 'On this phone',
    hexColor: calendar.color ?? null,
  };
}

function toSystemEvent(event: ExpoCalendarEvent): SystemEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    title: trimToNull(event.title),
    start: new Date(event.startDate).toISOString(),
    end: new Date(event.endDate).toISOString(),
    allDay: event.allDay,
    location: trimToNull(event.location),
    notes: trimToNull(event.notes),
  };
}

export function createDeviceCalendarService(readDeviceSettings: () => DeviceSettings): DeviceCalendarService {
  return {
    getPermission: async () => toCalendarPermission(await getCalendarPermissions()),
    requestPermission: async () => toCalendarPermission(await requestCalendarPermissions()),

    async listCalendars() {
      // Without an entity type, iOS also requires the Reminders permission.
      const calendars = await getCalendars(EntityTypes.EVENT);
      // Android returns no events of a calendar with isVisible=false. On iOS the property is undefined.
      return calendars.filter((calendar) => calendar.isVisible !== false).map(toDeviceCalendar);
    },

    async listEvents(calendarIds, { start, end }) {
      const events = await listEvents(calendarIds, new Date(start), new Date(end));
      return events.filter((event) => event.status !== EventStatus.CANCELED).map(toSystemEvent);
    },

    // Android reports UTC midnight to an exclusive UTC midnight. iOS reports 00:00:00 to 23:59:59 in the device's zone.
    getAllDayTimeZone: () => (Platform.OS === 'android' ? 'UTC' : readDeviceSettings().timeZone),
  };
}
