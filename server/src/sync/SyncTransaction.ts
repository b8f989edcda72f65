import { addRows, createDataset, listCollectionRows, type CollectionRow, type RowSet } from '@weeklane/domain';
import { sql } from 'kysely';
import type pg from 'pg';
import { awaitPipeline } from '../database/awaitPipeline';
import { Transaction } from '../database/Transaction';
import type { LiveUpdates } from '../live/createLiveUpdates';
import { buildRowsQuery, selectRows, type RowConditions } from './selectRows';

type CommitListener = (liveUpdates: LiveUpdates) => void;

const FIRST_VERSION = 1;
const LOCK_SCOPE_SQL =
  'update scopes set version = version + 1 where id = $1 returning version, clock_timestamp() as now';

/**
 * A transaction that writes synced rows. Incrementing a scope's version takes a FOR NO KEY UPDATE lock on it,
 * so versions are in commit order. Lock users before boards, each kind in one call, to rule out deadlocks.
 */
export class SyncTransaction extends Transaction {
  /** The rows loaded so far, as they were before this transaction wrote any. */
  readonly data = createDataset();
  deletedRows: CollectionRow[] = [];
  /** The database's clock, read after the latest lock. Before the first lock it is this process's clock. */
  now = new Date().toISOString();

  private readonly versionsByScopeId = new Map<string, number>();
  private readonly userIdsByScopeId = new Map<string, Set<string>>();
  private readonly commitListeners: CommitListener[] = [];

  /** The transaction fails with a unique violation if a user or a board, even a deleted one, has this id. */
  createScope(scopeId: string): void {
    this.sendWrite('insert into scopes (id, version) values ($1, $2)', [scopeId, FIRST_VERSION]);
    this.versionsByScopeId.set(scopeId, FIRST_VERSION);
  }

  async lockUsers(userIds: readonly string[]): Promise<void> {
    await this.lockScopes(userIds);
    userIds.forEach((userId) => this.addRecipient(userId, userId));
  }

  /** Also loads the boards, their current members and `additionalRows`. */
  async lockBoards(boardIds: readonly string[], additionalRows: RowConditions = {}): Promise<void> {
    const conditions = {
      boards: sql`id = any(${boardIds})`,
      members: sql`"boardId" = any(${boardIds}) and "leftAt" is null`,
      ...additionalRows,
    };
    await awaitPipeline([this.lockScopes(boardIds), this.loadRows(conditions)]);
    this.data.members.listAll().forEach((member) => this.addRecipient(member.boardId, member.userId));
  }

  async loadRows(conditions: RowConditions): Promise<void> {
    const query = buildRowsQuery(conditions).compile(this.database);
    const [rowSet = {}] = await this.sendStatement<RowSet>(query.sql, query.parameters);
    addRows(this.data, rowSet);
  }

  async loadDeletedRows(conditions: RowConditions): Promise<void> {
    this.deletedRows = listCollectionRows(await selectRows(this.database, conditions, 'deleted'));
  }

  getVersion(scopeId: string): number {
    const version = this.versionsByScopeId.get(scopeId);
    if (version === undefined) {
      throw new Error(`scopeId=${scopeId} must be locked before its rows are written`);
    }
    return version;
  }

  /** Sends `scopeChanged` to the user after the commit. */
  addRecipient(scopeId: string, userId: string): void {
    this.userIdsByScopeId.set(scopeId, (this.userIdsByScopeId.get(scopeId) ?? new Set<string>()).add(userId));
  }

  onCommit(listener: CommitListener): void {
    this.commitListeners.push(listener);
  }

  publishCommit(liveUpdates: LiveUpdates): void {
    this.commitListeners.forEach((listener) => listener(liveUpdates));
    for (const [scopeId, userIds] of this.userIdsByScopeId) {
      liveUpdates.emitToUsers([...userIds], 'scopeChanged', { scopeId });
    }
  }

  /** Skips a scope that does not exist; the rule then reports the missing row. */
  private async lockScopes(scopeIds: readonly string[]): Promise<void> {
    const sortedScopeIds = [...new Set(scopeIds)].sort();
    await awaitPipeline(sortedScopeIds.map((scopeId) => this.lockScope(scopeId)));
  }

  private async lockScope(scopeId: string): Promise<void> {
    const [scope] = await this.sendStatement<{ version: number; now: string }>(LOCK_SCOPE_SQL, [scopeId]);
    if (scope) {
      this.versionsByScopeId.set(scopeId, scope.version);
      this.now = scope.now;
    }
  }
}

/** Rolls back when `runStatements` throws. After a commit it signals every user of a locked scope. */
export async function runSyncTransaction<Result>(
  context: { pool: pg.Pool; liveUpdates: LiveUpdates },
  runStatements: (transaction: SyncTransaction) => Result | Promise<Result>,
): Promise<Result> {
  const transaction = new SyncTransaction(await context.pool.connect());
  const result = await transaction.run(runStatements);
  transaction.publishCommit(context.liveUpdates);
  return result;
}
