import { randomUUID } from 'node:crypto';
import { buildNewTask, buildTaskInsertWrites, POSITION_STEP, type Task } from '@weeklane/domain';
import type { ServerContext } from '@weeklane/server/ServerContext';
import { runSyncTransaction } from '@weeklane/server/sync/SyncTransaction';
import { writeRows } from '@weeklane/server/sync/writeRows';

/** Writes many tasks in one transaction, which is much faster than one mutation for each. */
export function insertTasks(
  context: ServerContext,
  actorId: string,
  boardId: string,
  taskFields: Partial<Task>[],
): Promise<Task[]> {
  return runSyncTransaction(context, async (transaction) => {
    await transaction.lockBoards([boardId]);
    const activityContext = { actorId, mutationId: randomUUID(), writeTime: transaction.now };
    const tasks = taskFields.map((fields, index) =>
      buildNewTask(activityContext, {
        id: randomUUID(),
        boardId,
        title: `Task ${index + 1}`,
        status: 'todo',
        position: (index + 1) * POSITION_STEP,
        ...fields,
      }),
    );
    writeRows(
      transaction,
      tasks.flatMap((task) => buildTaskInsertWrites(activityContext, task)),
    );
    return tasks;
  });
}
