import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/schema';
import type { Transaction } from '../database/Transaction';
import type { ServerContext } from '../ServerContext';

/** A durable side effect. `run` may execute more than once, and is retried with backoff when it throws. */
export interface Job<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** A crontab schedule in UTC, for a job that also runs periodically. */
  schedule?: string;
  maxAttempts?: number;
  /** Labels by which removeFlaggedJobs finds the job while it waits or after it has failed. */
  listFlags?(payload: Payload): string[];
  run(context: ServerContext, payload: Payload): Promise<void>;
}

interface JobOptions {
  runAt?: string;
  /** Replaces a waiting job that has the same key. */
  jobKey?: string;
}

const ADD_JOB_SQL = `
  select from graphile_worker.add_job(
    $1, $2::json, run_at => $3::timestamptz, job_key => $4::text, max_attempts => $5::integer, flags => $6::text[]
  )`;

/** Pass the transaction that causes the job, so that both commit or neither does. */
export function enqueueJob<Payload>(
  transaction: Transaction,
  job: Job<Payload>,
  payload: Payload,
  options: JobOptions = {},
): void {
  transaction.sendWrite(ADD_JOB_SQL, [
    job.name,
    JSON.stringify(payload),
    options.runAt ?? null,
    options.jobKey ?? null,
    job.maxAttempts ?? null,
    job.listFlags?.(payload) ?? null,
  ]);
}

/** Skips a job that is running. */
export async function removeFlaggedJobs(database: Database, flag: string): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where flags ? ${flag}))
  `.execute(database);
}
