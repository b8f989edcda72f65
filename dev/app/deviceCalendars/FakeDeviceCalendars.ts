import type {
  CalendarPermission,
  DeviceCalendar,
  DeviceCalendarService,
  SystemEvent,
} from '@weeklane/app/src/services/deviceCalendars/DeviceCalendarService';
import type { InstantRange } from '@weeklane/domain';

/** An in-memory calendar store. A test may change every field. */
export class FakeDeviceCalendars implements DeviceCalendarService {
  permission: CalendarPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  promptResult: CalendarPermission = 'granted';
  calendars: DeviceCalendar[] = [];
  events: SystemEvent[] = [];
  allDayTimeZone = 'UTC';
  /** While true, the list functions reject. */
  isFailing = false;

  getPermission(): Promise<CalendarPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<CalendarPermission> {
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return this.getPermission();
  }

  listCalendars(): Promise<DeviceCalendar[]> {
    return this.resolveIfReadable([...this.calendars]);
  }

  listEvents(calendarIds: string[], range: InstantRange): Promise<SystemEvent[]> {
    return this.resolveIfReadable(
      this.events.filter(
        ({ calendarId, start, end }) => calendarIds.includes(calendarId) && start <= range.end && end >= range.start,
      ),
    );
  }

  getAllDayTimeZone(): string {
    return this.allDayTimeZone;
  }

  private resolveIfReadable<Result>(result: Result): Promise<Result> {
    if (this.permission !== 'granted' || this.isFailing) {
      return Promise.reject(new Error(`Cannot read with permission=${this.permission}, isFailing=${this.isFailing}`));
    }
    return Promise.resolve(result);
  }
}
