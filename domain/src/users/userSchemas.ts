import { z } from 'zod';
import { createRequiredTextSchema, timeZoneSchema } from '../common/fieldSchemas';
import { workingHoursSchema } from './workingHours';

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const planSchema = z.enum(['free', 'pro']);
export type Plan = z.output<typeof planSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  hasPassword: z.boolean(),
  /** False until the user has confirmed a display name on first run. */
  hasProfile: z.boolean(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  timeZone: z.string(),
  workingHours: workingHoursSchema,
  plan: planSchema,
  proExpiresAt: z.string().nullable(),
  /** By board id: the `completedAt` of the tasks that the user had completed when they last left that board. */
  leftBoardCompletions: z.record(z.string(), z.array(z.string())),
  createdAt: z.string(),
  updatedAt: z.string(),
  deletionRequestedAt: z.string().nullable(),
});
export type User = z.output<typeof userSchema>;

const notificationTogglesSchema = z.object({
  assigned: z.boolean(),
  dueSoon: z.boolean(),
  statusChange: z.boolean(),
  /** Covers the notification kinds `comment` and `mention`. */
  comment: z.boolean(),
  eventReminder: z.boolean(),
  /** Whether the server e-mails an assignment or a mention that stays unread. */
  unreadEmail: z.boolean(),
});
export type NotificationToggles = z.output<typeof notificationTogglesSchema>;

/** `id` equals `userId`. */
export const notificationPrefsSchema = notificationTogglesSchema.extend({
  id: z.string(),
  userId: z.string(),
  updatedAt: z.string(),
});
export type NotificationPrefs = z.output<typeof notificationPrefsSchema>;

export const userArgsSchemas = {
  updateUser: z
    .object({
      displayName: createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH),
      timeZone: timeZoneSchema,
      workingHours: workingHoursSchema,
    })
    .partial(),
  updateNotificationPrefs: notificationTogglesSchema.partial(),
};
