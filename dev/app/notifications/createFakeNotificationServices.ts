import type { NotificationPermission } from '@weeklane/app/src/services/notifications/LocalNotificationService';
import type { NotificationServices } from '@weeklane/app/src/services/notifications/NotificationServices';
import { createSocketPushService } from '@weeklane/app/src/services/notifications/PushService';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakePush } from './FakePush';

export interface FakeNotificationServices extends NotificationServices {
  localNotifications: FakeLocalNotifications;
  push: FakePush;
}

export function createFakeNotificationServices(permission?: NotificationPermission): FakeNotificationServices {
  const push = new FakePush();
  return {
    localNotifications: new FakeLocalNotifications(permission),
    push,
    createPushService: (connection) => push.wrapService(createSocketPushService(connection)),
  };
}
