import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { readProductionConfig } from './src/config/appConfig';
import { createDeviceServices } from './src/createDeviceServices';

const services = createDeviceServices(readProductionConfig());

registerRootComponent(() => createElement(App, { services }));
