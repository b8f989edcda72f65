import { listUnreadNotifications } from '@weeklane/domain';
import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { useMutate } from '../data/useMutate';

/** Marks the notifications about `taskId` as read on mount. One that arrives later stays unread. */
export function useMarkTaskNotificationsRead(taskId: string): void {
  const { database } = useSession().engine;
  const mutate = useMutate();

  useEffect(() => {
    const notificationIds = listUnreadNotifications(database.data)
      .filter((notification) => notification.taskId === taskId)
      .map((notification) => notification.id);
    if (notificationIds.length > 0) {
      mutate({ type: 'markNotificationsRead', args: { notificationIds } });
    }
  }, [database, mutate, taskId]);
}
