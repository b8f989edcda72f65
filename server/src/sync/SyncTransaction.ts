import { addRows, createDataset, listCollectionRows, type CollectionRow } from '@weeklane/domain';
import { sql } from 'kysely';
import type pg from 'pg';
import { awaitPipeline } from '../database/awaitPipeline';
import { getClientDatabase } from '../database/createDatabase';
import { runTransaction } from '../database/runTransaction';
import type { Database } from '../database/schema';
import { sendPreparedStatement } from '../database/sendPreparedStatement';
import type { LiveUpdates } from '../live/createLiveUpdates';
import { selectRows, type RowConditions } from './selectRows';

type CommitListener = (liveUpdates: LiveUpdates) => void;

const CREATE_SCOPE_SQL = 'insert into scopes (id, version) values ($1, 1) returning version, clock_timestamp() as now';
const LOCK_SCOPE_SQL =
  'update scopes set version = version + 1 where id = $1 returning version, clock_timestamp() as now';

/**
 * A transaction that writes synced rows. Incrementing a scope's version takes a FOR NO KEY UPDATE lock on it,
 * so versions are in commit order. Lock users before boards, each kind in one call, to rule out deadlocks.
 */
export class SyncTransaction {
  readonly database: Database;
  /** The rows loaded so far, as they were before this transaction wrote any. */
  readonly data = createDataset();
  deletedRows: CollectionRow[] = [];
  /** The database's clock, read after the latest lock. */
  now = new Date().toISOString();

  private readonly versionsByScopeId = new Map<string, number>();
  private readonly userIdsByScopeId = new Map<string, Set<string>>();
  private readonly commitListeners: CommitListener[] = [];

  constructor(private readonly client: pg.PoolClient) {
    this.database = getClientDatabase(client);
  }

  /**
   * Sends the statement before it returns, so PostgreSQL runs it before any later statement or query of this
   * transaction. Statements that are awaited together therefore keep their order and share one round trip.
   */
  sendStatement<Row extends object>(text: string, parameters: unknown[]): Promise<pg.QueryResult<Row>> {
    return sendPreparedStatement(this.client, text, parameters);
  }

  /** Fails with a unique violation if a user or a board, even a deleted one, has this id. */
  createScope(scopeId: string): Promise<void> {
    return this.acquireScope(CREATE_SCOPE_SQL, scopeId);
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
    addRows(this.data, await selectRows(this.database, conditions));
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
    await awaitPipeline(sortedScopeIds.map((scopeId) => this.acquireScope(LOCK_SCOPE_SQL, scopeId)));
  }

  private async acquireScope(statement: string, scopeId: string): Promise<void> {
    const [scope] = (await this.sendStatement<{ version: number; now: string }>(statement, [scopeId])).rows;
    if (scope) {
      this.versionsByScopeId.set(scopeId, scope.version);
      this.now = scope.now;
    }
  }
}

/** Rolls back when `runStatements` throws. After a commit it signals every user of a locked scope. */
export async function runSyncTransaction<Result>(
  context: { pool: pg.Pool; liveUpdates: LiveUpdates },
  runStatements: (transaction: SyncTransaction) => Promise<Result>,
): Promise<Result> {
  const committed = await runTransaction(context.pool, async (client) => {
    const transaction = new SyncTransaction(client);
    return { transaction, result: await runStatements(transaction) };
  });
  committed.transaction.publishCommit(context.liveUpdates);
  return committed.result;
}
