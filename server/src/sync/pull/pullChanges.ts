import type { SyncPage } from '@weeklane/domain';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import { limitRangesToPage, selectChangesJson, type VersionRange } from './changeQueries';
import { decodeCursor, encodeCursor, type Cursor } from './cursor';

interface ServerState {
  epoch: string;
  serverTime: string;
  /** The current version of each scope that the user can read, the user's own scope first. */
  versions: Cursor['versions'];
}

function selectServerState(database: Database, userId: string): Promise<ServerState> {
  const versions = sql<ServerState['versions']>`(
    select coalesce(json_object_agg(id, version order by id <> ${userId}, id), '{}') from scopes
    where id = any(${userId}::uuid || array(select "boardId" from members where "userId" = ${userId} and "leftAt" is null))
  )`;
  return database
    .selectFrom('syncEpoch')
    .select(['epoch', sql<string>`clock_timestamp()`.as('serverTime'), versions.as('versions')])
    .limit(sql.lit(1))
    .executeTakeFirstOrThrow();
}

/** A version above the server's also shows that the database was restored from a backup. */
function isCursorUsable(cursor: Cursor, state: ServerState, userId: string): boolean {
  const isAhead = Object.entries(state.versions).some(
    ([scopeId, version]) => (cursor.versions[scopeId] ?? 0) > version,
  );
  return cursor.epoch === state.epoch && cursor.userId === userId && !isAhead;
}

async function readPageJson(database: Database, userId: string, cursor: Cursor | null): Promise<string> {
  const state = await selectServerState(database, userId);
  const requiresFullSync = cursor !== null && !isCursorUsable(cursor, state, userId);
  const seenVersions = cursor && !requiresFullSync ? cursor.versions : {};

  const unseenRanges = Object.entries(state.versions)
    .map(([scopeId, lastVersion]): VersionRange => ({ scopeId, lastVersion, afterVersion: seenVersions[scopeId] ?? 0 }))
    .filter((range) => range.afterVersion < range.lastVersion);
  const pageRanges = unseenRanges.length > 0 ? await limitRangesToPage(database, unseenRanges) : [];
  const changesJson = pageRanges.length > 0 ? await selectChangesJson(database, pageRanges) : '{}';

  const versions = Object.fromEntries([
    ...Object.entries(seenVersions).filter(([scopeId]) => scopeId in state.versions),
    ...pageRanges.map((range): [string, number] => [range.scopeId, range.lastVersion]),
  ]);
  const header: Omit<SyncPage, 'changes'> = {
    cursor: encodeCursor({ epoch: state.epoch, userId, versions }),
    hasMore: unseenRanges.some((range) => versions[range.scopeId] !== range.lastVersion),
    serverTime: state.serverTime,
    requiresFullSync,
    removedBoardIds: Object.keys(seenVersions).filter((scopeId) => !(scopeId in state.versions)),
  };
  return `${JSON.stringify(header).slice(0, -1)},"changes":${changesJson}}`;
}

/** Returns one SyncPage as JSON text. Memberships and rows are read in one snapshot. */
export function pullChanges(database: Database, userId: string, since: string | undefined): Promise<string> {
  const cursor = since ? decodeCursor(since) : null;
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((snapshot) => readPageJson(snapshot, userId, cursor));
}
