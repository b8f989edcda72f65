import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import type { NotificationPermission } from '../../services/notifications/LocalNotificationService';
import { getPermissionStore } from '../../store/notifications/PermissionStore';

interface NotificationPermissionState {
  status: NotificationPermission;
  /** Shows the system prompt only while `status` is `undetermined`. It has a stable identity. */
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermissionState {
  const permissionStore = getPermissionStore(useServices().localNotifications);
  const status = useStore(permissionStore.store);
  const requestPermission = useCallback(() => void permissionStore.requestPermission(), [permissionStore]);
  return { status, requestPermission };
}
