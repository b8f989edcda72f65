import { sql } from 'kysely';
import type { MutationLoaders } from '../sync/MutationLoaders';
import { lockUser, lockUserAndBoards } from './accounts';

export const userLoaders: MutationLoaders<'updateUser' | 'updateNotificationPrefs'> = {
  async updateUser(transaction, actorId, { displayName }) {
    await (displayName === undefined ? lockUser(transaction, actorId) : lockUserAndBoards(transaction, actorId));
  },

  async updateNotificationPrefs(transaction, actorId) {
    await transaction.lockUsers([actorId]);
    await transaction.loadRows({ notificationPrefs: sql`id = ${actorId}` });
  },
};
