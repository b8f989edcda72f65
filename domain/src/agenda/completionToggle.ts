import { sortByPosition } from '../common/positions';
import { compareStrings } from '../common/text';
import type { Dataset } from '../sync/Dataset';
import type { TaskMove } from '../tasks/taskPlacement';
import { TASK_STATUSES, type Task, type TaskStatus } from '../tasks/taskSchemas';

interface CompletionToggle {
  move: TaskMove;
  /** Returns the task to its current column, between its current neighbors. */
  undoMove: TaskMove;
}

function getStatusBeforeCompletion(data: Dataset, taskId: string): TaskStatus {
  const [lastCompletion] = data.activities
    .listBy('taskId', taskId)
    .filter(({ kind, toValue }) => kind === 'status' && toValue === 'done')
    .sort((left, right) => compareStrings(right.at, left.at));
  return TASK_STATUSES.find((status) => status === lastCompletion?.fromValue) ?? 'todo';
}

/** Completes an open task, or returns a completed one to the column that it came from. */
export function buildCompletionToggle(data: Dataset, { id: taskId, boardId, status }: Task): CompletionToggle {
  const columnTasks = sortByPosition(data.tasks.listBy('boardId', boardId).filter((task) => task.status === status));
  const taskIndex = columnTasks.findIndex((task) => task.id === taskId);
  const neighbors = { previousTaskId: columnTasks[taskIndex - 1]?.id, nextTaskId: columnTasks[taskIndex + 1]?.id };
  return {
    move: { boardId, taskId, status: status === 'done' ? getStatusBeforeCompletion(data, taskId) : 'done' },
    undoMove: { boardId, taskId, status, ...neighbors },
  };
}
