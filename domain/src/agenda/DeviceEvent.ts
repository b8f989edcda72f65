import type { CalendarEvent } from '../events/eventSchemas';

/** One occurrence from a calendar of the device. It is read-only, and is never stored or synced. */
export interface DeviceEvent extends Pick<CalendarEvent, 'title' | 'start' | 'end' | 'allDay' | 'notes' | 'color'> {
  /** Unique among all occurrences. */
  key: string;
  calendarName: string;
  location: string | null;
}
