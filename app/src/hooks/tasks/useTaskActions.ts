import type { MutationArgs, Task, TaskReference, TaskStatus } from '@weeklane/domain';
import { useShowToast } from '../../context/ToastContext';
import { useMutate } from '../data/useMutate';
import { useMoveTask } from '../workspace/useMoveTask';

type TaskChanges = Omit<MutationArgs['updateTask'], keyof TaskReference>;

interface TaskActions {
  updateTask: (changes: TaskChanges) => void;
  setStatus: (status: TaskStatus) => void;
  /** Shows a toast with Undo. */
  deleteTask: () => void;
}

export function useTaskActions(task: Task): TaskActions {
  const mutate = useMutate();
  const moveTask = useMoveTask();
  const showToast = useShowToast();
  const reference = { boardId: task.boardId, taskId: task.id };

  function updateTask(changes: TaskChanges): void {
    mutate({ type: 'updateTask', args: { ...reference, ...changes } });
  }

  function setStatus(status: TaskStatus): void {
    if (status !== task.status) {
      moveTask({ ...reference, status });
    }
  }

  function deleteTask(): void {
    if (mutate({ type: 'deleteTask', args: reference })) {
      showToast({
        message: 'Task deleted',
        action: { label: 'Undo', onPress: () => mutate({ type: 'restoreTask', args: reference }) },
      });
    }
  }

  return { updateTask, setStatus, deleteTask };
}
