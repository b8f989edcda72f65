import type { Dataset } from '@weeklane/domain';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { selectDataset } from '../sync/selectRows';

/** Reads, without a lock, the rows that `requireReadableBoard` and `requireOwnedBoard` check. */
export function selectMembership(database: Database, boardId: string, userId: string): Promise<Dataset> {
  return selectDataset(database, {
    boards: sql`id = ${boardId}`,
    members: sql`"boardId" = ${boardId} and "userId" = ${userId}`,
  });
}
