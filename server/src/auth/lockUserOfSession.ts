import { DomainError, type User } from '@weeklane/domain';
import type { SyncTransaction } from '../sync/SyncTransaction';
import { lockUser } from '../users/accounts';
import type { Session } from './sessions';

/** A session can be ended between its request's authentication and this lock; it must then change nothing. */
export async function lockUserOfSession(transaction: SyncTransaction, session: Session): Promise<User> {
  const user = await lockUser(transaction, session.userId);
  await transaction.database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', session.id)
    .executeTakeFirstOrThrow(() => new DomainError(401, 'session_invalid', `sessionId=${session.id} has ended`));
  return user;
}
