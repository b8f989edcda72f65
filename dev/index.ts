import { App } from '@weeklane/app/App';
import { createDeviceServices } from '@weeklane/app/src/createDeviceServices';
import { registerBackgroundSync } from '@weeklane/app/src/registerBackgroundSync';
import type { AppServices } from '@weeklane/app/src/services/AppServices';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createFakeBillingServices } from './app/billing/createFakeBillingServices';
import { createBrowserServices } from './app/browser/createBrowserServices';
import { prepareBrowser } from './app/browser/prepareBrowser';
import { readDevConfig } from './app/readDevConfig';

/** On a device the dev entry uses the real native modules, and fake billing. */
function setUpServices(): AppServices {
  const config = readDevConfig();
  if (Platform.OS === 'web') {
    prepareBrowser();
    return createBrowserServices(config);
  }
  const deviceServices = { ...createDeviceServices(config), ...createFakeBillingServices() };
  registerBackgroundSync(deviceServices);
  return deviceServices;
}

const services = setUpServices();

registerRootComponent(() => createElement(App, { services }));
