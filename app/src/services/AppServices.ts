import type { ComponentType } from 'react';
import type { AppConfig } from '../config/appConfig';
import type { SessionServices } from '../store/Session';
import type { BillingServices } from './billing/BillingServices';
import type { ConnectivityService } from './device/ConnectivityService';
import type { DateTimePickerProps } from './device/DateTimePickerProps';
import type { DeviceSettings } from './device/DeviceSettings';
import type { DeviceCalendarService } from './deviceCalendars/DeviceCalendarService';
import type { FileServices } from './files/FileServices';
import type { NotificationServices } from './notifications/NotificationServices';
import type { SharingServices } from './sharing/SharingServices';

/** The dependencies that an entry point passes to App: the real services in production, and fakes in development and tests. */
export interface AppServices
  extends AppConfig, SessionServices, NotificationServices, SharingServices, FileServices, BillingServices {
  connectivity: ConnectivityService;
  deviceCalendars: DeviceCalendarService;
  readDeviceSettings: () => DeviceSettings;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
