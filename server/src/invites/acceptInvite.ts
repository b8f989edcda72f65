import {
  assertCanAddMember,
  assertNotArchived,
  DomainError,
  findMember,
  type Invite,
  type User,
} from '@weeklane/domain';
import { sql } from 'kysely';
import { checkLimitedGuess, type AttemptLimit } from '../auth/attemptLimits';
import { addMember } from '../boards/addMember';
import type { Database } from '../database/schema';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction, type SyncTransaction } from '../sync/SyncTransaction';
import { getUser, lockUser } from '../users/accounts';

const GUESS_LIMIT: AttemptLimit = { name: 'inviteFailuresPerUser', maxCount: 10, windowMinutes: 15 };

function createInvalidInviteError(): DomainError {
  return new DomainError(410, 'invite_invalid', 'code is unknown, used, revoked or expired');
}

/** An unknown code counts against the user's GUESS_LIMIT. */
async function requireInvite(database: Database, userId: string, code: string): Promise<Invite> {
  const invite = await database.selectFrom('invites').selectAll().where('code', '=', code).executeTakeFirst();
  await checkLimitedGuess(database, GUESS_LIMIT, userId, () => Promise.resolve(invite !== undefined));
  if (!invite) {
    throw createInvalidInviteError();
  }
  return invite;
}

async function markInviteUsed({ database, now }: SyncTransaction, invite: Invite, user: User): Promise<void> {
  await database
    .updateTable('invites')
    .set({ usedBy: user.id })
    .where('id', '=', invite.id)
    .where('usedBy', 'is', null)
    .where('expiresAt', '>', now)
    .returning('id')
    .executeTakeFirstOrThrow(() => createInvalidInviteError());
}

/** The board's lock serializes redemptions, so neither a code nor the last free membership is used twice. */
async function redeemInvite(transaction: SyncTransaction, userId: string, invite: Invite): Promise<void> {
  const { data, database } = transaction;
  const { boardId } = invite;
  const user = await lockUser(transaction, userId);
  await transaction.lockBoards([boardId]);
  await transaction.loadRows({ members: sql`"boardId" = ${boardId} and "userId" = ${userId}` });
  const board = data.boards.get(boardId);
  const membership = findMember(data, boardId, userId);
  if (membership?.leftAt === null) {
    return;
  }
  // A removed member must not return with a code that they saw while on the board.
  const predatesRemoval = membership !== undefined && invite.createdAt < membership.leftAt;
  if (!board || predatesRemoval) {
    throw createInvalidInviteError();
  }
  await markInviteUsed(transaction, invite, user);
  assertNotArchived(board);
  assertCanAddMember(data, boardId, await getUser(database, board.ownerId), transaction.now);
  await addMember(transaction, boardId, user);
}

/** Returns the board's id. The code stays unused if the user is already a member or the request is rejected. */
export async function acceptInvite(context: ServerContext, userId: string, code: string): Promise<string> {
  const invite = await requireInvite(context.database, userId, code);
  await runSyncTransaction(context, (transaction) => redeemInvite(transaction, userId, invite));
  return invite.boardId;
}
