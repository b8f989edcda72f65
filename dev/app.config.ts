import appJson from '@weeklane/app/app.json' with { type: 'json' };
import type { ExpoConfig } from 'expo/config';

/** The app's asset paths are relative to its own directory. */
const appConfig = JSON.parse(JSON.stringify(appJson.expo).replaceAll('./assets/', '../app/assets/')) as ExpoConfig;

const devConfig: ExpoConfig = {
  ...appConfig,
  platforms: ['ios', 'android', 'web'],
  ios: {
    ...appConfig.ios,
    bundleIdentifier: 'app.weeklane.dev',
    infoPlist: {
      ...appConfig.ios?.infoPlist,
      // The dev server uses plain HTTP. Android's debug variant allows that by default.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: 'Weeklane connects to the development server on your computer.',
    },
  },
  android: { ...appConfig.android, package: 'app.weeklane.dev' },
  web: { favicon: '../app/assets/logo.png' },
};

export default devConfig;
