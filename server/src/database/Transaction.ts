import type pg from 'pg';
import { getClientDatabase } from './createDatabase';
import { isAbortedTransactionError } from './errors';
import type { Database } from './schema';
import { sendPreparedStatement } from './sendPreparedStatement';

/** The driver can always serialize these, so a write fails only in PostgreSQL, which then rolls back. */
type WriteParameter = string | number | null | readonly string[];

/** One transaction on a connection from the pool. PostgreSQL runs its statements in the order of the calls. */
export class Transaction {
  /** Kysely sends a query asynchronously. Await it before sending a statement that depends on it. */
  readonly database: Database;

  /** For each write, its error or null. */
  private readonly writeOutcomes: Promise<Error | null>[] = [];
  private hasEnded = false;

  constructor(private readonly client: pg.PoolClient) {
    this.database = getClientDatabase(client);
  }

  /** Statements that are awaited together share one round trip. */
  async sendStatement<Row extends object>(text: string, parameters: readonly unknown[]): Promise<Row[]> {
    return (await sendPreparedStatement<Row>(this.client, text, parameters)).rows;
  }

  /** Sends the statement and does not wait for its result. If it fails, `run` rejects with its error. */
  sendWrite(text: string, parameters: WriteParameter[]): void {
    const result = sendPreparedStatement(this.client, text, parameters);
    this.writeOutcomes.push(
      result.then(
        () => null,
        (error: Error) => error,
      ),
    );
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
      throw (await this.findWriteError()) ?? error;
    }
  }

  private async commit(): Promise<void> {
    const { command } = await this.client.query('commit');
    this.hasEnded = true;
    if (command !== 'COMMIT') {
      throw new Error(`The commit returned command=${command}, because an earlier statement failed`);
    }
  }

  private async rollBack(): Promise<void> {
    try {
      if (!this.hasEnded) {
        await this.client.query('rollback');
      }
      this.client.release();
    } catch {
      // The rollback fails only if the connection is lost. Closing it also ends the transaction.
      this.client.release(true);
    }
  }

  /** A write that failed by itself is the cause of every error after it. */
  private async findWriteError(): Promise<Error | null | undefined> {
    return (await Promise.all(this.writeOutcomes)).find((error) => error && !isAbortedTransactionError(error));
  }
}
