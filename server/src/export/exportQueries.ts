import { COLLECTIONS, type Collection, type RowSet } from '@weeklane/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/schema';
import { selectRows, type RowConditions } from '../sync/selectRows';
import { getScopeColumn, isBoardCollection, isTaskChildCollection } from '../sync/syncedTables';

/** Matches what a device holds of the scope, and therefore no child of a deleted task. */
function buildScopeCondition(collection: Collection, scopeId: string): RawBuilder<unknown> {
  return isTaskChildCollection(collection)
    ? sql`"taskId" in (select id from tasks where "boardId" = ${scopeId} and "deletedAt" is null)`
    : sql`${sql.id(getScopeColumn(collection))} = ${scopeId}`;
}

function selectScopeRows(database: Database, collections: Collection[], scopeId: string): Promise<RowSet> {
  const conditions: RowConditions = {};
  for (const collection of collections) {
    conditions[collection] = buildScopeCondition(collection, scopeId);
  }
  return selectRows(database, conditions);
}

export function selectUserRows(database: Database, userId: string): Promise<RowSet> {
  const userCollections = COLLECTIONS.filter((collection) => !isBoardCollection(collection));
  return selectScopeRows(database, userCollections, userId);
}

export function selectBoardRows(database: Database, boardId: string): Promise<RowSet> {
  return selectScopeRows(database, COLLECTIONS.filter(isBoardCollection), boardId);
}

export function selectReadableBoards(database: Database, userId: string): Promise<{ id: string; name: string }[]> {
  return database
    .selectFrom('boards')
    .innerJoin('members', 'members.boardId', 'boards.id')
    .select(['boards.id', 'boards.name'])
    .where('members.userId', '=', userId)
    .where('members.leftAt', 'is', null)
    .orderBy('boards.createdAt')
    .execute();
}
