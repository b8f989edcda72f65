import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppConfig } from '@weeklane/app/src/config/appConfig';
import type { AppServices } from '@weeklane/app/src/services/AppServices';
import type { ConnectivityService } from '@weeklane/app/src/services/device/ConnectivityService';
import { readDeviceSettings } from '@weeklane/app/src/services/device/readDeviceSettings';
import { createFakeBillingServices } from '../billing/createFakeBillingServices';
import { BrowserDeviceCalendars } from '../deviceCalendars/BrowserDeviceCalendars';
import { createFakeTokenStorage } from '../fakes/createFakeTokenStorage';
import { createBrowserFileServices } from '../files/createBrowserFileServices';
import { createBrowserNotificationServices } from '../notifications/createBrowserNotificationServices';
import { createBrowserSharingServices } from '../sharing/createBrowserSharingServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

const browserConnectivity: ConnectivityService = {
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      addEventListener(eventName, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

export function createBrowserServices(config: AppConfig): AppServices {
  const { hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();
  return {
    ...config,
    ...createBrowserNotificationServices(),
    ...createBrowserSharingServices(),
    ...createBrowserFileServices(),
    ...createFakeBillingServices(),
    storage: AsyncStorage,
    tokenStorage: createFakeTokenStorage(AsyncStorage),
    createId: () => crypto.randomUUID(),
    connectivity: browserConnectivity,
    deviceCalendars: new BrowserDeviceCalendars(readDeviceSettings().timeZone),
    readDeviceSettings: () => ({ ...readDeviceSettings(), uses24HourClock: !hour12 }),
    DateTimePicker: BrowserDateTimePicker,
  };
}
