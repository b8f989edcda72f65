import {
  BOARD_COLLECTIONS,
  rowSchemas,
  TASK_CHILD_COLLECTIONS,
  type Collection,
  type CollectionRow,
} from '@weeklane/domain';

export function isBoardCollection(collection: Collection): boolean {
  return BOARD_COLLECTIONS.some((name) => name === collection);
}

export function isTaskChildCollection(collection: Collection): boolean {
  return TASK_CHILD_COLLECTIONS.some((name) => name === collection);
}

/** A deleted row of these collections keeps its content, marked by `deletedAt`, until it is erased. */
export function isRestorableCollection(collection: Collection): collection is 'events' | 'tasks' {
  return collection === 'events' || collection === 'tasks';
}

export function getScopeColumn(collection: Collection): string {
  if (collection === 'users') {
    return 'id';
  }
  if (collection === 'events') {
    return 'ownerId';
  }
  return isBoardCollection(collection) ? 'boardId' : 'userId';
}

export function getScopeId({ collection, row }: CollectionRow): string {
  const fields: Record<string, unknown> = row;
  return String(fields[getScopeColumn(collection)]);
}

/** The columns that devices receive. */
export function listSyncedColumns(collection: Collection): string[] {
  return Object.keys(rowSchemas[collection].shape);
}

/** The columns that rules read and write. A table with `updatedAt` also stores each field's write time. */
export function listStoredColumns(collection: Collection): string[] {
  const columns = listSyncedColumns(collection);
  return columns.includes('updatedAt') ? [...columns, 'writeTimes'] : columns;
}

/**
 * Formats each timestamptz column, which by convention is named `at` or `…At`, as Date.toISOString does.
 * The zone is an offset, because PostgreSQL would look up the name 'UTC' again for every value.
 */
export function buildSelectList(columns: string[]): string {
  return columns
    .map((column) =>
      column === 'at' || column.endsWith('At')
        ? `to_char("${column}" at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${column}"`
        : `"${column}"`,
    )
    .join(', ');
}
