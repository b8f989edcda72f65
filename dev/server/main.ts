import { parseServerConfig } from '@weeklane/server/config';
import { closeOnTermination, runEntry } from '@weeklane/server/runEntry';
import { PREVIEW_PORT } from '../ports';
import { seedDatabase } from '../seed/seedDatabase';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { createDevServer } from './createDevServer';
import { createDatabaseIfMissing } from './databases';
import { getDevEnvironment } from './devEnvironment';

await runEntry(async () => {
  const config = parseServerConfig(getDevEnvironment());
  await createDatabaseIfMissing(config.DATABASE_URL);
  const server = await createDevServer(config, console.log);
  closeOnTermination(server.close);
  await seedDatabase(server.context, Intl.DateTimeFormat().resolvedOptions().timeZone);
  const apiUrl = await server.listen();

  console.log(`\nWeeklane API: ${apiUrl}\nBrowser preview: http://localhost:${PREVIEW_PORT}`);
  console.log(`Test logins, all with the password ${TEST_PASSWORD}:`);
  for (const { email, description } of Object.values(TEST_LOGINS)) {
    console.log(`  ${email.padEnd(24)}${description}`);
  }
});
