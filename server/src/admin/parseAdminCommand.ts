import { emailSchema, localDateSchema, planSchema, type LocalDate, type Plan } from '@weeklane/domain';
import type { z } from 'zod';
import { StartupError } from '../StartupError';

export interface SetPlanCommand {
  name: 'set-plan';
  email: string;
  plan: Plan;
  /** The last day of Pro in the user's time zone. Without it Pro never expires. */
  expiryDate?: LocalDate;
}

export type AdminCommand = SetPlanCommand | { name: 'reset-sync' };

const USAGE = `Usage: npm run admin -- <command>
  set-plan <email> <free|pro> [YYYY-MM-DD]  Set a plan. Pro lasts through the date, in the user's time zone.
  reset-sync                                Force a full sync on every device, after a database restore.`;

function parseArgument<Value>(name: string, text: string | undefined, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new StartupError(`${text === undefined ? `${name} is missing` : `${name}=${text} is invalid`}.\n${USAGE}`);
  }
  return result.data;
}

function parseSetPlanCommand([email, plan, expiryDate, ...extraArguments]: string[]): SetPlanCommand {
  if (extraArguments.length > 0) {
    throw new StartupError(USAGE);
  }
  if (plan === 'free' && expiryDate !== undefined) {
    throw new StartupError(`expiryDate=${expiryDate} requires plan=pro.`);
  }
  return {
    name: 'set-plan',
    email: parseArgument('email', email, emailSchema),
    plan: parseArgument('plan', plan, planSchema),
    expiryDate: parseArgument('expiryDate', expiryDate, localDateSchema.optional()),
  };
}

/** Throws a StartupError for invalid arguments. */
export function parseAdminCommand([name, ...commandArguments]: string[]): AdminCommand {
  if (name === 'set-plan') {
    return parseSetPlanCommand(commandArguments);
  }
  if (name === 'reset-sync' && commandArguments.length === 0) {
    return { name };
  }
  throw new StartupError(USAGE);
}
