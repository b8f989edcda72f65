import { useNotificationReconciliation } from '../../hooks/notifications/useNotificationReconciliation';
import { useNotificationTaps } from '../../hooks/notifications/useNotificationTaps';
import { usePushService } from '../../hooks/notifications/usePushService';

export function NotificationEffects(): null {
  usePushService();
  useNotificationReconciliation();
  useNotificationTaps();
  return null;
}
