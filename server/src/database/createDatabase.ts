import { memoizeByReference } from '@weeklane/domain';
import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import type { Database } from './schema';
import { sendPreparedStatement } from './sendPreparedStatement';

function createKyselyClient(client: pg.PoolClient, release: () => void): PostgresPoolClient {
  const query: unknown = (text: string, values: unknown[]) => sendPreparedStatement(client, text, values);
  // Kysely's other overload of `query` takes a cursor, which only streaming uses.
  return { query: query as PostgresPoolClient['query'], release };
}

/** Runs each query on any free connection of `pool`. */
export function createDatabase(pool: pg.Pool): Database {
  const getKyselyClient = memoizeByReference((client: pg.PoolClient) =>
    createKyselyClient(client, () => client.release()),
  );
  const kyselyPool = { connect: async () => getKyselyClient(await pool.connect()), end: () => pool.end() };
  return new Kysely({ dialect: new PostgresDialect({ pool: kyselyPool }) });
}

/**
 * Runs every query on `client`, which its caller releases. Unlike a Kysely transaction, it does not wait for one
 * query's result before it sends the next.
 */
export const getClientDatabase = memoizeByReference((client: pg.PoolClient): Database => {
  const kyselyClient = createKyselyClient(client, () => undefined);
  const kyselyPool = { connect: () => Promise.resolve(kyselyClient), end: () => Promise.resolve() };
  return new Kysely({ dialect: new PostgresDialect({ pool: kyselyPool }) });
});
