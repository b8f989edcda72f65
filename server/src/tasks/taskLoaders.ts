import {
  assertRowLimit,
  assignTaskPosition,
  getNextTaskPlacement,
  requireWritableTask,
  ROW_LIMITS,
  shouldCreateNextTask,
  type taskArgsSchemas,
  type TaskMove,
  type TaskReference,
} from '@weeklane/domain';
import { sql } from 'kysely';
import { awaitPipeline } from '../database/awaitPipeline';
import type { MutationLoaders } from '../sync/MutationLoaders';
import { isRestorable } from '../sync/restorePeriod';
import type { SyncTransaction } from '../sync/SyncTransaction';
import { buildNeighborCondition } from './neighborCondition';

function loadTask(transaction: SyncTransaction, _actorId: string, { boardId, taskId }: TaskReference): Promise<void> {
  return transaction.lockBoards([boardId], { tasks: sql`id = ${taskId}` });
}

/** Loads the whole column only when it must be renumbered. */
async function loadTaskMove(transaction: SyncTransaction, _actorId: string, move: TaskMove): Promise<void> {
  await transaction.lockBoards([move.boardId], { tasks: buildNeighborCondition(move) });
  if (assignTaskPosition(transaction.data, move).renumberedSiblings.length > 0) {
    await transaction.loadRows({ tasks: sql`"boardId" = ${move.boardId} and status = ${move.status}` });
  }
}

/** Exact at or above the limit in $2, and an upper bound below it. */
const TASK_COUNT_SQL = `
  select case when "insertedTaskCount" < $2 then "insertedTaskCount"
    else (select count(*) from tasks where "boardId" = $1 and "deletedAt" is null) end as "taskCount"
  from boards where id = $1`;

async function assertRoomForTask(transaction: SyncTransaction, boardId: string): Promise<void> {
  const parameters = [boardId, ROW_LIMITS.tasksPerBoard];
  const [board] = await transaction.sendStatement<{ taskCount: number }>(TASK_COUNT_SQL, parameters);
  assertRowLimit('tasksPerBoard', (board?.taskCount ?? 0) + 1);
}

export const taskLoaders: MutationLoaders<keyof typeof taskArgsSchemas> = {
  updateTask: loadTask,
  deleteTask: loadTask,
  reorderTask: loadTaskMove,

  async createTask(transaction, actorId, { boardId, taskId, status = 'todo' }) {
    await awaitPipeline([
      loadTaskMove(transaction, actorId, { boardId, taskId, status }),
      assertRoomForTask(transaction, boardId),
    ]);
  },

  async moveTask(transaction, actorId, move) {
    await loadTaskMove(transaction, actorId, move);
    const task = requireWritableTask(transaction.data, move, actorId);
    if (shouldCreateNextTask(task, move)) {
      await transaction.loadRows({
        tasks: buildNeighborCondition(getNextTaskPlacement(task)),
        checklistItems: sql`"taskId" = ${task.id}`,
      });
      await assertRoomForTask(transaction, task.boardId);
    }
  },

  async restoreTask(transaction, actorId, reference) {
    const isChild = sql`"taskId" = ${reference.taskId}`;
    await loadTask(transaction, actorId, reference);
    await transaction.loadDeletedRows({
      tasks: sql`id = ${reference.taskId} and ${isRestorable}`,
      checklistItems: isChild,
      attachments: isChild,
      activities: isChild,
      comments: isChild,
    });
    if (transaction.deletedRows.length === 0) {
      // The rule accepts empty `deletedRows`, so an erased or unknown task is rejected here.
      requireWritableTask(transaction.data, reference, actorId);
    } else {
      await assertRoomForTask(transaction, reference.boardId);
    }
  },
};
