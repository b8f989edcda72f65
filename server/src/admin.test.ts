import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';

const server = await startServerForFile();

/** DATABASE_URL is the only server setting in the environment. Rejects when the exit code is not 0. */
async function runAdminProcess(...commandArguments: string[]): Promise<void> {
  const entryPath = join(import.meta.dirname, 'admin.ts');
  const env = { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL };
  await promisify(execFile)(process.execPath, ['--import', 'tsx', entryPath, ...commandArguments], { env });
}

test('set-plan syncs a Pro that expires at the end of the date in the time zone of the user', async () => {
  const user = await TestUser.signUp(server.url, 'Mira K.', 'America/New_York');
  const { cursor } = await user.pullPage();

  await runAdminProcess('set-plan', user.email, 'pro', '2030-06-30');

  const { changes } = await user.pullPage(cursor);
  expect(changes.users).toMatchObject([{ plan: 'pro', proExpiresAt: '2030-07-01T03:59:59.999Z' }]);
});

test('set-plan exits with code 1 for an unknown address', async () => {
  await expect(runAdminProcess('set-plan', 'nobody@example.com', 'pro')).rejects.toMatchObject({
    code: 1,
    stderr: 'No account has email=nobody@example.com.\n',
  });
});

test('reset-sync makes an existing cursor require a full sync', async () => {
  const user = await TestUser.signUp(server.url);
  const { cursor } = await user.pullPage();

  await runAdminProcess('reset-sync');

  expect((await user.pullPage(cursor)).requiresFullSync).toBe(true);
});
