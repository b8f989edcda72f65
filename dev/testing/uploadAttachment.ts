import { randomUUID } from 'node:crypto';
import { parseResponse } from '@weeklane/app/src/services/api/apiClient';
import { attachmentSchema, type Attachment, type TaskReference } from '@weeklane/domain';
import type { TestUser } from './TestUser';

interface AttachmentOptions {
  attachmentId?: string;
  fileName?: string;
  mimeType?: string;
  content?: string | Buffer;
}

export async function uploadAttachment(
  user: TestUser,
  { taskId }: TaskReference,
  options: AttachmentOptions = {},
): Promise<Attachment> {
  const { attachmentId = randomUUID(), fileName = 'notes.txt', mimeType = 'text/plain', content = 'hello' } = options;
  const params = { attachmentId, fileName };
  const response = await user.uploadFile(`/tasks/${taskId}/attachments`, content, { params, mimeType });
  return parseResponse(attachmentSchema, response);
}
