import { isTaskOverdue } from '../tasks/taskQueries';
import type { Task, TaskPriority } from '../tasks/taskSchemas';

/** A task must match every field. An empty array matches every task. */
export interface TaskFilter {
  isMine: boolean;
  isOverdue: boolean;
  priorities: TaskPriority[];
  /** `null` selects unassigned tasks. */
  assigneeIds: (string | null)[];
}

export interface FilterContext {
  userId: string;
  now: string;
}

export const EMPTY_TASK_FILTER: TaskFilter = { isMine: false, isOverdue: false, priorities: [], assigneeIds: [] };

export function isFilterActive({ isMine, isOverdue, priorities, assigneeIds }: TaskFilter): boolean {
  return isMine || isOverdue || priorities.length > 0 || assigneeIds.length > 0;
}

export function matchesFilter(task: Task, filter: TaskFilter, { userId, now }: FilterContext): boolean {
  return (
    (!filter.isMine || task.assigneeId === userId) &&
    (!filter.isOverdue || isTaskOverdue(task, now)) &&
    (filter.priorities.length === 0 || filter.priorities.includes(task.priority)) &&
    (filter.assigneeIds.length === 0 || filter.assigneeIds.includes(task.assigneeId))
  );
}
