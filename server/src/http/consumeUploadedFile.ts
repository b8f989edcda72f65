import type { MultipartFile } from '@fastify/multipart';
import { DomainError } from '@weeklane/domain';
import type { FastifyRequest } from 'fastify';

const MAX_FIELD_COUNT = 10;

function isFileSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/**
 * Passes the one file of a multipart request to `consumeFile`. A file above `maxBytes` is truncated to
 * `maxBytes + 1`, so that the caller's size check rejects it.
 */
export async function consumeUploadedFile<Result extends object>(
  request: FastifyRequest,
  maxBytes: number,
  consumeFile: (part: MultipartFile) => Promise<Result>,
): Promise<Result> {
  const limits = { files: 1, fields: MAX_FIELD_COUNT, fileSize: maxBytes + 1 };
  let result: Result | undefined;
  try {
    // Iterating to the end of the body detects a missing closing boundary, which `request.file()` would not.
    for await (const part of request.files({ limits, throwFileSizeLimit: false })) {
      result = await consumeFile(part);
    }
  } catch (error) {
    // Mobile HTTP clients read the response only after they have sent the whole body, so the rest is discarded.
    request.raw.unpipe().resume();
    throw isFileSystemError(error)
      ? error
      : new DomainError(400, 'invalid_input', `The multipart body is invalid or incomplete (${String(error)})`);
  }
  if (!result) {
    throw new DomainError(400, 'invalid_input', 'The multipart body has no field "file"');
  }
  return result;
}
