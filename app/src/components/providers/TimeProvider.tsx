import { isValidTimeZone, MINUTE_MS, toLocalDate } from '@weeklane/domain';
import isDeepEqual from 'fast-deep-equal';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { AccountTimeContext, NowContext } from '../../context/TimeContext';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { useForegroundListener } from '../../hooks/device/useForegroundListener';
import { DateFormatter } from '../../services/formatting/DateFormatter';

function readClock(): string {
  return new Date().toISOString();
}

export function TimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { readDeviceSettings } = useServices();
  const user = useCurrentUser();
  const [now, setNow] = useState(readClock);
  const [deviceSettings, setDeviceSettings] = useState(readDeviceSettings);

  useEffect(() => {
    const timer = setTimeout(() => setNow(readClock()), MINUTE_MS - (Date.parse(now) % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  useForegroundListener(() => {
    const currentSettings = readDeviceSettings();
    setNow(readClock());
    if (!isDeepEqual(currentSettings, deviceSettings)) {
      setDeviceSettings(currentSettings);
    }
  });

  // A device with old time-zone data may not know a zone that was picked on another device.
  const timeZone = isValidTimeZone(user.timeZone) ? user.timeZone : deviceSettings.timeZone;
  const today = toLocalDate(now, timeZone);
  const accountTime = useMemo(
    () => ({ timeZone, today, deviceSettings, formatter: new DateFormatter({ ...deviceSettings, timeZone, today }) }),
    [timeZone, today, deviceSettings],
  );

  return (
    <AccountTimeContext value={accountTime}>
      <NowContext value={now}>{children}</NowContext>
    </AccountTimeContext>
  );
}
