import { randomUUID } from 'node:crypto';
import {
  addMinutesToInstant,
  assertCanAddMember,
  assertNotArchived,
  DomainError,
  INVITE_LIFETIME_DAYS,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  requireOwnedBoard,
  type Invite,
  type InviteCreationRequest,
} from '@weeklane/domain';
import { recordAttempt, type AttemptLimit } from '../auth/attemptLimits';
import type { Database } from '../database/schema';
import { enqueueJob } from '../jobs/Job';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { getUser } from '../users/accounts';
import { sendInviteEmailJob } from './inviteJobs';

/** The device chooses the code and a conflict reveals an existing one, so each creation is also a guess. */
const CREATION_LIMIT: AttemptLimit = { name: 'invitesPerUser', maxCount: 300, windowMinutes: MINUTES_PER_HOUR };
const SENDER_LIMIT: AttemptLimit = { name: 'inviteEmailsPerUser', maxCount: 50, windowMinutes: MINUTES_PER_DAY };
const RECIPIENT_LIMIT: AttemptLimit = { name: 'inviteEmailsPerAddress', maxCount: 10, windowMinutes: MINUTES_PER_DAY };

/** Must precede the insert: a later 429 would roll the count back, and still reveal that the code is free. */
async function recordCreation(database: Database, userId: string, email?: string | null): Promise<void> {
  await recordAttempt(database, CREATION_LIMIT, userId);
  if (email) {
    await recordAttempt(database, SENDER_LIMIT, userId);
    await recordAttempt(database, RECIPIENT_LIMIT, email);
  }
}

export function createInvite(
  context: ServerContext,
  userId: string,
  boardId: string,
  { code, email }: InviteCreationRequest,
): Promise<Invite> {
  return runSyncTransaction(context, async (transaction) => {
    await transaction.lockBoards([boardId]);
    const { data, database, now } = transaction;
    assertNotArchived(requireOwnedBoard(data, boardId, userId));
    assertCanAddMember(data, boardId, await getUser(database, userId), now);
    await recordCreation(database, userId, email);

    const expiresAt = addMinutesToInstant(now, INVITE_LIFETIME_DAYS * MINUTES_PER_DAY);
    const invite = await database
      .insertInto('invites')
      .values({ id: randomUUID(), boardId, code, email, createdAt: now, expiresAt })
      .onConflict((conflict) => conflict.column('code').doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new DomainError(409, 'invite_code_taken', 'code belongs to another invite'));

    if (email) {
      enqueueJob(transaction, sendInviteEmailJob, { inviteId: invite.id });
    }
    return invite;
  });
}
