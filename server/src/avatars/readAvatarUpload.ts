import { AVATAR_SIZE_PIXELS, DomainError, MAX_AVATAR_BYTES } from '@weeklane/domain';
import type { FastifyRequest } from 'fastify';
import { consumeUploadedFile } from '../http/consumeUploadedFile';
import { readJpegDimensions } from './readJpegDimensions';

/** Checks the content and ignores the declared MIME type. */
export async function readAvatarUpload(request: FastifyRequest): Promise<Buffer> {
  const content = await consumeUploadedFile(request, MAX_AVATAR_BYTES, (part) => part.toBuffer());
  if (content.length > MAX_AVATAR_BYTES) {
    throw new DomainError(413, 'payload_too_large', `file: Expected at most ${MAX_AVATAR_BYTES} bytes`);
  }
  const dimensions = readJpegDimensions(content);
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
