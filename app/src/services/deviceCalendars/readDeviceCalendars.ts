import {
  addDaysToDate,
  getEventDateRange,
  toInstantRange,
  type DateRange,
  type DeviceEvent,
  type EventTimes,
} from '@weeklane/domain';
import type { CalendarPermission, DeviceCalendar, DeviceCalendarService, SystemEvent } from './DeviceCalendarService';
import { findNearestColor } from './findNearestColor';

interface DeviceCalendarList {
  permission: CalendarPermission;
  calendars: DeviceCalendar[];
}

interface DeviceEventQuery {
  calendarIds: readonly string[];
  dateRange: DateRange;
  timeZone: string;
}

interface DeviceEventList {
  permission: CalendarPermission;
  events: DeviceEvent[];
}

/** The account's zone and the zone of all-day events can be 26 hours apart. */
const QUERY_MARGIN_DAYS = 2;

function toEventTimes({ start, end, allDay }: SystemEvent, allDayTimeZone: string): EventTimes {
  if (!allDay) {
    return { start, end: end < start ? start : end, allDay };
  }
  const { firstDate, lastDate } = getEventDateRange({ start, end, allDay: false }, allDayTimeZone);
  return { start: firstDate, end: lastDate, allDay };
}

function toDeviceEvent(event: SystemEvent, calendar: DeviceCalendar, allDayTimeZone: string): DeviceEvent {
  return {
    ...toEventTimes(event, allDayTimeZone),
    key: `device:${calendar.id}:${event.id}:${event.start}`,
    title: event.title ?? 'Untitled event',
    location: event.location,
    notes: event.notes,
    calendarName: calendar.name,
    color: findNearestColor(calendar.hexColor),
  };
}

/** Never shows the permission prompt. `calendars` is empty unless the permission is granted. */
export async function readDeviceCalendars(service: DeviceCalendarService): Promise<DeviceCalendarList> {
  const permission = await service.getPermission();
  return { permission, calendars: permission === 'granted' ? await service.listCalendars() : [] };
}

/** Returns the occurrences that show on a day of `dateRange`. Ignores the id of a calendar that no longer exists. */
export async function readDeviceEvents(
  service: DeviceCalendarService,
  { calendarIds, dateRange, timeZone }: DeviceEventQuery,
): Promise<DeviceEventList> {
  const { permission, calendars } = await readDeviceCalendars(service);
  const selectedCalendars = calendars.filter(({ id }) => calendarIds.includes(id));
  if (selectedCalendars.length === 0) {
    return { permission, events: [] };
  }

  const queryRange = {
    firstDate: addDaysToDate(dateRange.firstDate, -QUERY_MARGIN_DAYS),
    lastDate: addDaysToDate(dateRange.lastDate, QUERY_MARGIN_DAYS),
  };
  const existingIds = selectedCalendars.map(({ id }) => id);
  const systemEvents = await service.listEvents(existingIds, toInstantRange(queryRange, timeZone));
  const allDayTimeZone = service.getAllDayTimeZone();

  const events = selectedCalendars
    .flatMap((calendar) =>
      systemEvents
        .filter((event) => event.calendarId === calendar.id)
        .map((event) => toDeviceEvent(event, calendar, allDayTimeZone)),
    )
    .filter((event) => {
      const { firstDate, lastDate } = getEventDateRange(event, timeZone);
      return firstDate <= dateRange.lastDate && lastDate >= dateRange.firstDate;
    });
  return { permission, events };
}
