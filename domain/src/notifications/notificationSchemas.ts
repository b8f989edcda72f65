import { z } from 'zod';
import { createRequiredTextSchema, idSchema } from '../common/fieldSchemas';

const MAX_NOTIFICATIONS_PER_MUTATION = 500;
const MAX_PUSH_TOKEN_LENGTH = 4096;

/** Holds ids and no user text, so an inbox reveals nothing about a board that its user has left. */
export const notificationSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.enum(['assigned', 'dueSoon', 'statusChange', 'comment', 'mention']),
  boardId: z.string(),
  taskId: z.string(),
  actorId: z.string().nullable(),
  /** The new status for `statusChange`, the task's `dueAt` for `dueSoon`, and the comment's id for `comment` and `mention`. */
  value: z.string().nullable(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});
export type InboxNotification = z.output<typeof notificationSchema>;

/** A notification that has not been delivered yet. */
export const notificationDraftSchema = notificationSchema.omit({ createdAt: true, readAt: true });
export type NotificationDraft = z.output<typeof notificationDraftSchema>;

export const pushTokenRequestSchema = z.object({ pushToken: createRequiredTextSchema(MAX_PUSH_TOKEN_LENGTH) });

export const pushPayloadSchema = notificationSchema.pick({ id: true, kind: true, boardId: true, taskId: true });
export type PushPayload = z.output<typeof pushPayloadSchema>;

export const notificationArgsSchemas = {
  markNotificationsRead: z.object({ notificationIds: z.array(idSchema).max(MAX_NOTIFICATIONS_PER_MUTATION) }),
};
