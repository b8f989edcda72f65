import { calendarFeedSchema, DomainError } from '@weeklane/domain';
import { z } from 'zod';
import { recordAttempt, type AttemptLimit } from '../auth/attemptLimits';
import { lockUserOfSession } from '../auth/lockUserOfSession';
import type { Session } from '../auth/sessions';
import type { ServerConfig } from '../config';
import type { Api } from '../http/createApi';
import { NO_CONTENT_RESPONSE } from '../http/responseSchemas';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { deleteFeed, findFeedSecret, findFeedUserId, replaceFeedSecret, selectFeedDeadlines } from './feedQueries';
import { serializeDeadlines } from './serializeDeadlines';

const FEED_READ_LIMIT: AttemptLimit = { name: 'feedReadsPerUser', maxCount: 60, windowMinutes: 1 };

const FEED_HEADERS = { 'Content-Type': 'text/calendar; charset=utf-8', 'X-Robots-Tag': 'noindex' };

function buildFeedUrl(config: ServerConfig, secret: string): string {
  return `${config.PUBLIC_URL}/feeds/${secret}/deadlines.ics`;
}

function createFeedUrl(context: ServerContext, session: Session): Promise<string> {
  return runSyncTransaction(context, async (transaction) => {
    const user = await lockUserOfSession(transaction, session);
    return buildFeedUrl(context.config, await replaceFeedSecret(transaction.database, user.id));
  });
}

export function registerFeedRoutes(api: Api, context: ServerContext): void {
  const { config, database } = context;

  api.get(
    '/me/feed',
    { schema: { summary: "Get the calendar feed's URL", response: { 200: calendarFeedSchema } } },
    async ({ session }) => {
      const secret = await findFeedSecret(database, session.userId);
      return { url: secret === null ? null : buildFeedUrl(config, secret) };
    },
  );

  api.put(
    '/me/feed',
    { schema: { summary: "Create or replace the calendar feed's URL", response: { 200: calendarFeedSchema } } },
    async ({ session }) => ({ url: await createFeedUrl(context, session) }),
  );

  api.delete(
    '/me/feed',
    { schema: { summary: "Revoke the calendar feed's URL", response: NO_CONTENT_RESPONSE } },
    async ({ session }, reply) => {
      await deleteFeed(database, session.userId);
      return reply.code(204).send();
    },
  );

  api.get(
    '/feeds/:secret/deadlines.ics',
    {
      config: { isPublic: true },
      schema: {
        summary: "Download a user's deadlines as an iCalendar file",
        produces: ['text/calendar'],
        params: z.object({ secret: z.string().regex(/^[\w-]+$/) }),
      },
    },
    async ({ params }, reply) => {
      const userId = await findFeedUserId(database, params.secret);
      if (userId === null) {
        throw new DomainError(404, 'feed_not_found', 'No calendar feed has this secret');
      }
      await recordAttempt(database, FEED_READ_LIMIT, userId);
      const deadlines = await selectFeedDeadlines(database, userId);
      return reply.headers(FEED_HEADERS).send(serializeDeadlines(deadlines));
    },
  );
}
