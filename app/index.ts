import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { readProductionConfig } from './src/config/appConfig';
import { createDeviceServices } from './src/createDeviceServices';
import { registerBackgroundSync } from './src/registerBackgroundSync';

const services = createDeviceServices(readProductionConfig());

registerBackgroundSync(services);
registerRootComponent(() => createElement(App, { services }));
