import type { NotificationServices } from './NotificationServices';

export function createNotificationServices(): NotificationServices {
  return {};
}
