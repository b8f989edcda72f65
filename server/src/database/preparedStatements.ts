import { memoizeByReference } from '@weeklane/domain';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

/** Bounds the memory of each connection if some statement's text varies with its input. */
const MAX_PREPARED_STATEMENT_COUNT = 500;

const statementNamesByText = new Map<string, string>();

function getStatementName(text: string): string | undefined {
  if (!statementNamesByText.has(text) && statementNamesByText.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNamesByText.set(text, `weeklane_${statementNamesByText.size}`);
  }
  return statementNamesByText.get(text);
}

const createPreparingClient = memoizeByReference((client: pg.PoolClient): PostgresPoolClient => {
  function runQuery(text: string, values: readonly unknown[]): Promise<unknown> {
    return client.query({ name: values.length > 0 ? getStatementName(text) : undefined, text, values: [...values] });
  }
  // Kysely's other overload of `query` takes a cursor, which only streaming uses.
  return { query: runQuery as PostgresPoolClient['query'], release: () => client.release() };
});

/** Names each statement that has parameters, so that PostgreSQL parses it once for each connection and reuses its plan. */
export function createPreparingPool(pool: pg.Pool): PostgresPool {
  return { connect: async () => createPreparingClient(await pool.connect()), end: () => pool.end() };
}
