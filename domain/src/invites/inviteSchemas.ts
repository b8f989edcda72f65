import { z } from 'zod';
import { emailSchema } from '../auth/authSchemas';

export const INVITE_LIFETIME_DAYS = 7;

/** Eight characters of Crockford base 32. */
const inviteCodeSchema = z.string().regex(/^[0-9A-HJKMNP-TV-Z]{8}$/);

export const inviteSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  code: z.string(),
  email: z.string().nullable(),
  expiresAt: z.string(),
  usedBy: z.string().nullable(),
});
export type Invite = z.output<typeof inviteSchema>;

export const inviteCreationRequestSchema = z.object({ code: inviteCodeSchema, email: emailSchema.optional() });
export const inviteAcceptanceRequestSchema = z.object({ code: inviteCodeSchema });
