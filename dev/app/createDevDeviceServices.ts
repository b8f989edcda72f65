import type { AppConfig } from '@weeklane/app/src/config/appConfig';
import { createDeviceServices } from '@weeklane/app/src/createDeviceServices';
import type { AppServices } from '@weeklane/app/src/services/AppServices';
import { createFakeBillingServices } from './billing/createFakeBillingServices';

/** On a device the dev entry uses the real native modules, and fake billing. */
export function createDevDeviceServices(config: AppConfig): AppServices {
  return { ...createDeviceServices(config), ...createFakeBillingServices() };
}
