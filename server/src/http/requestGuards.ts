import rateLimit from '@fastify/rate-limit';
import { DomainError, MINUTE_MS } from '@weeklane/domain';
import type { FastifyRequest } from 'fastify';
import type pg from 'pg';
import { recordAttempt } from '../auth/attemptLimits';
import { findSession, type Session } from '../auth/sessions';
import type { ServerContext } from '../ServerContext';
import type { Api } from './createApi';
import { RateLimitError } from './RateLimitError';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no session, and `request.session` is not set. */
    isPublic?: boolean;
    /** The route counts against AUTH_RATE_LIMIT_PER_MINUTE for the client's IP address. */
    isLimitedByIp?: boolean;
  }

  interface FastifyRequest {
    session: Session;
  }
}

async function requireSession(pool: pg.Pool, request: FastifyRequest): Promise<Session> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(pool, token));
  if (!session) {
    throw new DomainError(401, 'session_invalid', 'The Authorization header holds no valid session token');
  }
  return session;
}

/** Every route requires a session and counts against its user's rate limit, unless its config says otherwise. */
export async function registerRequestGuards(api: Api, { config, pool, database }: ServerContext): Promise<void> {
  await api.register(rateLimit, { global: false });
  const countUserRequest = api.createRateLimit({
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE_MS,
    keyGenerator: (request) => request.session.userId,
  });
  const ipLimit = { name: 'authRequestsPerIp', maxCount: config.AUTH_RATE_LIMIT_PER_MINUTE, windowMinutes: 1 };

  api.decorateRequest('session');
  api.addHook('preParsing', async (request) => {
    const { isPublic, isLimitedByIp } = request.routeOptions.config;
    if (isLimitedByIp) {
      await recordAttempt(database, ipLimit, request.ip);
    }
    if (isPublic || request.is404) {
      return;
    }
    request.session = await requireSession(pool, request);
    const usage = await countUserRequest(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw new RateLimitError('requestsPerUser', usage.ttlInSeconds);
    }
  });
}
