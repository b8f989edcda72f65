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

/**
 * Names a statement that has parameters, so that PostgreSQL parses it once for each connection and reuses its plan.
 * The statements of every request call this directly, because Kysely would add to each one's latency.
 */
export function sendPreparedStatement<Row extends object>(
  client: pg.Pool | pg.PoolClient,
  text: string,
  values: readonly unknown[],
): Promise<pg.QueryResult<Row>> {
  return client.query<Row>({ name: values.length > 0 ? getStatementName(text) : undefined, text }, [...values]);
}
