import type { FastifyRequest } from 'fastify';
import { getErrorCode } from './getErrorCode';

/** Logs the route pattern and not the URL, which can hold a secret, and no database detail, which can hold a row. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({
    method: request.method,
    url: request.routeOptions.url,
    remoteAddress: request.ip,
  }),
  err: (error: Error) => ({
    type: error.name,
    code: getErrorCode(error),
    message: error.message,
    stack: error.stack ?? '',
  }),
};
