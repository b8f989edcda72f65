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
      max_attempts => ${job.maxAttempts ?? null}::integer
    )
  `.execute(database);
}
