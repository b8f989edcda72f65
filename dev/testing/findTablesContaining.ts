import type { Database } from '@weeklane/server/database/schema';
import { sql } from 'kysely';

/** Searches every column of every table in every schema but PostgreSQL's own, ignoring case. */
export async function findTablesContaining(database: Database, text: string): Promise<string[]> {
  const { rows: tables } = await sql<{ schemaName: string; tableName: string }>`
    select schemaname as "schemaName", tablename as "tableName" from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
    order by schemaname, tablename
  `.execute(database);

  const tableNames: string[] = [];
  for (const { schemaName, tableName } of tables) {
    const { rows } = await sql`
      select 1 from ${sql.id(schemaName, tableName)} as stored where strpos(lower(stored::text), lower(${text})) > 0
    `.execute(database);
    if (rows.length > 0) {
      tableNames.push(`${schemaName}.${tableName}`);
    }
  }
  return tableNames;
}
