import { isValidTimeZone, memoizeByReference, type Dataset } from '@weeklane/domain';
import isDeepEqual from 'fast-deep-equal';
import type { DeviceSettings } from '../../services/device/DeviceSettings';
import type { FormatOptions } from '../../services/notifications/buildLocalNotifications';
import type {
  LocalNotification,
  LocalNotificationService,
} from '../../services/notifications/LocalNotificationService';
import type { Preference } from '../PreferenceStore';
import type { SessionServices } from '../Session';
import { getSessionManager, type SessionManager } from '../SessionManager';
import {
  isNotificationObsolete,
  notificationLogSchema,
  planNotifications,
  type NotificationLog,
} from './planNotifications';

export interface ReconcilerServices extends SessionServices {
  localNotifications: LocalNotificationService;
  readDeviceSettings: () => DeviceSettings;
}

/** A device preference, because it must be reset when a session expires, which keeps the user's preferences. */
const LOG_PREFERENCE: Preference<NotificationLog | null> = {
  key: 'notificationLog',
  schema: notificationLogSchema,
  defaultValue: null,
};

/** Makes the system's notifications match the device's data, and clears them when the session ends. */
class NotificationReconciler {
  private readonly sessionManager: SessionManager;
  private readonly localNotifications: LocalNotificationService;
  private latestOperation: Promise<void> = Promise.resolve();

  constructor(private readonly services: ReconcilerServices) {
    this.sessionManager = getSessionManager(services);
    this.localNotifications = services.localNotifications;
    this.sessionManager.store.subscribe((sessionState) => {
      if (sessionState.status === 'signedOut') {
        void this.enqueueOperation(() => this.clearNotifications());
      }
    });
  }

  /** Idempotent. Does nothing without a session, or before the first download is complete. */
  reconcileNotifications(): Promise<void> {
    return this.enqueueOperation(() => this.applyPlan());
  }

  waitUntilIdle(): Promise<void> {
    return this.latestOperation;
  }

  private async applyPlan(): Promise<void> {
    const hasPermission = (await this.localNotifications.getPermission()) === 'granted';
    const session = this.sessionManager.getSession();
    if (!session?.engine.database.statusStore.getState().hasCompleteCopy) {
      return;
    }

    const { userId } = session;
    const { data } = session.engine.database;
    const now = new Date().toISOString();
    const log = this.sessionManager.devicePreferences.get(LOG_PREFERENCE);
    const formatOptions = this.getFormatOptions(data.users.get(userId)?.timeZone);
    const plan = planNotifications({ data, userId, now, formatOptions, hasPermission, log });

    await this.replaceScheduledNotifications(plan.scheduledNotifications, now);
    for (const notification of plan.newNotifications) {
      await this.localNotifications.presentNotification(notification);
    }
    if (!isDeepEqual(plan.nextLog, log)) {
      await this.sessionManager.devicePreferences.set(LOG_PREFERENCE, plan.nextLog);
    }
    await this.dismissObsoleteNotifications(data);
  }

  /** Cancels first, so that the system never holds more than its limit. */
  private async replaceScheduledNotifications(expectedNotifications: LocalNotification[], now: string): Promise<void> {
    const actualNotifications = await this.localNotifications.listScheduledNotifications();
    for (const { id, triggerAt } of actualNotifications) {
      // The system may be late to present a notification whose triggerAt has passed, so that one is not cancelled.
      if (triggerAt > now && !expectedNotifications.some((expected) => expected.id === id)) {
        await this.localNotifications.cancelNotification(id);
      }
    }
    for (const expected of expectedNotifications) {
      if (!actualNotifications.some((actual) => actual.id === expected.id && isDeepEqual(actual, expected))) {
        await this.localNotifications.scheduleNotification(expected);
      }
    }
  }

  private async dismissObsoleteNotifications(data: Dataset): Promise<void> {
    for (const notification of await this.localNotifications.listPresentedNotifications()) {
      if (isNotificationObsolete(data, notification)) {
        await this.localNotifications.dismissNotification(notification.id);
      }
    }
  }

  private async clearNotifications(): Promise<void> {
    await this.sessionManager.devicePreferences.set(LOG_PREFERENCE, null);
    await this.localNotifications.clearNotifications();
  }

  private getFormatOptions(accountTimeZone: string | undefined): FormatOptions {
    const deviceSettings = this.services.readDeviceSettings();
    const isZoneSupported = accountTimeZone !== undefined && isValidTimeZone(accountTimeZone);
    return isZoneSupported ? { ...deviceSettings, timeZone: accountTimeZone } : deviceSettings;
  }

  private enqueueOperation(runOperation: () => Promise<void>): Promise<void> {
    this.latestOperation = this.latestOperation.then(runOperation, runOperation);
    return this.latestOperation;
  }
}

/** The reconciler watches the session manager from the first call until the process ends. */
export const getNotificationReconciler = memoizeByReference(
  (services: ReconcilerServices) => new NotificationReconciler(services),
);
