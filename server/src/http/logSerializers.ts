import type { FastifyRequest } from 'fastify';
import { getErrorCode } from '../getErrorCode';

/** Logs the route pattern and not the URL, which can hold a secret. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, url: request.routeOptions.url, remoteAddress: request.ip };
}

/** Leaves out a database error's `detail`, which can hold a whole row. */
function serializeError(error: Error): Record<'type' | 'code' | 'message' | 'stack', string> {
  return { type: error.name, code: getErrorCode(error), message: error.message, stack: error.stack ?? '' };
}

export const logSerializers = { req: serializeRequest, err: serializeError };
