import { closeOnTermination, runEntry } from '@weeklane/server/runEntry';
import { seedDatabase } from '../seed/seedDatabase';
import { startTestServer } from './startTestServer';
import { TEST_TIME_ZONE } from './testTimeZone';

/** A seeded test server in its own process, for Jest and Playwright. It prints its URL when it is ready. */
await runEntry(async () => {
  const server = await startTestServer();
  closeOnTermination(server.close);
  await seedDatabase(server.context, TEST_TIME_ZONE);
  console.log(server.url);
});
