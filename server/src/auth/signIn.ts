import { DomainError, type AuthResponse, type CodeVerificationResponse, type User } from '@weeklane/domain';
import { deleteFeed } from '../feed/feedQueries';
import { enqueueJob } from '../jobs/Job';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction, type SyncTransaction } from '../sync/SyncTransaction';
import { createAccount, lockUser, rejectTakenEmail } from '../users/accounts';
import { consumeEmailCode, sendEmailCodeJob } from './emailCodes';
import { checkPassword, findCredentials, savePasswordHash } from './passwords';
import { hashSecret } from './secrets';
import { createSession, endSessions } from './sessions';

function createCredentialsError(): DomainError {
  return new DomainError(401, 'invalid_credentials', 'email and password do not match an account');
}

export async function signUp(context: ServerContext, email: string, password: string): Promise<AuthResponse> {
  const passwordHash = await hashSecret(password);
  return runSyncTransaction(context, async (transaction) => {
    const account = createAccount(transaction, { email, emailVerified: false });
    const user = await savePasswordHash(transaction, account, passwordHash);
    enqueueJob(transaction, sendEmailCodeJob, { email });
    return { user, token: await createSession(transaction.database, user.id, 'password') };
  }).catch(rejectTakenEmail);
}

export async function signInWithPassword(
  context: ServerContext,
  email: string,
  password: string,
): Promise<AuthResponse> {
  const credentials = await checkPassword(context.database, email, password);
  if (!credentials) {
    throw createCredentialsError();
  }
  return runSyncTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, credentials.userId);
    // The password may have been replaced, and every session ended, while its hash was being verified.
    const currentCredentials = await findCredentials(transaction.database, email);
    if (currentCredentials?.passwordHash !== credentials.passwordHash) {
      throw createCredentialsError();
    }
    return { user, token: await createSession(transaction.database, user.id, 'password') };
  });
}

/** Whoever registered an unverified address may not own it, so their sessions, feed URL and password are revoked. */
async function claimUnverifiedAccount(transaction: SyncTransaction, user: User): Promise<User> {
  await endSessions(transaction, user.id, null);
  await deleteFeed(transaction.database, user.id);
  return savePasswordHash(transaction, { ...user, emailVerified: true }, null);
}

/** Creates the account if the address is new. */
export async function signInWithCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<CodeVerificationResponse> {
  if (!(await consumeEmailCode(context.database, email, code))) {
    throw new DomainError(401, 'invalid_code', 'code is wrong, used or expired');
  }
  return runSyncTransaction(context, async (transaction) => {
    const credentials = await findCredentials(transaction.database, email);
    const account = credentials
      ? await lockUser(transaction, credentials.userId)
      : createAccount(transaction, { email, emailVerified: true });
    const user = account.emailVerified ? account : await claimUnverifiedAccount(transaction, account);
    return {
      user,
      token: await createSession(transaction.database, user.id, 'code'),
      passwordCleared: account.hasPassword && !user.hasPassword,
    };
  }).catch(rejectTakenEmail);
}
