import type { NotificationServices } from '@weeklane/app/src/services/notifications/NotificationServices';

export type FakeNotificationServices = NotificationServices;

export function createFakeNotificationServices(): FakeNotificationServices {
  return {};
}
