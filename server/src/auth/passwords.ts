import type { User } from '@weeklane/domain';
import type { Database } from '../database/schema';
import type { SyncTransaction } from '../sync/SyncTransaction';
import { saveUser } from '../users/accounts';
import { checkLimitedGuess, type AttemptLimit } from './attemptLimits';
import { verifySecret } from './secrets';

const PASSWORD_FAILURE_LIMIT: AttemptLimit = { name: 'passwordFailuresPerAddress', maxCount: 10, windowMinutes: 15 };

export interface Credentials {
  userId: string;
  passwordHash: string | null;
}

export function findCredentials(database: Database, email: string): Promise<Credentials | undefined> {
  return database
    .selectFrom('users')
    .select(['id as userId', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
}

/** Returns undefined for a wrong password and for an unknown address alike. */
export async function checkPassword(
  database: Database,
  email: string,
  password: string,
): Promise<Credentials | undefined> {
  const credentials = await findCredentials(database, email);
  const isCorrect = await checkLimitedGuess(database, PASSWORD_FAILURE_LIMIT, email, () =>
    verifySecret(credentials?.passwordHash, password),
  );
  return isCorrect ? credentials : undefined;
}

/** A null `passwordHash` removes the password. */
export async function savePasswordHash(
  transaction: SyncTransaction,
  user: User,
  passwordHash: string | null,
): Promise<User> {
  await transaction.database.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
  return saveUser(transaction, { ...user, hasPassword: passwordHash !== null });
}
