import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { LocalNotification } from '../../services/notifications/LocalNotificationService';
import { useMutate } from '../data/useMutate';

/** Opens the event or the task of a tapped system notification, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { localNotifications } = useServices();
  const navigation = useNavigation();
  const sheets = useBottomSheetModal();
  const mutate = useMutate();

  const openTarget = useEffectEvent(({ id, target }: LocalNotification) => {
    // A sheet renders above the navigator, so an open one would cover the target's screen.
    sheets.dismissAll();
    if (target.kind === 'event') {
      navigation.navigate('EventEditor', { eventId: target.eventId, originalStart: target.originalStart });
    } else {
      mutate({ type: 'markNotificationsRead', args: { notificationIds: [id] } });
      navigation.navigate('TaskDetail', {
        boardId: target.boardId,
        taskId: target.taskId,
        commentId: target.commentId,
      });
    }
  });

  useEffect(() => localNotifications.onTap((notification) => openTarget(notification)), [localNotifications]);
}
