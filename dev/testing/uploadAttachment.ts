import { randomUUID } from 'node:crypto';
import { parseResponse } from '@weeklane/app/src/services/api/apiClient';
import { attachmentSchema, type Attachment, type TaskReference } from '@weeklane/domain';
import { encodeMultipartFile, MULTIPART_HEADERS } from '../app/files/encodeMultipartFile';
import type { TestUser } from './TestUser';

interface UploadOptions {
  attachmentId?: string;
  fileName?: string;
  mimeType?: string;
  content?: Buffer;
}

export async function uploadAttachment(
  user: TestUser,
  { taskId }: TaskReference,
  options: UploadOptions = {},
): Promise<Attachment> {
  const { attachmentId = randomUUID(), fileName = 'notes.txt', mimeType = 'text/plain' } = options;
  const body = encodeMultipartFile(options.content ?? Buffer.from('hello'), mimeType);
  const config = { params: { attachmentId, fileName }, headers: MULTIPART_HEADERS };
  return parseResponse(attachmentSchema, await user.api.post(`/tasks/${taskId}/attachments`, body, config));
}
