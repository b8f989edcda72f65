import type { MutationResult } from '@weeklane/domain';
import type { Database } from '@weeklane/server/database/schema';
import { sql } from 'kysely';

export interface CommitLogEntry {
  userId: string;
  result: MutationResult;
  /** The server clamps a future `updatedAt` to an instant that is not before this one. */
  transactionStart: string;
}

/** Makes PostgreSQL record the order in which mutations commit, which no API reveals. */
export async function installCommitLog(database: Database): Promise<void> {
  await sql`
    create table commit_log (sequence bigserial, id uuid, transaction_start timestamptz default now());
    create function log_commit() returns trigger language plpgsql
      as 'begin insert into commit_log (id) values (new.id); return null; end';
    create constraint trigger log_commit after insert on "mutationResults"
      initially deferred for each row execute function log_commit();
  `.execute(database);
}

/** Returns the entries in commit order, and empties the log. */
export async function takeCommitLog(database: Database): Promise<CommitLogEntry[]> {
  const { rows } = await sql<CommitLogEntry>`
    with taken as (delete from commit_log returning *)
    select "userId", result, transaction_start as "transactionStart"
    from taken join "mutationResults" using (id) order by sequence
  `.execute(database);
  return rows;
}
