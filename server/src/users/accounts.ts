import { randomUUID } from 'node:crypto';
import {
  buildProfileWrites,
  DEFAULT_WORKING_HOURS,
  MAX_DISPLAY_NAME_LENGTH,
  requireUserRow,
  truncateText,
  type NotificationPrefs,
  type User,
} from '@weeklane/domain';
import { sql } from 'kysely';
import { rejectUniqueViolation } from '../database/rejectUniqueViolation';
import type { Database } from '../database/schema';
import { selectRows } from '../sync/selectRows';
import type { SyncTransaction } from '../sync/SyncTransaction';
import { writeRows } from '../sync/writeRows';

export async function getUser(database: Database, userId: string): Promise<User> {
  const { users } = await selectRows(database, { users: sql`id = ${userId}` });
  return requireUserRow(users?.[0], userId);
}

export async function lockUser(transaction: SyncTransaction, userId: string): Promise<User> {
  await transaction.lockUsers([userId]);
  await transaction.loadRows({ users: sql`id = ${userId}` });
  return requireUserRow(transaction.data.users.get(userId), userId);
}

/** Required before a change of name or avatar, which also writes the user's `members` rows. */
export async function lockUserAndBoards(transaction: SyncTransaction, userId: string): Promise<User> {
  const user = await lockUser(transaction, userId);
  const memberships = await transaction.database
    .selectFrom('members')
    .select('boardId')
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .execute();
  await transaction.lockBoards(memberships.map((membership) => membership.boardId));
  return user;
}

export function saveUser(transaction: SyncTransaction, user: User): User {
  writeRows(transaction, buildProfileWrites(transaction.data, user));
  return user;
}

export function createAccount(
  transaction: SyncTransaction,
  { email, emailVerified }: Pick<User, 'email' | 'emailVerified'>,
): User {
  const id = randomUUID();
  transaction.createScope(id);
  const user: User = {
    id,
    email,
    emailVerified,
    hasPassword: false,
    hasProfile: false,
    displayName: truncateText(email.slice(0, email.indexOf('@')), MAX_DISPLAY_NAME_LENGTH),
    avatarUrl: null,
    timeZone: 'UTC',
    workingHours: DEFAULT_WORKING_HOURS,
    plan: 'free',
    proExpiresAt: null,
    leftBoardCompletions: {},
    createdAt: transaction.now,
    updatedAt: transaction.now,
    deletionRequestedAt: null,
  };
  const prefs: NotificationPrefs = {
    id,
    userId: id,
    assigned: true,
    dueSoon: true,
    statusChange: true,
    comment: true,
    eventReminder: true,
    unreadEmail: true,
    updatedAt: transaction.now,
  };
  writeRows(transaction, [
    { operation: 'insert', collection: 'users', row: user },
    { operation: 'insert', collection: 'notificationPrefs', row: prefs },
  ]);
  return user;
}

/** A `catch` handler for a transaction that writes an e-mail address. */
export const rejectTakenEmail = rejectUniqueViolation('email_taken', 'email belongs to another account');
