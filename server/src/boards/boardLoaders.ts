import type { boardArgsSchemas } from '@weeklane/domain';
import { sql } from 'kysely';
import type { MutationLoaders } from '../sync/MutationLoaders';
import type { SyncTransaction } from '../sync/SyncTransaction';

/** Loads what the board limit reads. The user's lock makes concurrent checks of that limit run one at a time. */
async function lockBoardOwner(transaction: SyncTransaction, ownerId: string): Promise<void> {
  await transaction.lockUsers([ownerId]);
  await transaction.loadRows({ users: sql`id = ${ownerId}`, boards: sql`"ownerId" = ${ownerId} and not archived` });
}

async function loadMembership(transaction: SyncTransaction, boardId: string, userId: string): Promise<void> {
  await transaction.lockUsers([userId]);
  await transaction.lockBoards([boardId], {
    users: sql`id = ${userId}`,
    tasks: sql`"boardId" = ${boardId} and ${userId} in ("assigneeId", "completedBy")`,
  });
}

export const boardLoaders: MutationLoaders<keyof typeof boardArgsSchemas> = {
  createBoard: lockBoardOwner,
  leaveBoard: (transaction, actorId, { boardId }) => loadMembership(transaction, boardId, actorId),
  removeMember: (transaction, _actorId, { boardId, userId }) => loadMembership(transaction, boardId, userId),

  async duplicateBoard(transaction, actorId, { sourceBoardId }) {
    await lockBoardOwner(transaction, actorId);
    // The source board is not written, and one statement reads it from one snapshot, so it needs no lock.
    await transaction.loadRows({
      boards: sql`id = ${sourceBoardId}`,
      members: sql`"boardId" = ${sourceBoardId} and "userId" = ${actorId}`,
      tasks: sql`"boardId" = ${sourceBoardId}`,
      checklistItems: sql`"boardId" = ${sourceBoardId}`,
    });
  },

  async updateBoard(transaction, actorId, { boardId }) {
    await lockBoardOwner(transaction, actorId);
    await transaction.lockBoards([boardId]);
  },

  async deleteBoard(transaction, actorId, { boardId }) {
    await transaction.lockUsers([actorId]);
    await transaction.lockBoards([boardId]);
  },

  async transferOwnership(transaction, _actorId, { boardId, userId }) {
    await lockBoardOwner(transaction, userId);
    await transaction.lockBoards([boardId]);
  },
};
