import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseServerConfig, type Environment } from '@weeklane/server/config';
import type { Server } from '@weeklane/server/createServer';
import type { ServerServices } from '@weeklane/server/ServerContext';
import { createDevServer } from '../server/createDevServer';
import { createScratchDatabase, dropDatabase } from '../server/databases';
import { getDevEnvironment } from '../server/devEnvironment';

export interface TestServer extends Pick<Server, 'api' | 'context' | 'close'> {
  url: string;
}

export interface TestServerOptions {
  environment?: Environment;
  services?: Partial<ServerServices>;
}

const UNREACHED_RATE_LIMIT = '100000000';

/** Listens on a free loopback port, with its own database and storage directory, which `close` removes. */
export async function startTestServer({ environment, services }: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = await createScratchDatabase();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'weeklane-storage-'));
  const config = parseServerConfig({
    ...getDevEnvironment(),
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://weeklane.example',
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: UNREACHED_RATE_LIMIT,
    AUTH_RATE_LIMIT_PER_MINUTE: UNREACHED_RATE_LIMIT,
    ...environment,
  });
  const server = await createDevServer(config, () => undefined, services);

  return {
    url: await server.listen(),
    api: server.api,
    context: server.context,
    close: async () => {
      await server.close();
      await Promise.all([dropDatabase(databaseUrl), rm(storageDirectory, { recursive: true, force: true })]);
    },
  };
}
