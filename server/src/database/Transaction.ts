import type pg from 'pg';
import { awaitPipeline } from './awaitPipeline';
import { getClientDatabase } from './createDatabase';
import type { Database } from './schema';
import { sendPreparedStatement } from './sendPreparedStatement';

/** The driver cannot fail to serialize these, so a write fails only in PostgreSQL, which then refuses to commit. */
type WriteParameter = string | number | null | readonly string[];

/** One transaction on a connection from the pool. PostgreSQL runs its statements in the order of the calls. */
export class Transaction {
  /** Sends a query later than the call, so no statement that is sent before it resolves may depend on it. */
  readonly database: Database;

  private readonly writeResults: Promise<unknown>[] = [];

  constructor(private readonly client: pg.PoolClient) {
    this.database = getClientDatabase(client);
  }

  /** Statements that are awaited together share one round trip. */
  async sendStatement<Row extends object>(text: string, parameters: readonly unknown[]): Promise<Row[]> {
    return (await sendPreparedStatement<Row>(this.client, text, parameters)).rows;
  }

  /** Shares a round trip with the next statement or the commit. If it fails, `run` rejects with its error. */
  sendWrite(text: string, parameters: WriteParameter[]): void {
    const writeResult = sendPreparedStatement(this.client, text, parameters);
    // Prevents an unhandled rejection until `run` awaits the result.
    writeResult.catch(() => undefined);
    this.writeResults.push(writeResult);
  }

  /** Commits when `runStatements` returns, and rolls back when it throws. Releases the connection. */
  async run<Result>(runStatements: (transaction: this) => Result | Promise<Result>): Promise<Result> {
    try {
      await this.client.query('begin');
      const result = await runStatements(this);
      await this.commit();
      this.client.release();
      return result;
    } catch (error) {
      await this.rollBack();
      // A failed write is the cause of every error after it.
      await awaitPipeline(this.writeResults);
      throw error;
    }
  }

  private async commit(): Promise<void> {
    const { command } = await this.client.query('commit');
    if (command !== 'COMMIT') {
      throw new Error(`The commit returned command=${command}, because an earlier statement failed`);
    }
  }

  /** Releasing a client with an error closes its connection, which also ends the transaction. */
  private rollBack(): Promise<void> {
    return this.client.query('rollback').then(
      () => this.client.release(),
      (error: Error) => this.client.release(error),
    );
  }
}
