import { z } from 'zod';
import { createTextSchema, instantSchema } from '../common/fieldSchemas';
import { planSchema, userSchema } from '../users/userSchemas';

const MAX_RECEIPT_LENGTH = 100_000;

export const subscriptionSchema = userSchema.pick({ plan: true, proExpiresAt: true });
export type Subscription = z.output<typeof subscriptionSchema>;

export const planClaimSchema = z.object({
  plan: planSchema,
  proExpiresAt: instantSchema.nullable().default(null),
  receipt: createTextSchema(MAX_RECEIPT_LENGTH).optional(),
});
export type PlanClaim = z.output<typeof planClaimSchema>;
