import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../database/schema';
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

/** Pass the transaction that causes the job, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  database: Database,
  job: Job<Payload>,
  payload: Payload,
  options: JobOptions = {},
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      run_at => ${options.runAt ?? null}::timestamptz,
      job_key => ${options.jobKey ?? null}::text,
      max_attempts => ${job.maxAttempts ?? null}::integer,
      flags => ${job.listFlags?.(payload) ?? null}::text[]
    )
  `.execute(database);
}

/** Skips a job that is running. */
export async function removeFlaggedJobs(database: Database, flag: string): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where flags ? ${flag}))
  `.execute(database);
}
