import {
  applyMutation,
  COLLECTIONS,
  createDataset,
  DomainError,
  getTable,
  isTombstone,
  type Collection,
  type CollectionRow,
  type RowWrite,
  type SyncPage,
} from '@weeklane/domain';
import { listRowTree } from './listRowTree';
import type { QueueEntry } from './queue/QueueEntry';
import type { RowChange } from './RowChange';

type PendingMutation = Pick<QueueEntry, 'mutation' | 'deletedRows'>;

function toRemovals(rows: CollectionRow[]): RowChange[] {
  return rows.map(({ collection, row }) => ({ collection, id: row.id, row: undefined }));
}

/** A pulled row has no `writeTimes`. Without them, confirming an optimistic row normally causes no render. */
function omitWriteTimes(row: RowWrite['row']): RowWrite['row'] {
  if (!('writeTimes' in row)) {
    return row;
  }
  const { writeTimes, ...syncedFields } = row;
  return syncedFields;
}

/** The device's copy of the data: the confirmed rows with the pending mutations applied on top. */
export class Replica {
  readonly data = createDataset();

  /** Applying these in reverse leaves only the confirmed rows. */
  private undoLog: RowChange[] = [];
  private readonly deletedRowsByRootId = new Map<string, CollectionRow[]>();

  constructor(private readonly userId: string) {}

  /** Throws a DomainError, and changes nothing, when the mutation's rule rejects it. */
  applyPending({ mutation, deletedRows }: PendingMutation): void {
    const { id: mutationId, updatedAt } = mutation;
    const context = {
      data: this.data,
      deletedRows,
      actorId: this.userId,
      mutationId,
      writeTime: updatedAt,
      now: updatedAt,
    };
    for (const write of applyMutation(context, mutation).writes) {
      for (const change of this.toChanges(write)) {
        const { collection, id } = change;
        this.undoLog.push({ collection, id, row: getTable(this.data, collection).get(id) });
        this.applyChange(change);
      }
    }
  }

  /** A mutation that no longer applies is left out of the view; the server decides its result. */
  replayPending(pendingMutations: readonly PendingMutation[]): void {
    this.rollBackPending();
    for (const pendingMutation of pendingMutations) {
      try {
        this.applyPending(pendingMutation);
      } catch (error) {
        if (!(error instanceof DomainError)) {
          throw error;
        }
      }
    }
  }

  /** Returns the changes to the confirmed rows. The caller must replay the pending mutations afterwards. */
  applyPage(page: SyncPage): RowChange[] {
    this.rollBackPending();
    const appliedChanges: RowChange[] = [];
    const applyConfirmedChange = (change: RowChange): void => {
      this.applyChange(change);
      appliedChanges.push(change);
    };

    if (page.requiresFullSync) {
      this.listFullSyncRemovals().forEach(applyConfirmedChange);
    }
    for (const boardId of page.removedBoardIds) {
      this.listTreeRemovals('boards', boardId).forEach(applyConfirmedChange);
    }
    for (const collection of COLLECTIONS) {
      for (const row of page.changes[collection] ?? []) {
        if (isTombstone(row)) {
          this.listTreeRemovals(collection, row.id).forEach(applyConfirmedChange);
        } else {
          applyConfirmedChange({ collection, id: row.id, row });
        }
      }
    }
    return appliedChanges;
  }

  /** Returns the rows that this device deleted with `rootId` since it started, for an instant Undo. */
  getDeletedRows(rootId: string): CollectionRow[] {
    return this.deletedRowsByRootId.get(rootId) ?? [];
  }

  private toChanges(write: RowWrite): RowChange[] {
    if (write.collection === 'members' && write.row.userId === this.userId && write.row.leftAt !== null) {
      return this.listTreeRemovals('boards', write.row.boardId);
    }
    if (write.operation === 'delete') {
      const deletedRows = listRowTree(this.data, write.collection, write.row.id);
      this.deletedRowsByRootId.set(write.row.id, deletedRows);
      return toRemovals(deletedRows);
    }
    return [{ collection: write.collection, id: write.row.id, row: omitWriteTimes(write.row) }];
  }

  private listTreeRemovals(collection: Collection, id: string): RowChange[] {
    return toRemovals(listRowTree(this.data, collection, id));
  }

  /** The user's own row stays, because every screen needs it and its replacement may be in a later page. */
  private listFullSyncRemovals(): RowChange[] {
    return COLLECTIONS.filter((collection) => collection !== 'users').flatMap((collection) =>
      getTable(this.data, collection)
        .listAll()
        .map((row) => ({ collection, id: row.id, row: undefined })),
    );
  }

  private rollBackPending(): void {
    this.undoLog.reverse().forEach((change) => this.applyChange(change));
    this.undoLog = [];
  }

  private applyChange({ collection, id, row }: RowChange): void {
    const table = getTable(this.data, collection);
    if (row) {
      table.set(row);
    } else {
      table.delete(id);
    }
  }
}
