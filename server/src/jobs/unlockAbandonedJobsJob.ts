import { sql } from 'kysely';
import { z } from 'zod';
import type { Job } from './Job';

/** Longer than any job runs, SMTP timeouts included. */
const ABANDONED_AFTER_MINUTES = 15;

/** graphile-worker would leave the running jobs of a killed process locked for four hours. */
export const unlockAbandonedJobsJob: Job<unknown> = {
  name: 'unlockAbandonedJobs',
  payloadSchema: z.unknown(),
  schedule: '*/5 * * * *',
  async run({ database }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs
        where locked_at < now() - make_interval(mins => ${ABANDONED_AFTER_MINUTES})
      ))
    `.execute(database);
  },
};
