import { assertRowLimit, requireWritableTask, type commentArgsSchemas, type MutationArgs } from '@weeklane/domain';
import { sql } from 'kysely';
import type { MutationLoaders } from '../sync/MutationLoaders';
import type { SyncTransaction } from '../sync/SyncTransaction';

function loadComment(
  transaction: SyncTransaction,
  _actorId: string,
  { boardId, taskId, commentId }: MutationArgs['deleteComment'],
): Promise<void> {
  return transaction.lockBoards([boardId], { tasks: sql`id = ${taskId}`, comments: sql`id = ${commentId}` });
}

async function countComments({ database }: SyncTransaction, taskId: string): Promise<number> {
  const { commentCount } = await database
    .selectFrom('comments')
    .select(database.fn.countAll<number>().as('commentCount'))
    .where('taskId', '=', taskId)
    .executeTakeFirstOrThrow();
  return commentCount;
}

export const commentLoaders: MutationLoaders<keyof typeof commentArgsSchemas> = {
  updateComment: loadComment,
  deleteComment: loadComment,

  /** The rule cannot check the limit here, because the task's other comments are not loaded. */
  async createComment(transaction, actorId, args) {
    await loadComment(transaction, actorId, args);
    const task = requireWritableTask(transaction.data, args, actorId);
    assertRowLimit('commentsPerTask', (await countComments(transaction, task.id)) + 1);
  },
};
