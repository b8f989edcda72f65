import { setImmediate } from 'node:timers/promises';
import type { ServerConfig } from './config';
import { openPool } from './database/connection';
import { createDatabase } from './database/createDatabase';
import { migrateDatabase } from './database/migrateDatabase';
import { createApi, listenOnConfiguredPort, type Api } from './http/createApi';
import { registerRequestGuards } from './http/requestGuards';
import { startJobRunner } from './jobs/startJobRunner';
import { createLiveUpdates } from './live/createLiveUpdates';
import { registerRoutes } from './routes';
import type { ServerContext, ServerServices } from './ServerContext';
import { prepareStorageDirectory } from './storage/storedFiles';

export interface Server {
  api: Api;
  context: ServerContext;
  /** Resolves to the URL that the server listens on. */
  listen: () => Promise<string>;
  /** Finishes running requests and jobs, then releases every connection. */
  close: () => Promise<void>;
}

export async function createServer(config: ServerConfig, services: ServerServices): Promise<Server> {
  await prepareStorageDirectory(config);
  const api = await createApi(config);
  const logger = api.log;
  const pool = await openPool(config.DATABASE_URL, (error) => logger.warn(error, 'Database connection lost'));
  const database = createDatabase(pool);
  await migrateDatabase(pool);

  const liveUpdates = createLiveUpdates({ httpServer: api.server, databaseUrl: config.DATABASE_URL, pool, logger });
  const context: ServerContext = {
    config,
    pool,
    database,
    logger,
    liveUpdates,
    mailer: services.mailer,
    purchaseVerifier: services.purchaseVerifier,
    pushService: services.createPushService(liveUpdates),
  };
  await registerRequestGuards(api, context);
  registerRoutes(api, context);
  const jobRunner = await startJobRunner(pool, context);

  return {
    api,
    context,
    listen: () => listenOnConfiguredPort(api, config),
    close: async () => {
      await Promise.all([api.close(), liveUpdates.close(), jobRunner.stop()]);
      // graphile-worker does not await the query that completes a job, and an ending pool serves no queued request.
      await setImmediate();
      await pool.end();
    },
  };
}
