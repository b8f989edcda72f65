import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';

const server = await startServerForFile();

test('docs/openapi.json matches the route schemas; "npm run openapi" regenerates it', async () => {
  const document = `${JSON.stringify(server.api.swagger(), null, 2)}\n`;

  await expect(document).toMatchFileSnapshot('../../../docs/openapi.json');
});
