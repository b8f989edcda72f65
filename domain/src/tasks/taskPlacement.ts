import { assignPosition, type PositionAssignment } from '../common/positions';
import type { Dataset } from '../sync/Dataset';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { Task } from './taskSchemas';

export type TaskMove = MutationArgs['moveTask'];

/** Without a neighbor in the column, a task goes last, or first in Done so that recent work is on top. */
export function assignTaskPosition(
  data: Dataset,
  { boardId, taskId, status, previousTaskId, nextTaskId }: TaskMove,
): PositionAssignment<Task> {
  const siblings = data.tasks.listBy('boardId', boardId).filter((task) => task.status === status && task.id !== taskId);
  return assignPosition(siblings, {
    previousId: previousTaskId,
    nextId: nextTaskId,
    fallbackEdge: status === 'done' ? 'first' : 'last',
  });
}
