import { sortByPosition } from '../common/positions';
import type { Task, TaskStatus } from '../tasks/taskSchemas';
import { addMinutesToInstant, MINUTES_PER_DAY } from '../time/durations';
import { matchesFilter, type FilterContext, type TaskFilter } from './taskFilter';

export const RECENT_DONE_DAY_COUNT = 14;

/** The visible tasks of each status, in display order. */
export type BoardColumns = Record<TaskStatus, Task[]>;

interface ColumnOptions extends FilterContext {
  filter: TaskFilter;
  includesOlderDone: boolean;
}

export interface BoardView {
  columns: BoardColumns;
  /** Tasks that match the filter and are hidden because they were completed before RECENT_DONE_DAY_COUNT days ago. */
  olderDoneCount: number;
}

export function buildBoardView(tasks: readonly Task[], options: ColumnOptions): BoardView {
  const recentFrom = addMinutesToInstant(options.now, -RECENT_DONE_DAY_COUNT * MINUTES_PER_DAY);
  const matchingTasks = tasks.filter((task) => matchesFilter(task, options.filter, options));
  const visibleTasks = matchingTasks.filter(
    ({ completedAt }) => options.includesOlderDone || completedAt === null || completedAt >= recentFrom,
  );

  const columns: BoardColumns = { todo: [], in_progress: [], review: [], done: [] };
  for (const task of sortByPosition(visibleTasks)) {
    columns[task.status].push(task);
  }
  return { columns, olderDoneCount: matchingTasks.length - visibleTasks.length };
}
