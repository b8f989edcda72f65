import type { NotificationServices } from '@weeklane/app/src/services/notifications/NotificationServices';
import { createFakeNotificationServices } from './createFakeNotificationServices';

/** Set `sessionStorage.notificationPermission` to `denied` or `undetermined` to preview that state. */
export function createBrowserNotificationServices(): NotificationServices {
  const permission = sessionStorage.getItem('notificationPermission');
  return createFakeNotificationServices(
    permission === 'denied' || permission === 'undetermined' ? permission : 'granted',
  );
}
