import type { AppConfig } from '@weeklane/app/src/config/appConfig';
import Constants from 'expo-constants';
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
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:${port}`;
}

export function readDevConfig(): AppConfig {
  return {
    apiUrl: readSetting(process.env.EXPO_PUBLIC_API_URL, findApiUrl()),
    supportEmail: readSetting(process.env.EXPO_PUBLIC_SUPPORT_EMAIL, 'support@weeklane.example'),
  };
}
