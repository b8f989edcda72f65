import { spawnTestServer } from '@weeklane/dev/testing/spawnTestServer';

declare global {
  var stopTestServer: () => Promise<void>;
}

export default async function startServer(): Promise<void> {
  globalThis.stopTestServer = await spawnTestServer();
}
