import type { TaskMove } from '../tasks/taskPlacement';
import { TASK_STATUSES, type Task, type TaskStatus } from '../tasks/taskSchemas';
import type { BoardColumns } from './boardColumns';

/** `index` is the card's index among the visible cards of `status` after the move. */
export interface DropTarget {
  status: TaskStatus;
  index: number;
}

export type ColumnDirection = 'previous' | 'next';

export function findAdjacentStatus(status: TaskStatus, direction: ColumnDirection): TaskStatus | undefined {
  return TASK_STATUSES[TASK_STATUSES.indexOf(status) + (direction === 'next' ? 1 : -1)];
}

/** One drag moves a task by at most one column. */
export function canDragToStatus(task: Task, status: TaskStatus): boolean {
  return Math.abs(TASK_STATUSES.indexOf(status) - TASK_STATUSES.indexOf(task.status)) <= 1;
}

function excludeTask(tasks: Task[], taskId: string): Task[] {
  return tasks.filter((task) => task.id !== taskId);
}

/** Returns `columns` with `task` at `target`. The columns that the move does not affect keep their identity. */
export function previewMove(columns: BoardColumns, task: Task, target: DropTarget): BoardColumns {
  const targetTasks = excludeTask(columns[target.status], task.id);
  targetTasks.splice(target.index, 0, task);
  return { ...columns, [task.status]: excludeTask(columns[task.status], task.id), [target.status]: targetTasks };
}

/** Names the visible neighbors, so that the move has the same meaning under a filter and after concurrent changes. */
export function buildTaskMove(columns: BoardColumns, task: Task, { status, index }: DropTarget): TaskMove {
  const siblings = excludeTask(columns[status], task.id);
  return {
    boardId: task.boardId,
    taskId: task.id,
    status,
    previousTaskId: siblings[index - 1]?.id ?? null,
    nextTaskId: siblings[index]?.id ?? null,
  };
}
