import { getCurrentTimeZoneName } from '@weeklane/domain';
import { useEffect } from 'react';
import { z } from 'zod';
import { useAccountTime } from '../../context/TimeContext';
import type { Preference } from '../../store/PreferenceStore';
import { useMutate } from '../data/useMutate';
import { usePreference } from '../data/usePreference';

interface TimeZoneOffer {
  accountTimeZone: string;
  deviceTimeZone: string;
  acceptOffer: () => void;
  declineOffer: () => void;
}

/** The last device zone that the user declined, or that was also the account's zone. */
const HANDLED_TIME_ZONE_PREFERENCE: Preference<string | null> = {
  key: 'handledDeviceTimeZone',
  schema: z.string().nullable(),
  defaultValue: null,
};

/** Returns an offer once for each change of the device's zone. Changing the account's zone in Settings causes none. */
export function useTimeZoneOffer(): TimeZoneOffer | null {
  const mutate = useMutate();
  const { timeZone: accountTimeZone, deviceSettings } = useAccountTime();
  const [handledTimeZone, setHandledTimeZone] = usePreference(HANDLED_TIME_ZONE_PREFERENCE);
  const deviceTimeZone = deviceSettings.timeZone;
  const isSameZone = getCurrentTimeZoneName(accountTimeZone) === deviceTimeZone;
  const isHandled = handledTimeZone === deviceTimeZone;

  useEffect(() => {
    if (isSameZone && !isHandled) {
      setHandledTimeZone(deviceTimeZone);
    }
  }, [isSameZone, isHandled, deviceTimeZone, setHandledTimeZone]);

  if (isSameZone || isHandled) {
    return null;
  }
  return {
    accountTimeZone,
    deviceTimeZone,
    acceptOffer: () => mutate({ type: 'updateUser', args: { timeZone: deviceTimeZone } }),
    declineOffer: () => setHandledTimeZone(deviceTimeZone),
  };
}
