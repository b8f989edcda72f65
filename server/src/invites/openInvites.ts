import { DomainError, requireOwnedBoard, type Invite, type InviteReference } from '@weeklane/domain';
import { sql } from 'kysely';
import { selectMembership } from '../boards/selectMembership';
import type { Database } from '../database/schema';

async function assertOwnsBoard(database: Database, userId: string, boardId: string): Promise<void> {
  requireOwnedBoard(await selectMembership(database, boardId, userId), boardId, userId);
}

/** Lists the newest first. */
export async function listOpenInvites(database: Database, userId: string, boardId: string): Promise<Invite[]> {
  await assertOwnsBoard(database, userId, boardId);
  return database
    .selectFrom('invites')
    .selectAll()
    .where('boardId', '=', boardId)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', sql<string>`now()`)
    .orderBy('createdAt', 'desc')
    .execute();
}

export async function revokeInvite(
  database: Database,
  userId: string,
  { boardId, inviteId }: InviteReference,
): Promise<void> {
  await assertOwnsBoard(database, userId, boardId);
  await database
    .deleteFrom('invites')
    .where('id', '=', inviteId)
    .where('boardId', '=', boardId)
    .where('usedBy', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(
      () => new DomainError(404, 'invite_not_found', `inviteId=${inviteId} is not open on boardId=${boardId}`),
    );
}
