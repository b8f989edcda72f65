import { getCurrentTimeZoneName } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useAccountTime } from '../../context/TimeContext';
import { getTimeZoneCity } from '../../services/formatting/timeZoneOptions';
import { Text } from '../primitives/Text';

/** Names the account's time zone while the device is in another one. */
export function TimeZoneNote(): ReactElement | null {
  const { timeZone, deviceSettings } = useAccountTime();
  if (getCurrentTimeZoneName(timeZone) === deviceSettings.timeZone) {
    return null;
  }
  return (
    <Text variant="detail" color="onSurfaceVariant">
      Times are in {getTimeZoneCity(timeZone)} time.
    </Text>
  );
}
