import { memoizeByReference } from '../common/memoizeByReference';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import type { InstantRange } from '../time/timeZones';

const filterOpenTasks = memoizeByReference((tasks: readonly Task[]) =>
  tasks.filter((task) => task.status !== 'done' && task.assigneeId !== null),
);

const filterEstimatedTasks = memoizeByReference((tasks: readonly Task[]) =>
  filterOpenTasks(tasks).filter((task) => task.estimateMinutes !== null),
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

/** Lists the plannable tasks that have an estimate and a deadline in the range. Rescans only the changed boards. */
export function listEstimatedTasksDue(data: Dataset, userId: string, { start, end }: InstantRange): Task[] {
  return listTasksByActiveBoard(data).flatMap((tasks) =>
    filterEstimatedTasks(tasks).filter(
      ({ assigneeId, dueAt }) => assigneeId === userId && dueAt !== null && dueAt >= start && dueAt <= end,
    ),
  );
}
