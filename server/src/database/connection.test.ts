import { getDevDatabaseUrl } from '@weeklane/dev/server/devEnvironment';
import { startFailingServer } from '@weeklane/dev/testing/startFailingServer';
import { expect, onTestFinished, test } from 'vitest';
import { openPool } from './connection';

test('an unreachable database gives one line that names DATABASE_URL', async () => {
  const failingServer = await startFailingServer();
  onTestFinished(failingServer.close);

  const opening = openPool(failingServer.url.replace('http://', 'postgres://weeklane@'), console.error);

  await expect(opening).rejects.toThrow(/^Cannot reach PostgreSQL at 127\.0\.0\.1:\d+ .*set DATABASE_URL=\S+$/);
});

test('a rejected login gives one line that names the user', async () => {
  const databaseUrl = new URL(getDevDatabaseUrl());
  databaseUrl.searchParams.set('user', 'weeklane_missing_role');

  const opening = openPool(databaseUrl.href, console.error);

  await expect(opening).rejects.toThrow(
    /^PostgreSQL at .* rejected the login of user "weeklane_missing_role": set \S+$/,
  );
});
