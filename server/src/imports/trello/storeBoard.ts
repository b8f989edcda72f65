import { randomUUID } from 'node:crypto';
import { rejectUniqueViolation } from '../../database/rejectUniqueViolation';
import type { Database } from '../../database/schema';
import type { ServerContext } from '../../ServerContext';
import { runMutation } from '../../sync/runMutation';
import { runSyncTransaction, type SyncTransaction } from '../../sync/SyncTransaction';
import { writeRows } from '../../sync/writeRows';
import { buildTaskWrites, deriveTaskId } from './buildTaskWrites';
import type { BoardDraft } from './convertBoard';

interface BoardImport {
  boardId: string;
  ownerId: string;
  board: BoardDraft;
}

/** Recognizes an earlier import by the derived id of its first task, or by its name if it has no tasks. */
async function isAlreadyStored(database: Database, { boardId, ownerId, board }: BoardImport): Promise<boolean> {
  const [firstTask] = board.tasks;
  const boardQuery = database
    .selectFrom('boards')
    .select('boards.id')
    .where('boards.id', '=', boardId)
    .where('ownerId', '=', ownerId);
  const query = firstTask
    ? boardQuery
        .innerJoin('tasks', 'tasks.boardId', 'boards.id')
        .where('tasks.id', '=', deriveTaskId(boardId, firstTask))
    : boardQuery.where('name', '=', board.name);
  return (await query.executeTakeFirst()) !== undefined;
}

async function insertBoard(transaction: SyncTransaction, { boardId, ownerId, board }: BoardImport): Promise<void> {
  const context = { actorId: ownerId, mutationId: randomUUID(), writeTime: transaction.now };
  await runMutation(transaction, ownerId, {
    id: context.mutationId,
    updatedAt: context.writeTime,
    type: 'createBoard',
    args: { boardId, name: board.name, color: 'blue' },
  });
  writeRows(transaction, buildTaskWrites(context, boardId, board.tasks));
}

/** Stores the whole board in one transaction and sends no notifications. A retry stores nothing. */
export function storeBoard(context: ServerContext, boardImport: BoardImport): Promise<void> {
  return runSyncTransaction(context, async (transaction) => {
    await transaction.lockUsers([boardImport.ownerId]);
    if (!(await isAlreadyStored(transaction.database, boardImport))) {
      await insertBoard(transaction, boardImport);
    }
  }).catch(rejectUniqueViolation('id_conflict', `boardId=${boardImport.boardId} is already in use`));
}
