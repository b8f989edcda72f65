import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { Button } from '../controls/Button';
import { Banner } from '../feedback/Banner';
import { EmptyState } from '../feedback/EmptyState';

const SETTINGS_INSTRUCTIONS =
  Platform.OS === 'android'
    ? 'In system settings, tap Permissions, then Calendar, and choose Allow.'
    : 'In system settings, tap Calendars and allow full access.';

export function CalendarAccessDenied(): ReactElement {
  const services = useServices();
  return (
    <>
      <EmptyState
        icon="calendar-lock-outline"
        tone="warning"
        title="Calendar access is off"
        message="Weeklane can’t show this phone’s calendars until you allow it."
      >
        <Button label="Open system settings" onPress={() => void services.openSystemSettings()} />
      </EmptyState>
      <Banner
        tone="info"
        icon="information-outline"
        title="How to turn it on"
        message={`${SETTINGS_INSTRUCTIONS} Weeklane only reads your events, and they never leave this phone.`}
      />
    </>
  );
}
