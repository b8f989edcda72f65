import { z } from 'zod';
import { boardReferenceSchema } from '../boards/boardSchemas';
import { idSchema } from '../common/fieldSchemas';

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

export const attachmentArgsSchemas = {
  deleteAttachment: boardReferenceSchema.extend({ attachmentId: idSchema }),
};
