import { randomUUID } from 'node:crypto';
import { DomainError } from '@weeklane/domain';
import type { Database } from '../database/schema';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { lockUserAndBoards, saveUser } from '../users/accounts';

/** Replaces the user's avatar, if they have one, and returns the new `avatarUrl`. */
export function saveAvatar(context: ServerContext, userId: string, content: Buffer): Promise<string> {
  const id = randomUUID();
  const avatarUrl = `/avatars/${id}`;
  return runSyncTransaction(context, async (transaction) => {
    const user = await lockUserAndBoards(transaction, userId);
    await transaction.database
      .insertInto('avatars')
      .values({ id, userId, content })
      .onConflict((conflict) => conflict.column('userId').doUpdateSet({ id, content }))
      .execute();
    saveUser(transaction, { ...user, avatarUrl });
    return avatarUrl;
  });
}

export function deleteAvatar(context: ServerContext, userId: string): Promise<void> {
  return runSyncTransaction(context, async (transaction) => {
    const user = await lockUserAndBoards(transaction, userId);
    await transaction.database.deleteFrom('avatars').where('userId', '=', userId).execute();
    saveUser(transaction, { ...user, avatarUrl: null });
  });
}

export async function getAvatarContent(database: Database, avatarId: string): Promise<Buffer> {
  const avatar = await database.selectFrom('avatars').select('content').where('id', '=', avatarId).executeTakeFirst();
  if (!avatar) {
    throw new DomainError(404, 'avatar_not_found', `avatarId=${avatarId} does not exist`);
  }
  return avatar.content;
}
