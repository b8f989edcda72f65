import { randomUUID } from 'node:crypto';
import { toInstantRange, type LocalDate } from '@weeklane/domain';
import type pg from 'pg';
import { createDatabase } from '../database/createDatabase';
import { saveSubscription } from '../plans/subscriptions';
import { StartupError } from '../StartupError';
import { SyncTransaction } from '../sync/SyncTransaction';
import type { AdminCommand, SetPlanCommand } from './parseAdminCommand';

function getLastInstantOfDay(date: LocalDate, timeZone: string): string {
  const { end } = toInstantRange({ firstDate: date, lastDate: date }, timeZone);
  return new Date(Date.parse(end) - 1).toISOString();
}

/** This process has no sockets and sends no `scopeChanged`, so a device receives the plan with its next pull. */
async function setPlan(pool: pg.Pool, { email, plan, expiryDate }: SetPlanCommand): Promise<string> {
  const user = await createDatabase(pool)
    .selectFrom('users')
    .select(['id', 'timeZone'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) {
    throw new StartupError(`No account has email=${email}.`);
  }
  const proExpiresAt = expiryDate ? getLastInstantOfDay(expiryDate, user.timeZone) : null;
  await new SyncTransaction(await pool.connect()).run((transaction) =>
    saveSubscription(transaction, user.id, { plan, proExpiresAt }),
  );
  return `Set plan=${plan} proExpiresAt=${proExpiresAt} for email=${email}.`;
}

async function resetSync(pool: pg.Pool): Promise<string> {
  const epoch = randomUUID();
  await createDatabase(pool).updateTable('syncEpoch').set({ epoch }).execute();
  return `Set epoch=${epoch}. Each device runs a full sync at its next pull and keeps its pending mutations.`;
}

/** Returns the line to print. */
export function runAdminCommand(pool: pg.Pool, command: AdminCommand): Promise<string> {
  return command.name === 'set-plan' ? setPlan(pool, command) : resetSync(pool);
}
