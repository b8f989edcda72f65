import type { AppServices } from '@weeklane/app/src/services/AppServices';
import type { DeviceSettings } from '@weeklane/app/src/services/device/DeviceSettings';
import { createFakeBillingServices, type FakeBillingServices } from '../billing/createFakeBillingServices';
import { FakeDeviceCalendars } from '../deviceCalendars/FakeDeviceCalendars';
import { FakeFileService } from '../files/FakeFileService';
import {
  createFakeNotificationServices,
  type FakeNotificationServices,
} from '../notifications/createFakeNotificationServices';
import { createFakeSharingServices, type FakeSharingServices } from '../sharing/createFakeSharingServices';
import { createFakeTokenStorage } from './createFakeTokenStorage';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { MemoryStorage } from './MemoryStorage';

export type FakeServices = FakeNotificationServices &
  FakeSharingServices &
  FakeBillingServices &
  AppServices & {
    storage: MemoryStorage;
    files: FakeFileService;
    connectivity: FakeConnectivity;
    deviceCalendars: FakeDeviceCalendars;
    /** What `readDeviceSettings` returns. A test may change it. */
    deviceSettings: DeviceSettings;
  };

/** Every service of the app as an in-memory fake that a test can control and inspect. */
export function createFakeServices(apiUrl: string, timeZone: string): FakeServices {
  const storage = new MemoryStorage();
  const deviceSettings = { timeZone, uses24HourClock: true, isDayBeforeMonth: true, deviceName: 'Mira’s iPhone' };
  return {
    ...createFakeNotificationServices(),
    ...createFakeSharingServices(),
    ...createFakeBillingServices(),
    apiUrl,
    supportEmail: 'support@weeklane.example',
    storage,
    files: new FakeFileService(),
    tokenStorage: createFakeTokenStorage(storage),
    createId: () => crypto.randomUUID(),
    connectivity: new FakeConnectivity(),
    deviceCalendars: new FakeDeviceCalendars(),
    deviceSettings,
    readDeviceSettings: () => ({ ...deviceSettings }),
    DateTimePicker: FakeDateTimePicker,
  };
}
