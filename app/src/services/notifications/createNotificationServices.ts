import { createLocalNotificationService } from './createLocalNotificationService';
import type { NotificationServices } from './NotificationServices';
import { createSocketPushService } from './PushService';

export function createNotificationServices(): NotificationServices {
  return { localNotifications: createLocalNotificationService(), createPushService: createSocketPushService };
}
