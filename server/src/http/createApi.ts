import { readFileSync } from 'node:fs';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { ServerOptions } from 'node:https';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerConfig } from '../config';
import { StartupError } from '../StartupError';
import { handleError, handleUnknownRoute } from './errorHandler';
import { getErrorCode } from './getErrorCode';
import { logSerializers } from './logSerializers';
import { registerOpenApi } from './registerOpenApi';

export type Api = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

const MAX_BODY_BYTES = 1_000_000;
const MIN_COMPRESSED_BYTES = 4096;
const FASTEST_GZIP_LEVEL = 1;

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
  await registerOpenApi(api);
  await api.register(helmet);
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
