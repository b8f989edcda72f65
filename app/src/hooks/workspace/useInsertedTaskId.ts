import type { Task } from '@weeklane/domain';
import { useState } from 'react';

/** The id of the last task that was inserted into `tasks` on its own, unless a drag has started since. */
export function useInsertedTaskId(tasks: Task[], isDragging: boolean): string | undefined {
  const [previousTasks, setPreviousTasks] = useState(tasks);
  const [insertedTaskId, setInsertedTaskId] = useState<string>();

  if (tasks !== previousTasks) {
    setPreviousTasks(tasks);
    if (tasks.length === previousTasks.length + 1) {
      setInsertedTaskId(tasks.find((task, index) => task.id !== previousTasks[index]?.id)?.id);
    }
  }
  if (isDragging && insertedTaskId !== undefined) {
    setInsertedTaskId(undefined);
  }
  return insertedTaskId;
}
