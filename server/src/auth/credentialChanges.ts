import { DomainError, HOUR_MS, type EmailChangeRequest, type PasswordChangeRequest, type User } from '@weeklane/domain';
import type { Database } from '../database/schema';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { getUser, rejectTakenEmail, saveUser } from '../users/accounts';
import { consumeEmailCode } from './emailCodes';
import { lockUserOfSession } from './lockUserOfSession';
import { checkPassword, savePasswordHash } from './passwords';
import { hashSecret } from './secrets';
import { endSessions, type Session } from './sessions';

/** For this long after a code sign-in, a session may change credentials without the current password. */
const CODE_SIGN_IN_GRACE_MS = HOUR_MS;

async function assertReauthenticated(
  database: Database,
  session: Session,
  user: User,
  currentPassword?: string,
): Promise<void> {
  const isRecentCodeSignIn =
    session.signInMethod === 'code' && Date.now() - Date.parse(session.createdAt) < CODE_SIGN_IN_GRACE_MS;
  if (!user.hasPassword || isRecentCodeSignIn) {
    return;
  }
  if (!currentPassword || !(await checkPassword(database, user.email, currentPassword))) {
    throw new DomainError(403, 'wrong_password', 'currentPassword is missing or wrong');
  }
}

/** Ends the user's other sessions. */
export async function changePassword(
  context: ServerContext,
  session: Session,
  request: PasswordChangeRequest,
): Promise<void> {
  const { database } = context;
  await assertReauthenticated(database, session, await getUser(database, session.userId), request.currentPassword);
  const passwordHash = await hashSecret(request.password);
  await runSyncTransaction(context, async (transaction) => {
    await savePasswordHash(transaction, await lockUserOfSession(transaction, session), passwordHash);
    await endSessions(transaction, session.userId, session.id);
  });
}

/** Verifies the account's address, or replaces it with another verified one. Sessions and password stay. */
export async function confirmEmail(
  context: ServerContext,
  session: Session,
  request: EmailChangeRequest,
): Promise<void> {
  const { database } = context;
  const currentUser = await getUser(database, session.userId);
  if (currentUser.emailVerified && currentUser.email !== request.email) {
    await assertReauthenticated(database, session, currentUser, request.currentPassword);
  }
  if (!(await consumeEmailCode(database, request.email, request.code))) {
    throw new DomainError(403, 'invalid_code', 'code is wrong, used or expired');
  }
  await runSyncTransaction(context, async (transaction) => {
    const user = await lockUserOfSession(transaction, session);
    saveUser(transaction, { ...user, email: request.email, emailVerified: true });
  }).catch(rejectTakenEmail);
}
