import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { SystemDateTimePicker } from './components/pickers/SystemDateTimePicker';
import type { AppConfig } from './config/appConfig';
import type { AppServices } from './services/AppServices';
import { createBillingServices } from './services/billing/createBillingServices';
import { createConnectivityService } from './services/device/createConnectivityService';
import { readDeviceSettings } from './services/device/readDeviceSettings';
import { createDeviceCalendarService } from './services/deviceCalendars/createDeviceCalendarService';
import { createFileServices } from './services/files/createFileServices';
import { createNotificationServices } from './services/notifications/createNotificationServices';
import { createSharingServices } from './services/sharing/createSharingServices';
import { secureTokenStorage } from './services/storage/secureTokenStorage';

/** The real services of an iOS or Android device. */
export function createDeviceServices(config: AppConfig): AppServices {
  return {
    ...config,
    ...createNotificationServices(),
    ...createSharingServices(),
    ...createFileServices(),
    ...createBillingServices(),
    storage: AsyncStorage,
    tokenStorage: secureTokenStorage,
    createId: randomUUID,
    connectivity: createConnectivityService(),
    deviceCalendars: createDeviceCalendarService(readDeviceSettings),
    readDeviceSettings,
    DateTimePicker: SystemDateTimePicker,
  };
}
