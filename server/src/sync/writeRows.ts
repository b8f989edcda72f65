import { COLLECTIONS, type Collection, type RowOperation, type RowWrite } from '@weeklane/domain';
import { getScopeId, isRestorableCollection, listStoredColumns } from './syncedTables';
import type { SyncTransaction } from './SyncTransaction';

type WriteStatements = Record<'insert' | 'update', string>;
type BatchWriter = (transaction: SyncTransaction, collection: Collection, writes: RowWrite[]) => void;

function listIds(writes: RowWrite[]): string[] {
  return writes.map((write) => write.row.id);
}

/**
 * $1 is the rows as JSON, and $2 their ids. An update looks each row up by id, so that no plan makes it quadratic,
 * and does not assign the id, which would take a stronger lock.
 */
function buildStatements(collection: Collection): WriteStatements {
  const assignedColumns = [...listStoredColumns(collection), 'version'].filter((column) => column !== 'id');
  const columnList = assignedColumns.map((column) => `"${column}"`).join(', ');
  return {
    insert: `
      insert into "${collection}" (id, ${columnList})
      select id, ${columnList} from json_populate_recordset(null::"${collection}", $1)
      where assert_no_tombstone('${collection}', $2)`,
    update: `
      update "${collection}" as stored set (${columnList}) = (
        select ${columnList} from jsonb_populate_record(null::"${collection}", $1::jsonb -> stored.id::text)
      )
      where id = any($2)`,
  };
}

const statementsByCollection: Partial<Record<Collection, WriteStatements>> = {};

function getStatements(collection: Collection): WriteStatements {
  return (statementsByCollection[collection] ??= buildStatements(collection));
}

function stampRow(transaction: SyncTransaction, write: RowWrite): object {
  return { ...write.row, version: transaction.getVersion(getScopeId(write)) };
}

function insertRows(transaction: SyncTransaction, collection: Collection, writes: RowWrite[]): void {
  const rowsJson = JSON.stringify(writes.map((write) => stampRow(transaction, write)));
  transaction.sendWrite(getStatements(collection).insert, [rowsJson, listIds(writes)]);
}

function updateRows(transaction: SyncTransaction, collection: Collection, writes: RowWrite[]): void {
  const rowsJson = JSON.stringify(
    Object.fromEntries(writes.map((write) => [write.row.id, stampRow(transaction, write)])),
  );
  transaction.sendWrite(getStatements(collection).update, [rowsJson, listIds(writes)]);
}

function setDeletedAt(
  transaction: SyncTransaction,
  collection: Collection,
  ids: string[],
  deletedAt: string | null,
): void {
  transaction.sendWrite(`update "${collection}" set "deletedAt" = $2 where id = any($1)`, [ids, deletedAt]);
}

function restoreRows(transaction: SyncTransaction, collection: Collection, writes: RowWrite[]): void {
  const ids = listIds(writes);
  updateRows(transaction, collection, writes);
  setDeletedAt(transaction, collection, ids, null);
  transaction.sendWrite('delete from tombstones where id = any($1) and collection = $2', [ids, collection]);
}

function insertTombstones(transaction: SyncTransaction, collection: Collection, writes: RowWrite[]): void {
  const tombstones = writes.map((write) => {
    const scopeId = getScopeId(write);
    return { collection, id: write.row.id, scopeId, version: transaction.getVersion(scopeId) };
  });
  transaction.sendWrite('insert into tombstones select * from json_populate_recordset(null::tombstones, $1)', [
    JSON.stringify(tombstones),
  ]);
}

function deleteRows(transaction: SyncTransaction, collection: Collection, writes: RowWrite[]): void {
  const ids = listIds(writes);
  if (isRestorableCollection(collection)) {
    setDeletedAt(transaction, collection, ids, transaction.now);
  } else {
    transaction.sendWrite(`delete from "${collection}" where id = any($1)`, [ids]);
  }
  if (collection === 'boards') {
    // Devices learn of a deleted board from removedBoardIds, so its scope needs no tombstone any more.
    transaction.sendWrite('delete from tombstones where "scopeId" = any($1)', [ids]);
  } else {
    insertTombstones(transaction, collection, writes);
  }
}

const BATCH_WRITERS: [RowOperation, BatchWriter][] = [
  ['insert', insertRows],
  ['update', updateRows],
  ['restore', restoreRows],
  ['delete', deleteRows],
];

/**
 * Sends the writes of a rule with one statement for each collection and operation, parents before children.
 * Every row's scope must be locked, unless `writes` inserts its board. A row may appear in `writes` only once.
 * The transaction fails with a unique violation if an inserted id is in use or has a tombstone.
 */
export function writeRows(transaction: SyncTransaction, writes: RowWrite[]): void {
  for (const write of writes) {
    if (write.collection === 'boards' && write.operation === 'insert') {
      transaction.createScope(write.row.id);
    } else if (write.collection === 'members') {
      transaction.addRecipient(write.row.boardId, write.row.userId);
    }
  }

  for (const collection of COLLECTIONS) {
    const collectionWrites = writes.filter((write) => write.collection === collection);
    for (const [operation, writeBatch] of BATCH_WRITERS) {
      const batch = collectionWrites.filter((write) => write.operation === operation);
      if (batch.length > 0) {
        writeBatch(transaction, collection, batch);
      }
    }
  }
}
