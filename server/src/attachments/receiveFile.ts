import { DomainError, type Attachment } from '@weeklane/domain';
import type { FastifyRequest } from 'fastify';
import type { ServerConfig } from '../config';
import { writeStoredFile } from '../storage/storedFiles';

export type ReceivedFile = Pick<Attachment, 'storageKey' | 'mimeType' | 'sizeBytes'>;

export interface FileDestination {
  storageKey: string;
  maxBytes: number;
}

const MIME_TYPE_PATTERN = /^[\w.+-]{1,127}\/[\w.+-]{1,127}$/;
const MAX_FIELD_COUNT = 10;

function normalizeMimeType(mimeType: string): string {
  return MIME_TYPE_PATTERN.test(mimeType) ? mimeType : 'application/octet-stream';
}

function isFileSystemError(error: unknown): boolean {
  return error instanceof Error && 'syscall' in error;
}

/**
 * Streams the request's one file to storage. A file above `maxBytes` is truncated to `maxBytes + 1`, so that the
 * caller's size check rejects it. The caller removes the file after any failure.
 */
export async function receiveFile(
  config: ServerConfig,
  request: FastifyRequest,
  { storageKey, maxBytes }: FileDestination,
): Promise<ReceivedFile> {
  const limits = { files: 1, fields: MAX_FIELD_COUNT, fileSize: maxBytes + 1 };
  let receivedFile: ReceivedFile | undefined;
  try {
    // Iterating to the end of the body detects a missing closing boundary, which `request.file()` would not.
    for await (const part of request.files({ limits, throwFileSizeLimit: false })) {
      const sizeBytes = await writeStoredFile(config, storageKey, part.file);
      receivedFile = { storageKey, mimeType: normalizeMimeType(part.mimetype), sizeBytes };
    }
  } catch (error) {
    // Mobile HTTP clients read the response only after they have sent the whole body, so the rest is discarded.
    request.raw.unpipe().resume();
    throw isFileSystemError(error)
      ? error
      : new DomainError(400, 'invalid_input', `The multipart body is invalid or incomplete (${String(error)})`);
  }
  if (!receivedFile) {
    throw new DomainError(400, 'invalid_input', 'The multipart body has no field "file"');
  }
  return receivedFile;
}
