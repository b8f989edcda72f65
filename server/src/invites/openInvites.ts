import {
  addRows,
  createDataset,
  DomainError,
  requireOwnedBoard,
  type Invite,
  type InviteReference,
} from '@weeklane/domain';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { selectRows } from '../sync/selectRows';

async function assertOwnsBoard(database: Database, userId: string, boardId: string): Promise<void> {
  const data = createDataset();
  const rows = await selectRows(database, {
    boards: sql`id = ${boardId}`,
    members: sql`"boardId" = ${boardId} and "userId" = ${userId}`,
  });
  addRows(data, rows);
  requireOwnedBoard(data, boardId, userId);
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
