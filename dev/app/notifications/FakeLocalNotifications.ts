import type {
  LocalNotification,
  LocalNotificationService,
  NotificationPermission,
} from '@weeklane/app/src/services/notifications/LocalNotificationService';

type TapHandler = (notification: LocalNotification) => void;

/** The operating system's notifications, in memory. */
export class FakeLocalNotifications implements LocalNotificationService {
  /** The user's response to the permission prompt. */
  promptResponse: NotificationPermission = 'granted';
  promptCount = 0;
  /** Every notification that was shown, oldest first, dismissed ones included. */
  readonly presentationLog: LocalNotification[] = [];
  readonly scheduledById = new Map<string, LocalNotification>();
  readonly presentedById = new Map<string, LocalNotification>();

  private tapHandler: TapHandler | null = null;
  private unhandledTap: LocalNotification | null = null;

  constructor(public permission: NotificationPermission = 'undetermined') {}

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    this.promptCount += 1;
    this.permission = this.promptResponse;
    return this.getPermission();
  }

  listScheduledNotifications(): Promise<LocalNotification[]> {
    return Promise.resolve([...this.scheduledById.values()]);
  }

  scheduleNotification(notification: LocalNotification): Promise<void> {
    this.scheduledById.set(notification.id, notification);
    return Promise.resolve();
  }

  cancelNotification(id: string): Promise<void> {
    this.scheduledById.delete(id);
    return Promise.resolve();
  }

  listPresentedNotifications(): Promise<LocalNotification[]> {
    return Promise.resolve([...this.presentedById.values()]);
  }

  presentNotification(notification: LocalNotification): Promise<void> {
    this.presentationLog.push(notification);
    this.presentedById.set(notification.id, notification);
    return Promise.resolve();
  }

  dismissNotification(id: string): Promise<void> {
    this.presentedById.delete(id);
    return Promise.resolve();
  }

  clearNotifications(): Promise<void> {
    this.scheduledById.clear();
    this.presentedById.clear();
    this.unhandledTap = null;
    return Promise.resolve();
  }

  onTap(handler: TapHandler): () => void {
    this.tapHandler = handler;
    if (this.unhandledTap) {
      handler(this.unhandledTap);
      this.unhandledTap = null;
    }
    return () => {
      this.tapHandler = null;
    };
  }

  /** While the app is not running, the tap is kept for its next start. */
  fireTap(notification: LocalNotification): void {
    if (this.tapHandler) {
      this.tapHandler(notification);
    } else {
      this.unhandledTap = notification;
    }
  }

  /** Presents each scheduled notification whose `triggerAt` is not after `instant`. */
  async fireTriggersUntil(instant: string): Promise<void> {
    for (const notification of await this.listScheduledNotifications()) {
      if (notification.triggerAt <= instant) {
        await this.cancelNotification(notification.id);
        await this.presentNotification(notification);
      }
    }
  }
}
