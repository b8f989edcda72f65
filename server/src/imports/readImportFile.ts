import { assertImportSize, MAX_IMPORT_BYTES } from '@weeklane/domain';
import type { FastifyRequest } from 'fastify';
import { recordAttempt, type AttemptLimit } from '../auth/attemptLimits';
import type { Database } from '../database/schema';
import { consumeUploadedFile } from '../http/consumeUploadedFile';

const IMPORT_LIMIT: AttemptLimit = { name: 'importsPerUser', maxCount: 120, windowMinutes: 60 };

/** Counts the request against IMPORT_LIMIT and returns its file. Throws a 413 ImportFileError above MAX_IMPORT_BYTES. */
export async function readImportFile(database: Database, request: FastifyRequest): Promise<Buffer> {
  const content = await consumeUploadedFile(request, MAX_IMPORT_BYTES, (part) => part.toBuffer());
  assertImportSize(content.length);
  await recordAttempt(database, IMPORT_LIMIT, request.session.userId);
  return content;
}
