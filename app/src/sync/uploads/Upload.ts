import { attachmentSchema } from '@weeklane/domain';
import { z } from 'zod';
import type { Preference } from '../../store/PreferenceStore';

const uploadSchema = attachmentSchema
  .pick({ id: true, boardId: true, taskId: true, fileName: true, mimeType: true, sizeBytes: true, createdAt: true })
  .extend({
    /** Set after a failure; the upload then waits for the user to retry or cancel it. */
    errorCode: z.string().nullable(),
  });

/** An attachment that exists only on this device. `id` names both the future attachment and the stored file. */
export type Upload = z.output<typeof uploadSchema>;

export const STORED_UPLOADS: Preference<Upload[]> = { key: 'uploads', schema: z.array(uploadSchema), defaultValue: [] };
