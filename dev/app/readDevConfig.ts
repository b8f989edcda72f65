import type { AppConfig } from '@weeklane/app/src/config/appConfig';
import { Platform } from 'react-native';
import { z } from 'zod';
import { DEFAULT_API_PORT } from '../ports';

function readSetting(value: unknown, defaultValue: string): string {
  return z.string().min(1).catch(defaultValue).parse(value);
}

/** The API runs on the computer that serves the bundle. In the browser, `?api=` names another one. */
function findApiUrl(): string {
  const port = readSetting(process.env.EXPO_PUBLIC_DEV_API_PORT, String(DEFAULT_API_PORT));
  if (Platform.OS === 'web') {
    return new URLSearchParams(location.search).get('api') ?? `http://${location.hostname}:${port}`;
  }
  // Expo sets import.meta.url to the bundle's URL. Constants.expoConfig.hostUri would require expo-dev-client.
  return `http://${new URL(import.meta.url).hostname}:${port}`;
}

export function readDevConfig(): AppConfig {
  return {
    apiUrl: readSetting(process.env.EXPO_PUBLIC_API_URL, findApiUrl()),
    supportEmail: readSetting(process.env.EXPO_PUBLIC_SUPPORT_EMAIL, 'support@weeklane.example'),
  };
}
