import { z } from 'zod';
import { emailSchema } from '../auth/authSchemas';
import { boardReferenceSchema } from '../boards/boardSchemas';
import { idSchema } from '../common/fieldSchemas';
import { INVITE_CODE_LENGTH, isValidInviteCode, normalizeInviteCode } from './inviteCodes';

export const INVITE_LIFETIME_DAYS = 7;

const inviteCodeSchema = z
  .string()
  .refine(isValidInviteCode, { error: `Expected ${INVITE_CODE_LENGTH} characters of Crockford base 32` });

const inviteSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  code: z.string(),
  email: z.string().nullable(),
  createdAt: z.string(),
  expiresAt: z.string(),
  usedBy: z.string().nullable(),
});
export type Invite = z.output<typeof inviteSchema>;

export const inviteLinkSchema = z.object({ invite: inviteSchema, url: z.string() });
export type InviteLink = z.output<typeof inviteLinkSchema>;

export const inviteListSchema = z.object({ invites: z.array(inviteLinkSchema) });
export const inviteReferenceSchema = boardReferenceSchema.extend({ inviteId: idSchema });
export type InviteReference = z.output<typeof inviteReferenceSchema>;

export const inviteCreationRequestSchema = z.object({ code: inviteCodeSchema, email: emailSchema.nullish() });
export type InviteCreationRequest = z.output<typeof inviteCreationRequestSchema>;

export const inviteAcceptanceRequestSchema = z.object({
  code: z.string().overwrite(normalizeInviteCode).pipe(inviteCodeSchema),
});
