import type { Database } from '@weeklane/server/database/schema';
import { sql } from 'kysely';
import { waitUntil } from './waitUntil';

const QUEUE_TIMEOUT_MS = 60_000;

/** Resolves when every job whose `run_at` has passed is finished. */
export async function waitForDueJobs(database: Database): Promise<void> {
  await waitUntil(async () => {
    const { rows } = await sql`select id from graphile_worker.jobs where run_at <= now() limit 1`.execute(database);
    return rows.length === 0;
  }, QUEUE_TIMEOUT_MS);
}

/** Runs the jobs that are scheduled within the next `minuteCount` minutes now, and waits for them. */
export async function runScheduledJobs(database: Database, minuteCount: number): Promise<void> {
  await waitForDueJobs(database);
  await sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where run_at <= now() + make_interval(mins => ${minuteCount})),
      run_at => now()
    )
  `.execute(database);
  await waitForDueJobs(database);
}
