import { DAY_MS } from '@weeklane/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Job } from '../jobs/Job';
import { isModifiedBefore, listStorageKeys, removeStoredFile } from '../storage/storedFiles';
import { ATTACHMENT_KEY_PREFIX } from './attachmentStorageKeys';

/** A younger file without a row may belong to an upload in progress. */
const MIN_ORPHAN_AGE_MS = DAY_MS;

/** Enqueued by name from the delete trigger on `attachments` (migration 006). */
export const removeAttachmentFileJob: Job<{ storageKey: string }> = {
  name: 'removeAttachmentFile',
  payloadSchema: z.object({ storageKey: z.string() }),
  run: ({ config }, { storageKey }) => removeStoredFile(config, storageKey),
};

/** Removes what a crash left between writing a file and committing its row. */
export const sweepOrphanedFilesJob: Job<unknown> = {
  name: 'sweepOrphanedFiles',
  payloadSchema: z.unknown(),
  schedule: '41 3 * * *',
  async run({ config, database }) {
    const storageKeys = await listStorageKeys(config, ATTACHMENT_KEY_PREFIX);
    const orphans = await sql<{ storageKey: string }>`
      select unnest(${storageKeys}::text[]) as "storageKey" except select "storageKey" from attachments
    `.execute(database);
    for (const { storageKey } of orphans.rows) {
      if (await isModifiedBefore(config, storageKey, Date.now() - MIN_ORPHAN_AGE_MS)) {
        await removeStoredFile(config, storageKey);
      }
    }
  },
};
