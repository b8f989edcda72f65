import { runMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';
import { createDatabase } from './createDatabase';
import { MIGRATION_SCRIPTS } from './migrations';

function createMigration(script: string): Migration {
  return {
    up: async (database) => {
      await sql.raw(script).execute(database);
    },
  };
}

/** Safe when several processes start together: both migrators serialize on locks in PostgreSQL. */
export async function migrateDatabase(pool: pg.Pool, scripts = MIGRATION_SCRIPTS): Promise<void> {
  await runMigrations({ pgPool: pool });

  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [name, createMigration(script)]),
  );
  const migrator = new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) {
    throw new Error('Database migration failed', { cause: error });
  }
}
