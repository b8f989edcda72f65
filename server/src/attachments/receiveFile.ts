import type { Attachment } from '@weeklane/domain';
import type { FastifyRequest } from 'fastify';
import type { ServerConfig } from '../config';
import { consumeUploadedFile } from '../http/consumeUploadedFile';
import { writeStoredFile } from '../storage/storedFiles';

export type ReceivedFile = Pick<Attachment, 'storageKey' | 'mimeType' | 'sizeBytes'>;

export interface FileDestination {
  storageKey: string;
  maxBytes: number;
}

const MIME_TYPE_PATTERN = /^[\w.+-]{1,127}\/[\w.+-]{1,127}$/;

function normalizeMimeType(mimeType: string): string {
  return MIME_TYPE_PATTERN.test(mimeType) ? mimeType : 'application/octet-stream';
}

/** Streams at most `maxBytes + 1` bytes of the request's file to storage. The caller removes it after any failure. */
export function receiveFile(
  config: ServerConfig,
  request: FastifyRequest,
  { storageKey, maxBytes }: FileDestination,
): Promise<ReceivedFile> {
  return consumeUploadedFile(request, maxBytes, async (part) => ({
    storageKey,
    mimeType: normalizeMimeType(part.mimetype),
    sizeBytes: await writeStoredFile(config, storageKey, part.file),
  }));
}
