import type { attachmentArgsSchemas } from '@weeklane/domain';
import { sql } from 'kysely';
import type { MutationLoaders } from '../sync/MutationLoaders';
import type { SyncTransaction } from '../sync/SyncTransaction';

/** `writeRows` rejects an id that has a tombstone, so an upload that is still in progress can never commit. */
async function insertUploadTombstone(transaction: SyncTransaction, boardId: string, id: string): Promise<void> {
  await transaction.database
    .insertInto('tombstones')
    .values({ collection: 'attachments', id, scopeId: boardId, version: transaction.getVersion(boardId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const attachmentLoaders: MutationLoaders<keyof typeof attachmentArgsSchemas> = {
  async deleteAttachment(transaction, _actorId, { boardId, attachmentId, cancelsUpload }) {
    await transaction.lockBoards([boardId], { attachments: sql`id = ${attachmentId}` });
    const { boards, attachments } = transaction.data;
    if (cancelsUpload && boards.get(boardId) && !attachments.get(attachmentId)) {
      // Rolled back if the rule then rejects the actor.
      await insertUploadTombstone(transaction, boardId, attachmentId);
    }
  },
};
