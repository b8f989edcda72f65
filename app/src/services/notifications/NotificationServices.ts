import type { LocalNotificationService } from './LocalNotificationService';
import type { PushConnection, PushService } from './PushService';

export interface NotificationServices {
  localNotifications: LocalNotificationService;
  createPushService: (connection: PushConnection) => PushService;
}
