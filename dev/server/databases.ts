import { randomUUID } from 'node:crypto';
import { openPool } from '@weeklane/server/database/connection';
import { StartupError } from '@weeklane/server/StartupError';
import pg from 'pg';
import { getDevDatabaseUrl } from './devEnvironment';

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Connects to the maintenance database of the same PostgreSQL server. */
async function administerDatabase(
  databaseUrl: string,
  runStatements: (pool: pg.Pool, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const pool = await openPool(replaceDatabaseName(databaseUrl, 'postgres'), console.error);
  try {
    await runStatements(pool, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await pool.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, async (pool, databaseName) => {
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount === 0) {
      await pool
        .query(`create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`)
        .catch((error: unknown) => {
          throw new StartupError(
            `Cannot create database "${databaseName}" (${String(error)}): set DATABASE_URL to a user with CREATEDB`,
          );
        });
    }
  });
}

/** Returns the URL of a new, empty database at DATABASE_URL's server. */
export async function createScratchDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `weeklane_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, (pool, databaseName) =>
    pool.query(`drop database ${pg.escapeIdentifier(databaseName)} with (force)`),
  );
}
