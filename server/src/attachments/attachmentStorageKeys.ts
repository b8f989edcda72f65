import { randomUUID } from 'node:crypto';

/** Separates attachments from the other files in STORAGE_DIRECTORY, which the orphan sweep must not remove. */
export const ATTACHMENT_KEY_PREFIX = 'attachment-';

export function createAttachmentStorageKey(): string {
  return ATTACHMENT_KEY_PREFIX + randomUUID();
}
