import { getCurrentTimeZoneName, isValidTimeZone } from '@weeklane/domain';
import Constants from 'expo-constants';
import { getCalendars } from 'expo-localization';
import type { DeviceSettings } from './DeviceSettings';

/** 22 November, whose day and month are easy to tell apart in any numeric format. */
const SAMPLE_DATE = new Date(2000, 10, 22);

export function readDeviceSettings(): DeviceSettings {
  const [{ timeZone, uses24hourClock }] = getCalendars();
  const sampleText = SAMPLE_DATE.toLocaleDateString(undefined, { day: 'numeric', month: 'numeric' });
  return {
    timeZone: timeZone && isValidTimeZone(timeZone) ? getCurrentTimeZoneName(timeZone) : 'UTC',
    uses24HourClock: uses24hourClock ?? true,
    isDayBeforeMonth: !sampleText.startsWith('11'),
    deviceName: Constants.deviceName ?? null,
  };
}
