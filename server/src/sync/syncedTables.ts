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

/** The tables that grow large keep each row as JSON in "syncJson", so that a pull need not serialize it. */
export function hasSyncJson(collection: Collection): boolean {
  return ['events', 'tasks', 'checklistItems', 'activities', 'comments'].includes(collection);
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
