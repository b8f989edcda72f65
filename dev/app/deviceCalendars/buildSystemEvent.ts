import type { SystemEvent } from '@weeklane/app/src/services/deviceCalendars/DeviceCalendarService';

type RequiredFields = Pick<SystemEvent, 'calendarId' | 'start' | 'end'>;

export function buildSystemEvent(fields: RequiredFields & Partial<SystemEvent>): SystemEvent {
  return { id: crypto.randomUUID(), title: 'Sprint review', allDay: false, location: null, notes: null, ...fields };
}
