import multipart from '@fastify/multipart';
import { assertImportSize, DomainError, MAX_IMPORT_BYTES } from '@weeklane/domain';
import type { FastifyRequest } from 'fastify';
import type { Api } from '../http/createApi';

/** A larger file is truncated to one byte above the limit, which `assertImportSize` then rejects. */
const MULTIPART_OPTIONS = {
  limits: { files: 1, fields: 10, fileSize: MAX_IMPORT_BYTES + 1 },
  throwFileSizeLimit: false,
};

/** Calls `registerRoutes` in a plugin scope that parses multipart bodies, for routes that call `readImportFile`. */
export function registerImportRoutes(api: Api, registerRoutes: (uploadApi: Api) => void): void {
  api.register(async (uploadApi: Api) => {
    await uploadApi.register(multipart, MULTIPART_OPTIONS);
    registerRoutes(uploadApi);
  });
}

/** Returns the bytes of the request's one file. Throws a 413 ImportFileError above MAX_IMPORT_BYTES. */
export async function readImportFile(request: FastifyRequest): Promise<Buffer> {
  let content: Buffer | undefined;
  try {
    for await (const part of request.files()) {
      content = await part.toBuffer();
    }
  } catch (error) {
    request.raw.unpipe().resume();
    throw new DomainError(400, 'invalid_input', `The multipart body is invalid or incomplete (${String(error)})`);
  }
  if (!content) {
    throw new DomainError(400, 'invalid_input', 'The multipart body has no field "file"');
  }
  assertImportSize(content.length);
  return content;
}
