import type { InstantRange } from '@weeklane/domain';

/** `undetermined` means that the system prompt can still be shown. */
export type CalendarPermission = 'undetermined' | 'granted' | 'denied';

export interface DeviceCalendar {
  id: string;
  name: string;
  accountName: string;
  /** #RRGGBB */
  hexColor: string | null;
}

/** One occurrence as the operating system reports it. */
export interface SystemEvent {
  /** Shared by all occurrences of a recurring event. */
  id: string;
  calendarId: string;
  title: string | null;
  /** An ISO instant, also when `allDay` is true. */
  start: string;
  /** An ISO instant, also when `allDay` is true. */
  end: string;
  allDay: boolean;
  location: string | null;
  notes: string | null;
}

/** Read-only access to the calendars of the device. The list functions reject unless the permission is granted. */
export interface DeviceCalendarService {
  getPermission(): Promise<CalendarPermission>;
  requestPermission(): Promise<CalendarPermission>;
  listCalendars(): Promise<DeviceCalendar[]>;
  /** `calendarIds` must not be empty: the operating system would then read every calendar. */
  listEvents(calendarIds: string[], range: InstantRange): Promise<SystemEvent[]>;
  /** Returns the zone in which the instants of an all-day event fall on day boundaries. */
  getAllDayTimeZone(): string;
}
