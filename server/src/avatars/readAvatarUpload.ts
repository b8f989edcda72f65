import { AVATAR_SIZE_PIXELS, DomainError } from '@weeklane/domain';
import type { FastifyRequest } from 'fastify';
import { readJpegDimensions } from './readJpegDimensions';

async function readFileField(request: FastifyRequest): Promise<Buffer | undefined> {
  try {
    return await (await request.file())?.toBuffer();
  } catch (error) {
    // The parser reports a malformed body without a status code, which the error handler would answer with 500.
    if (error instanceof Error && 'statusCode' in error) {
      throw error;
    }
    throw new DomainError(400, 'invalid_input', `The multipart body is malformed: ${String(error)}`);
  }
}

/** Checks the content and ignores the declared MIME type. */
export async function readAvatarUpload(request: FastifyRequest): Promise<Buffer> {
  const content = await readFileField(request);
  const dimensions = content && readJpegDimensions(content);
  if (!dimensions) {
    throw new DomainError(400, 'invalid_avatar', 'file: Expected a JPEG image');
  }
  const { width, height } = dimensions;
  if (width !== height || width === 0 || width > AVATAR_SIZE_PIXELS) {
    const expectation = `Expected a square of at most ${AVATAR_SIZE_PIXELS} pixels`;
    throw new DomainError(400, 'invalid_avatar', `file: ${expectation}, received width=${width} height=${height}`);
  }
  return content;
}
