import { App } from '@weeklane/app/App';
import { registerBackgroundSync } from '@weeklane/app/src/registerBackgroundSync';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { createBrowserServices } from './app/browser/createBrowserServices';
import { prepareBrowser } from './app/browser/prepareBrowser';
import { createDevDeviceServices } from './app/createDevDeviceServices';
import { readDevConfig } from './app/readDevConfig';

const isBrowser = Platform.OS === 'web';
if (isBrowser) {
  prepareBrowser();
}
const services = isBrowser ? createBrowserServices(readDevConfig()) : createDevDeviceServices(readDevConfig());
if (!isBrowser) {
  registerBackgroundSync(services);
}

registerRootComponent(() => createElement(App, { services }));
