import type { TaskMove } from '@weeklane/domain';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useCallback } from 'react';
import { useSession } from '../../context/SessionContext';
import { useMutate } from '../data/useMutate';

/** Returns a stable function that applies a move with haptic feedback, and returns false if it was rejected. */
export function useMoveTask(): (move: TaskMove) => boolean {
  const { data } = useSession().engine.database;
  const mutate = useMutate();

  return useCallback(
    (move) => {
      // Read at the time of the drop, because another member can change the status during a drag.
      const isStatusChange = data.tasks.get(move.taskId)?.status !== move.status;
      if (!mutate({ type: isStatusChange ? 'moveTask' : 'reorderTask', args: move })) {
        return false;
      }
      if (isStatusChange && move.status === 'done') {
        void notificationAsync(NotificationFeedbackType.Success);
      } else {
        void impactAsync(ImpactFeedbackStyle.Light);
      }
      return true;
    },
    [data, mutate],
  );
}
