import { sql } from 'kysely';
import { z } from 'zod';
import type { Job } from '../jobs/Job';

const EXPIRING_TABLES = ['emailCodes', 'sessions', 'attemptCounters'] as const;

/** Every reader checks `expiresAt` itself, so a missed run only keeps the rows for longer. */
export const deleteExpiredRowsJob: Job<unknown> = {
  name: 'deleteExpiredRows',
  payloadSchema: z.unknown(),
  schedule: '40 * * * *',
  async run({ database }) {
    for (const table of EXPIRING_TABLES) {
      await database
        .deleteFrom(table)
        .where('expiresAt', '<=', sql<string>`now()`)
        .execute();
    }
  },
};
