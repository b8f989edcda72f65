import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import type { ServerConfig } from './config';
import type { Database } from './database/schema';
import type { LiveUpdates } from './live/createLiveUpdates';
import type { Mailer } from './mail/Mailer';
import type { PushService } from './notifications/PushService';
import type { PurchaseVerifier } from './plans/PurchaseVerifier';

/** What an entry hands to createServer: the real services in production, and fakes in development. */
export interface ServerServices {
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
  createPushService: (liveUpdates: LiveUpdates) => PushService;
}

/** What every route and job can use. */
export interface ServerContext {
  config: ServerConfig;
  pool: pg.Pool;
  database: Database;
  logger: FastifyBaseLogger;
  liveUpdates: LiveUpdates;
  mailer: Mailer;
  purchaseVerifier: PurchaseVerifier;
  pushService: PushService;
}
