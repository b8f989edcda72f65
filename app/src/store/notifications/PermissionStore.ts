import { memoizeByReference } from '@weeklane/domain';
import { createStore } from 'zustand/vanilla';
import type {
  LocalNotificationService,
  NotificationPermission,
} from '../../services/notifications/LocalNotificationService';

/** The last known notification permission, shared by every screen. */
class PermissionStore {
  readonly store = createStore<NotificationPermission>(() => 'undetermined');

  constructor(private readonly localNotifications: LocalNotificationService) {}

  async refreshPermission(): Promise<void> {
    this.store.setState(await this.localNotifications.getPermission());
  }

  /** Does nothing once the user has granted or permanently denied the permission. */
  async requestPermission(): Promise<void> {
    await this.refreshPermission();
    if (this.store.getState() === 'undetermined') {
      this.store.setState(await this.localNotifications.requestPermission());
    }
  }
}

export const getPermissionStore = memoizeByReference(
  (localNotifications: LocalNotificationService) => new PermissionStore(localNotifications),
);
