import { memoizeByReference } from '../common/memoizeByReference';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import type { InstantRange } from '../time/timeZones';

const filterOpenTasks = memoizeByReference((tasks: readonly Task[]) =>
  tasks.filter((task) => task.status !== 'done' && task.assigneeId !== null),
);

function listTasksByActiveBoard(data: Dataset): (readonly Task[])[] {
  return data.boards
    .listAll()
    .filter((board) => !board.archived)
    .map((board) => data.tasks.listBy('boardId', board.id));
}

/** Lists the open tasks that are assigned to `userId` on active boards. */
export function listPlannableTasks(data: Dataset, userId: string): Task[] {
  return listTasksByActiveBoard(data).flatMap((tasks) =>
    filterOpenTasks(tasks).filter((task) => task.assigneeId === userId),
  );
}

/**
 * Creates a selector of the plannable tasks that have an estimate and a deadline from `start` to `end`, inclusive.
 * Each call of the selector rescans only the boards whose tasks have changed.
 */
export function createDueTaskSelector(userId: string, { start, end }: InstantRange): (data: Dataset) => Task[] {
  const filterDueTasks = memoizeByReference((tasks: readonly Task[]) =>
    filterOpenTasks(tasks)
      .filter((task) => task.assigneeId === userId && task.estimateMinutes !== null)
      .filter(({ dueAt }) => dueAt !== null && dueAt >= start && dueAt <= end),
  );
  return (data) => listTasksByActiveBoard(data).flatMap(filterDueTasks);
}
