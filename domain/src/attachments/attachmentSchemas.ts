import { z } from 'zod';
import { boardReferenceSchema } from '../boards/boardSchemas';
import { createRequiredTextSchema, idSchema } from '../common/fieldSchemas';

export const MAX_FILE_NAME_LENGTH = 255;

export const attachmentSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  taskId: z.string(),
  uploaderId: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  storageKey: z.string(),
  /** A synced row is always `ready`; the other states exist only on the uploading device. */
  status: z.enum(['uploading', 'ready', 'failed']),
  createdAt: z.string(),
});
export type Attachment = z.output<typeof attachmentSchema>;

export const uploadQuerySchema = z.object({
  attachmentId: idSchema,
  fileName: createRequiredTextSchema(MAX_FILE_NAME_LENGTH),
});

export const storageUsageSchema = z.object({ usedBytes: z.number() });

export const attachmentArgsSchemas = {
  deleteAttachment: boardReferenceSchema.extend({
    attachmentId: idSchema,
    /** The attachment need not exist yet. If it does not, a later upload with its id is rejected. */
    cancelsUpload: z.boolean().optional(),
  }),
};
