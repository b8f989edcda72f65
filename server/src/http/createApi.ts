import { readFileSync } from 'node:fs';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { ServerOptions } from 'node:https';
import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import { MINUTE_MS } from '@weeklane/domain';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type onRequestHookHandler,
} from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import type { ServerConfig } from '../config';
import { getErrorCode } from '../getErrorCode';
import { StartupError } from '../StartupError';
import { handleError, handleUnknownRoute } from './errorHandler';
import { logSerializers } from './logSerializers';
import { registerOpenApi } from './registerOpenApi';

export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

const MAX_BODY_BYTES = 1_000_000;
const MIN_COMPRESSED_BYTES = 4096;
const FASTEST_GZIP_LEVEL = 1;
/** Releases the socket and the partial file of a device that lost its network during an upload. */
const SOCKET_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

/** Many clients send their default Content-Type also without a body, which Fastify would reject. */
const dropContentTypeOfEmptyBody: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
  if (!headers['transfer-encoding'] && !Number(headers['content-length'])) {
    delete headers['content-type'];
  }
  done();
};

/** A device's HTTP cache would keep a response after sign-out. A route may replace the header. */
const forbidCaching: onRequestHookHandler = (_request, reply, done) => {
  reply.header('Cache-Control', 'no-store');
  done();
};

/** Built once here. @fastify/helmet would build it again for every request. */
const helmetMiddleware = helmet();

const setSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  helmetMiddleware(request.raw, reply.raw, (error) => done(error instanceof Error ? error : undefined));
};

function readTlsOptions({ TLS_CERT_FILE, TLS_KEY_FILE }: ServerConfig): ServerOptions | null {
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) {
    return null;
  }
  try {
    return { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) };
  } catch (error) {
    throw new StartupError(`Set TLS_CERT_FILE and TLS_KEY_FILE to readable files (${String(error)}).`);
  }
}

export async function createApi(config: ServerConfig): Promise<Api> {
  const api: Api = Fastify({
    https: readTlsOptions(config),
    trustProxy: config.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    logger: { level: config.LOG_LEVEL, serializers: logSerializers },
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(handleError);
  api.setNotFoundHandler(handleUnknownRoute);
  api.addHook('onResponse', (request, reply, done) => {
    request.log.info({ req: request, res: reply, responseTime: reply.elapsedTime }, 'Request completed');
    done();
  });
  api.addHook('onRequest', dropContentTypeOfEmptyBody);
  api.addHook('onRequest', forbidCaching);
  api.addHook('onRequest', setSecurityHeaders);
  await registerOpenApi(api);
  await api.register(multipart);
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    zlibOptions: { level: FASTEST_GZIP_LEVEL },
    globalDecompression: false,
  });
  return api;
}

export async function listenOnConfiguredPort(api: Api, { HOST, PORT }: ServerConfig): Promise<string> {
  try {
    return await api.listen({ host: HOST, port: PORT });
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (['EADDRINUSE', 'EADDRNOTAVAIL', 'EACCES'].includes(errorCode)) {
      throw new StartupError(`Cannot listen on ${HOST}:${PORT} (${errorCode}). Set HOST and PORT to a free address.`);
    }
    throw error;
  }
}
