import { DomainError } from '@weeklane/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../database/errors';
import { RateLimitError } from './RateLimitError';

const DATABASE_RETRY_AFTER_SECONDS = 1;

export function createInternalError(): DomainError {
  return new DomainError(500, 'internal_error', 'Unexpected server error; the server log has the details');
}

function toDomainError(error: FastifyError): DomainError {
  if (error instanceof DomainError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new DomainError(413, 'payload_too_large', error.message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new DomainError(400, 'invalid_input', error.message);
  }
  if (isTransientDatabaseError(error)) {
    return new DomainError(503, 'database_unavailable', 'The database is unavailable; send the request again');
  }
  return createInternalError();
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toDomainError(error);
  if (statusCode >= 500) {
    request.log.error(error, 'Request failed');
  }
  if (error instanceof RateLimitError) {
    reply.header('Retry-After', error.retryAfterSeconds);
  } else if (statusCode === 503) {
    reply.header('Retry-After', DATABASE_RETRY_AFTER_SECONDS);
  }
  reply.code(statusCode).type('application/json').send({ error: { code, message } });
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new DomainError(404, 'route_not_found', `No route matches method=${request.method} and this path`);
}
