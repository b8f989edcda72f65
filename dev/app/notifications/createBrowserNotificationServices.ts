import type { NotificationServices } from '@weeklane/app/src/services/notifications/NotificationServices';

export function createBrowserNotificationServices(): NotificationServices {
  return {};
}
