import { COLLECTIONS, type SyncPage } from '@weeklane/domain';
import type { Database } from '../../database/schema';
import { decodeCursor, encodeCursor, type Cursor } from './cursor';
import { selectPage, type PageRow } from './selectPage';

/** A version above the server's also shows that the database was restored from a backup. */
function isCursorUsable(cursor: Cursor, { epoch, currentVersions }: PageRow, userId: string): boolean {
  const isAhead = Object.entries(currentVersions).some(
    ([scopeId, version]) => (cursor.versions[scopeId] ?? 0) > version,
  );
  return cursor.epoch === epoch && cursor.userId === userId && !isAhead;
}

function serializePage(
  pageRow: PageRow,
  userId: string,
  seenVersions: Cursor['versions'],
  requiresFullSync: boolean,
): string {
  const { epoch, serverTime, currentVersions, pageVersions } = pageRow;
  const versions = Object.fromEntries(
    Object.entries({ ...seenVersions, ...pageVersions }).filter(([scopeId]) => scopeId in currentVersions),
  );
  const header: Omit<SyncPage, 'changes'> = {
    cursor: encodeCursor({ epoch, userId, versions }),
    hasMore: Object.entries(currentVersions).some(([scopeId, version]) => versions[scopeId] !== version),
    serverTime,
    requiresFullSync,
    removedBoardIds: Object.keys(seenVersions).filter((scopeId) => !(scopeId in currentVersions)),
  };
  const changes = COLLECTIONS.filter((name) => pageRow[name] !== null).map((name) => `"${name}":[${pageRow[name]}]`);
  return `${JSON.stringify(header).slice(0, -1)},"changes":{${changes.join(',')}}}`;
}

/** Returns one SyncPage as JSON text. */
export async function pullChanges(database: Database, userId: string, since?: string | null): Promise<string> {
  const cursor = since ? decodeCursor(since) : null;
  if (cursor) {
    const pageRow = await selectPage(database, { userId, seenVersions: cursor.versions });
    if (isCursorUsable(cursor, pageRow, userId)) {
      return serializePage(pageRow, userId, cursor.versions, false);
    }
  }
  return serializePage(await selectPage(database, { userId, seenVersions: {} }), userId, {}, cursor !== null);
}
