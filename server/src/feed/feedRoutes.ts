import { calendarFeedSchema, DomainError } from '@weeklane/domain';
import { z } from 'zod';
import { recordAttempt, type AttemptLimit } from '../auth/attemptLimits';
import type { ServerConfig } from '../config';
import type { Api } from '../http/createApi';
import { NO_CONTENT_RESPONSE } from '../http/responseSchemas';
import type { ServerContext } from '../ServerContext';
import { deleteFeed, findFeedSecret, findFeedUserId, replaceFeedSecret, selectFeedDeadlines } from './feedQueries';
import { serializeDeadlines } from './serializeDeadlines';

const FEED_READ_LIMIT: AttemptLimit = { name: 'feedReadsPerUser', maxCount: 60, windowMinutes: 1 };

const FEED_HEADERS = {
  'Content-Type': 'text/calendar; charset=utf-8',
  'Cache-Control': 'no-store',
  'X-Robots-Tag': 'noindex',
};

function buildFeedUrl(config: ServerConfig, secret: string): string {
  return `${config.PUBLIC_URL}/feeds/${secret}/deadlines.ics`;
}

export function registerFeedRoutes(api: Api, { config, database }: ServerContext): void {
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
    async ({ session }) => ({ url: buildFeedUrl(config, await replaceFeedSecret(database, session.userId)) }),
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
