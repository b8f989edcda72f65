import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { Banner } from '../feedback/Banner';

/** Renders nothing while the notification permission is granted. */
export function PermissionBanner(): ReactElement | null {
  const services = useServices();
  const { status, requestPermission } = useNotificationPermission();

  switch (status) {
    case 'granted':
      return null;
    case 'undetermined':
      return (
        <Banner
          tone="info"
          icon="bell-ring-outline"
          title="Get notified on this phone"
          message="Hear about new assignments, deadlines and events without opening Weeklane."
          actions={[{ label: 'Turn on notifications', onPress: requestPermission }]}
        />
      );
    case 'denied':
      return (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title="Notifications are off"
          message="This phone won’t show reminders or task updates until you allow them for Weeklane."
          actions={[{ label: 'Open system settings', onPress: () => void services.openSystemSettings() }]}
        />
      );
  }
}
