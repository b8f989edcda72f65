import type { CalendarPermission } from '@weeklane/app/src/services/deviceCalendars/DeviceCalendarService';
import { toLocalDate } from '@weeklane/domain';
import { FakeDeviceCalendars } from './FakeDeviceCalendars';
import { listSampleEvents, SAMPLE_CALENDARS } from './sampleCalendars';

const PERMISSION_STORAGE_KEY = 'dev:calendarPermission';
/** Set this sessionStorage key to `empty` or `error` to preview that state. */
const SCENARIO_STORAGE_KEY = 'calendarScenario';

/** Sample calendars, with `confirm` as the system prompt. A grant survives a reload, and a denial does not. */
export class BrowserDeviceCalendars extends FakeDeviceCalendars {
  constructor(timeZone: string) {
    super();
    const scenario = sessionStorage.getItem(SCENARIO_STORAGE_KEY);
    this.permission = localStorage.getItem(PERMISSION_STORAGE_KEY) === 'granted' ? 'granted' : 'undetermined';
    this.isFailing = scenario === 'error';
    this.calendars = scenario === 'empty' ? [] : SAMPLE_CALENDARS;
    this.events = listSampleEvents(toLocalDate(new Date().toISOString(), timeZone), timeZone);
  }

  override requestPermission(): Promise<CalendarPermission> {
    this.promptResult = confirm('Allow Weeklane to read the sample calendars?') ? 'granted' : 'denied';
    localStorage.setItem(PERMISSION_STORAGE_KEY, this.promptResult);
    return super.requestPermission();
  }
}
