import { assignPosition, type PositionAssignment } from '../common/positions';
import type { Dataset } from '../sync/Dataset';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { Task } from './taskSchemas';

export type TaskMove = MutationArgs['moveTask'];

/** Without a neighbor in the column, a task goes last, or first in Done so that recent work is on top. */
export function assignTaskPosition(data: Dataset, move: TaskMove): PositionAssignment<Task> {
  const siblings = data.tasks
    .listBy('boardId', move.boardId)
    .filter((task) => task.status === move.status && task.id !== move.taskId);
  return assignPosition(siblings, {
    previousId: move.previousTaskId,
    nextId: move.nextTaskId,
    fallbackEdge: move.status === 'done' ? 'first' : 'last',
  });
}
