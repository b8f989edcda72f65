import { sql } from 'kysely';
import { z } from 'zod';
import type { Job } from '../jobs/Job';
import { isRestorable } from './restorePeriod';

/** Null, and therefore not a match, for a row that is not deleted. */
const isPastRestorePeriod = sql<boolean>`not (${isRestorable})`;

/** Locks no scope, because devices receive only the tombstones of these rows, and those stay. */
export const eraseDeletedRowsJob: Job<unknown> = {
  name: 'eraseDeletedRows',
  payloadSchema: z.unknown(),
  schedule: '20 3 * * *',
  async run({ database }) {
    await database.deleteFrom('events').where(isPastRestorePeriod).execute();
    await database.deleteFrom('tasks').where(isPastRestorePeriod).execute();
  },
};
