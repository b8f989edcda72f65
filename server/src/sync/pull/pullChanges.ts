import { COLLECTIONS, type SyncPage } from '@weeklane/domain';
import type pg from 'pg';
import { decodeCursor, encodeCursor, type Cursor } from './cursor';
import { selectPage, type PageRow } from './selectPage';

/** A version above the server's also shows that the database was restored from a backup. */
function isCursorUsable(cursor: Cursor, { epoch, currentVersions }: PageRow, userId: string): boolean {
  const isAhead = Object.entries(currentVersions).some(
    ([scopeId, version]) => (cursor.versions[scopeId] ?? 0) > version,
  );
  return cursor.epoch === epoch && cursor.userId === userId && !isAhead;
}

/** Returns the members of the `changes` object as consecutive pieces of JSON text. */
function listChangeParts(pageRow: PageRow): string[] {
  const parts = COLLECTIONS.flatMap((collection) => {
    const changesJson = pageRow[collection];
    return changesJson === null ? [] : [',', `"${collection}":[`, changesJson, ']'];
  });
  return parts.slice(1);
}

function serializePage(
  pageRow: PageRow,
  userId: string,
  seenVersions: Cursor['versions'],
  requiresFullSync: boolean,
): Buffer {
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
  const parts = [JSON.stringify(header).slice(0, -1), ',"changes":{', ...listChangeParts(pageRow), '}}'];
  // Joining the parts as strings would copy megabytes once more, on the garbage-collected heap.
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}

/** Returns one SyncPage as JSON. */
export async function pullChanges(pool: pg.Pool, userId: string, since?: string | null): Promise<Buffer> {
  const cursor = since ? decodeCursor(since) : null;
  if (cursor) {
    const pageRow = await selectPage(pool, { userId, seenVersions: cursor.versions });
    if (isCursorUsable(cursor, pageRow, userId)) {
      return serializePage(pageRow, userId, cursor.versions, false);
    }
  }
  return serializePage(await selectPage(pool, { userId, seenVersions: {} }), userId, {}, cursor !== null);
}
