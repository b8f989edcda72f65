import { z } from 'zod';
import { createTextSchema } from '../common/fieldSchemas';
import { userSchema } from '../users/userSchemas';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());
export const newPasswordSchema = createTextSchema(MAX_PASSWORD_LENGTH).min(MIN_PASSWORD_LENGTH);
const enteredPasswordSchema = createTextSchema(MAX_PASSWORD_LENGTH).min(1);
const emailCodeSchema = z.string().regex(/^\d+$/).length(EMAIL_CODE_LENGTH);

export const signUpRequestSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const loginRequestSchema = z.object({ email: emailSchema, password: enteredPasswordSchema });
export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationRequestSchema = z.object({ email: emailSchema, code: emailCodeSchema });

export const emailChangeRequestSchema = codeVerificationRequestSchema.extend({
  currentPassword: enteredPasswordSchema.optional(),
});
export type EmailChangeRequest = z.output<typeof emailChangeRequestSchema>;

export const passwordChangeRequestSchema = z.object({
  password: newPasswordSchema,
  currentPassword: enteredPasswordSchema.optional(),
});
export type PasswordChangeRequest = z.output<typeof passwordChangeRequestSchema>;

export const authResponseSchema = z.object({ token: z.string(), user: userSchema });
export type AuthResponse = z.output<typeof authResponseSchema>;

export const codeVerificationResponseSchema = authResponseSchema.extend({
  /** True when this sign-in verified the address and therefore removed the password that was set before. */
  passwordCleared: z.boolean(),
});
export type CodeVerificationResponse = z.output<typeof codeVerificationResponseSchema>;
