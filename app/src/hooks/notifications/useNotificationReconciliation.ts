import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { useNow } from '../../context/TimeContext';
import { getNotificationReconciler } from '../../store/notifications/NotificationReconciler';
import { getPermissionStore } from '../../store/notifications/PermissionStore';
import { useSyncStatus } from '../data/useSyncStatus';
import { useForegroundListener } from '../device/useForegroundListener';
import { useNotificationPermission } from './useNotificationPermission';

/** Keeps the reconciliation out of the frame that handles a tap, and merges a burst of changes. */
const THROTTLE_INTERVAL_MS = 400;

/** Reconciles after each data or permission change, every minute, and before the app is suspended. */
export function useNotificationReconciliation(): void {
  const services = useServices();
  const reconciler = getNotificationReconciler(services);
  const permissionStore = getPermissionStore(services.localNotifications);
  const { dataStore } = useSession().engine.database;
  const permissionStatus = useNotificationPermission().status;
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  const now = useNow();

  useEffect(() => void permissionStore.refreshPermission(), [permissionStore]);
  useForegroundListener(() => void permissionStore.refreshPermission());

  useEffect(() => void reconciler.reconcileNotifications(), [reconciler, permissionStatus, hasCompleteCopy, now]);

  useEffect(() => {
    let throttleTimer: ReturnType<typeof setTimeout> | undefined;

    function flushChanges(): void {
      if (throttleTimer !== undefined) {
        clearTimeout(throttleTimer);
        throttleTimer = undefined;
        void reconciler.reconcileNotifications();
      }
    }

    const unsubscribeFromData = dataStore.subscribe(() => {
      throttleTimer ??= setTimeout(flushChanges, THROTTLE_INTERVAL_MS);
      // Android keeps the socket open in the background, but runs no timers there.
      if (AppState.currentState === 'background') {
        flushChanges();
      }
    });
    const appStateSubscription = AppState.addEventListener('change', flushChanges);
    return () => {
      clearTimeout(throttleTimer);
      unsubscribeFromData();
      appStateSubscription.remove();
    };
  }, [dataStore, reconciler]);
}
