import { CompiledQuery, type QueryResult } from 'kysely';
import type { Database } from './schema';

/** Runs SQL text without the query builder, whose compilation would dominate the statements that every request runs. */
export function runStatement<Row>(database: Database, text: string, parameters: unknown[]): Promise<QueryResult<Row>> {
  return database.executeQuery<Row>(CompiledQuery.raw(text, parameters));
}
