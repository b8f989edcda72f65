import { getSessionManager } from '../SessionManager';
import { getNotificationReconciler, type ReconcilerServices } from './NotificationReconciler';

/** Syncs once and updates the system's notifications. It needs no UI, and shares the session of one that is mounted. */
export async function runBackgroundSync(services: ReconcilerServices): Promise<void> {
  const sessionManager = getSessionManager(services);
  const reconciler = getNotificationReconciler(services);
  try {
    await sessionManager.acquire();
    await sessionManager.getSession()?.engine.sync();
    await reconciler.reconcileNotifications();
  } finally {
    await sessionManager.release();
  }
  // If the sync found the session expired, its notifications must be cleared before the system suspends the app.
  await reconciler.waitUntilIdle();
}
