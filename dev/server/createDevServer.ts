import cors from '@fastify/cors';
import { emailSchema } from '@weeklane/domain';
import type { ServerConfig } from '@weeklane/server/config';
import { createServer, type Server } from '@weeklane/server/createServer';
import { createSocketPushService } from '@weeklane/server/notifications/PushService';
import type { ServerServices } from '@weeklane/server/ServerContext';
import { z } from 'zod';
import { FakeMailer } from './FakeMailer';
import { fakePurchaseVerifier } from './fakePurchaseVerifier';
import { PushLog } from './PushLog';

/** The real server with fake services, their inspection routes, and CORS for the browser preview. */
export async function createDevServer(
  config: ServerConfig,
  printLine: (line: string) => void,
  serviceOverrides: Partial<ServerServices> = {},
): Promise<Server> {
  const mailer = new FakeMailer(printLine);
  const pushLog = new PushLog(printLine);
  const server = await createServer(config, {
    mailer,
    purchaseVerifier: fakePurchaseVerifier,
    createPushService: (liveUpdates) => pushLog.wrapService(createSocketPushService(liveUpdates)),
    ...serviceOverrides,
  });

  await server.api.register(cors, {
    methods: '*',
    exposedHeaders: ['Retry-After', 'Content-Disposition'],
    maxAge: 600,
  });
  server.api.get(
    '/dev/mail',
    { config: { isPublic: true }, schema: { hide: true, querystring: z.object({ to: emailSchema }) } },
    ({ query }) => mailer.listMessages(query.to),
  );
  server.api.get(
    '/dev/push',
    { config: { isPublic: true }, schema: { hide: true, querystring: z.object({ userId: z.string() }) } },
    ({ query }) => pushLog.listPayloads(query.userId),
  );
  return server;
}
