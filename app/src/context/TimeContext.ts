import type { LocalDate } from '@weeklane/domain';
import { createContext } from 'react';
import type { DeviceSettings } from '../services/device/DeviceSettings';
import type { DateFormatter } from '../services/formatting/DateFormatter';
import { useRequiredContext } from './useRequiredContext';

export interface AccountTime {
  timeZone: string;
  today: LocalDate;
  formatter: DateFormatter;
  deviceSettings: DeviceSettings;
}

export const AccountTimeContext = createContext<AccountTime | null>(null);
export const NowContext = createContext<string | null>(null);

/** Changes at midnight, and when the account's time zone or a device setting does. */
export function useAccountTime(): AccountTime {
  return useRequiredContext(AccountTimeContext, 'AccountTimeContext');
}

/** The current ISO instant. On a visible screen it changes every minute and when the app returns to the foreground. */
export function useNow(): string {
  return useRequiredContext(NowContext, 'NowContext');
}
