import { SAMPLE_CALENDARS } from '@weeklane/dev/app/deviceCalendars/sampleCalendars';
import type { FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import type { TestUser } from '@weeklane/dev/testing/TestUser';
import { createDevice } from './renderApp';

/** The device has the calendar permission and SAMPLE_CALENDARS without events. Only the calendar `work` is selected. */
export function createDeviceWithWorkCalendar(user: TestUser): FakeServices {
  const device = createDevice(user);
  device.deviceCalendars.permission = 'granted';
  device.deviceCalendars.calendars = SAMPLE_CALENDARS;
  device.storage.values.set(`user:${user.id}:preference:selectedDeviceCalendarIds`, '["work"]');
  return device;
}
