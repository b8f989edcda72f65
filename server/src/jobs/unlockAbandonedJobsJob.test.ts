import { waitForEmailCode } from '@weeklane/dev/testing/mailbox';
import { createTestEmail } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sendEmailCodeJob } from '../auth/emailCodes';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { enqueueJob } from './Job';
import { unlockAbandonedJobsJob } from './unlockAbandonedJobsJob';

const server = await startServerForFile();

test('a job that a killed process had locked runs again', async () => {
  const email = createTestEmail();
  await runSyncTransaction(server.context, async (transaction) => {
    enqueueJob(transaction, sendEmailCodeJob, { email });
    await sql`update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() - interval '16 minutes'`.execute(
      transaction.database,
    );
  });

  await unlockAbandonedJobsJob.run(server.context, undefined);

  expect(await waitForEmailCode(server.url, email)).toHaveLength(6);
});
