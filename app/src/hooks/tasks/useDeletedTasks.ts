import type { DeletedTask } from '@weeklane/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { STATUS_LABELS } from '../../config/taskLabels';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import { fetchDeletedTasks } from '../../services/api/deletedTaskApi';
import { useMutate } from '../data/useMutate';
import { useSyncStatus } from '../data/useSyncStatus';
import { useRequest } from '../feedback/useRequest';

interface DeletedTasksState {
  /** Null until the first response. */
  tasks: DeletedTask[] | null;
  errorMessage: string | null;
  loadTasks: () => void;
  restoreTask: (task: DeletedTask) => void;
}

/** Loads on mount and whenever the connection is lost or returns. */
export function useDeletedTasks(boardId: string): DeletedTasksState {
  const { api, engine } = useSession();
  const mutate = useMutate();
  const showToast = useShowToast();
  const isOffline = useSyncStatus((status) => status.connection === 'offline');
  const { errorMessage, startRequest } = useRequest();
  const [tasks, setTasks] = useState<DeletedTask[] | null>(null);

  function loadTasks(): void {
    startRequest(async () => {
      // Queued deletions and restores must reach the server before it lists the tasks.
      await engine.sync();
      setTasks(await fetchDeletedTasks(api, boardId));
    });
  }

  function restoreTask({ id: taskId, status }: DeletedTask): void {
    if (mutate({ type: 'restoreTask', args: { boardId, taskId } })) {
      setTasks((listedTasks) => listedTasks && listedTasks.filter((task) => task.id !== taskId));
      showToast({
        message: isOffline ? 'The task will be restored when you’re online.' : `Restored to ${STATUS_LABELS[status]}`,
      });
    }
  }

  const onConnectionChange = useEffectEvent(loadTasks);
  useEffect(() => onConnectionChange(), [isOffline]);

  return { tasks, errorMessage, loadTasks, restoreTask };
}
