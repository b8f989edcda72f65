import { sortByPosition } from '../common/positions';
import type { Dataset } from '../sync/Dataset';
import { TASK_STATUSES, type Task } from '../tasks/taskSchemas';

/** The tasks that `duplicateBoard` copies, column by column. Of a recurring task, only the latest instance is listed. */
export function listTasksToCopy(data: Dataset, boardId: string): Task[] {
  const tasks = sortByPosition(data.tasks.listBy('boardId', boardId)).filter(
    ({ successorId }) => successorId === null || data.tasks.get(successorId) === undefined,
  );
  return TASK_STATUSES.flatMap((status) => tasks.filter((task) => task.status === status));
}
