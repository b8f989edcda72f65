import { requestEmailCode } from '@weeklane/app/src/services/api/authApi';
import { waitForEmailCode } from '@weeklane/dev/testing/mailbox';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';
import { deleteExpiredRowsJob } from './deleteExpiredRowsJob';

const server = await startServerForFile();
const { database } = server.context;
const TABLES = ['emailCodes', 'sessions', 'attemptCounters'] as const;

async function createRowInEachTable(): Promise<void> {
  const user = await TestUser.signUp(server.url);
  await requestEmailCode(user.api, user.email);
  await waitForEmailCode(server.url, user.email, 1);
}

test.each(TABLES)('the job deletes expired %s', async (table) => {
  await createRowInEachTable();
  await database.updateTable(table).set({ expiresAt: '2020-01-01T00:00:00.000Z' }).execute();

  await deleteExpiredRowsJob.run(server.context, {});

  expect(await database.selectFrom(table).selectAll().execute()).toEqual([]);
});

test.each(TABLES)('the job keeps unexpired %s', async (table) => {
  await createRowInEachTable();

  await deleteExpiredRowsJob.run(server.context, {});

  expect(await database.selectFrom(table).selectAll().execute()).not.toEqual([]);
});
