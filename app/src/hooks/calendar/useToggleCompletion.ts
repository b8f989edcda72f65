import { buildCompletionToggle, type Task } from '@weeklane/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { STATUS_LABELS } from '../../config/taskLabels';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import { quoteTitle } from '../../services/formatting/quoteTitle';
import { useMutate } from '../data/useMutate';

/** Returns a function that completes or reopens a task, and offers Undo. */
export function useToggleCompletion(): (task: Task) => void {
  const { data } = useSession().engine.database;
  const mutate = useMutate();
  const showToast = useShowToast();

  return (task) => {
    const { move, undoMove } = buildCompletionToggle(data, task);
    if (!mutate({ type: 'moveTask', args: move })) {
      return;
    }
    if (move.status === 'done') {
      void notificationAsync(NotificationFeedbackType.Success);
    }
    showToast({
      message: `${quoteTitle(task.title)} moved to ${STATUS_LABELS[move.status]}`,
      action: { label: 'Undo', onPress: () => mutate({ type: 'moveTask', args: undoMove }) },
    });
  };
}
