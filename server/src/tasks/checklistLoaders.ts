import type { checklistArgsSchemas, TaskReference } from '@weeklane/domain';
import { sql } from 'kysely';
import type { MutationLoaders } from '../sync/MutationLoaders';
import type { SyncTransaction } from '../sync/SyncTransaction';

function loadChecklist(
  transaction: SyncTransaction,
  _actorId: string,
  { boardId, taskId }: TaskReference,
): Promise<void> {
  return transaction.lockBoards([boardId], { tasks: sql`id = ${taskId}`, checklistItems: sql`"taskId" = ${taskId}` });
}

export const checklistLoaders: MutationLoaders<keyof typeof checklistArgsSchemas> = {
  createChecklistItem: loadChecklist,
  updateChecklistItem: loadChecklist,
  reorderChecklistItem: loadChecklist,
  deleteChecklistItem: loadChecklist,
};
