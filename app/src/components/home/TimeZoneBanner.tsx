import type { ReactElement } from 'react';
import { useTimeZoneOffer } from '../../hooks/calendar/useTimeZoneOffer';
import { getTimeZoneCity } from '../../services/formatting/timeZoneOptions';
import { Banner } from '../feedback/Banner';

export function TimeZoneBanner(): ReactElement | null {
  const offer = useTimeZoneOffer();
  if (!offer) {
    return null;
  }
  const accountCity = getTimeZoneCity(offer.accountTimeZone);
  const deviceCity = getTimeZoneCity(offer.deviceTimeZone);
  return (
    <Banner
      tone="info"
      icon="earth"
      title={`Your phone is on ${deviceCity} time`}
      message={`Weeklane is showing ${accountCity} time.`}
      actions={[
        { label: `Switch to ${deviceCity}`, onPress: offer.acceptOffer },
        { label: `Keep ${accountCity}`, onPress: offer.declineOffer },
      ]}
    />
  );
}
