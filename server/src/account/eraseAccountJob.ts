import { randomUUID } from 'node:crypto';
import { buildErasureWrites, getErasureTime } from '@weeklane/domain';
import { sql } from 'kysely';
import { z } from 'zod';
import { deleteEmailCodes } from '../auth/emailCodes';
import { endSessions } from '../auth/sessions';
import type { Database } from '../database/schema';
import type { Job } from '../jobs/Job';
import { runSyncTransaction, type SyncTransaction } from '../sync/SyncTransaction';
import { writeRows } from '../sync/writeRows';

/** The characters that surround an address in an SMTP error, such as `550 <name@example.com>: rejected`. */
const ADDRESS_DELIMITER_PATTERN = String.raw`[\s<>(),:;"]+`;

/** Writes through the sync tables, so that the devices of the remaining members receive the erasure. */
async function eraseFromBoards(transaction: SyncTransaction, userId: string): Promise<void> {
  const memberships = await transaction.database
    .selectFrom('members')
    .select('boardId')
    .where('userId', '=', userId)
    .execute();
  const boardIds = memberships.map((membership) => membership.boardId);
  await transaction.lockBoards(boardIds);
  await transaction.loadRows({
    members: sql`"userId" = ${userId}`,
    tasks: sql`"boardId" = any(${boardIds}) and "assigneeId" = ${userId}`,
  });
  const activityContext = { actorId: userId, mutationId: randomUUID(), writeTime: transaction.now };
  writeRows(transaction, buildErasureWrites(transaction.data, activityContext));
}

/** A mail job that holds only ids still stores the mail server's rejection, which can quote the recipient. */
async function removeJobsWithRejectedAddress(database: Database, email: string): Promise<void> {
  await sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where ${email} = any(regexp_split_to_array(lower(last_error), ${ADDRESS_DELIMITER_PATTERN}))
    ))
  `.execute(database);
}

/** Deletes the rows that hold `email` without a foreign key to its user. */
async function eraseAddress(database: Database, email: string): Promise<void> {
  await database.deleteFrom('invites').where('email', '=', email).execute();
  await deleteEmailCodes(database, email);
  await removeJobsWithRejectedAddress(database, email);
}

export async function eraseAccountIfDue(transaction: SyncTransaction, userId: string): Promise<void> {
  await transaction.lockUsers([userId]);
  await transaction.loadRows({ users: sql`id = ${userId}` });
  const user = transaction.data.users.get(userId);
  if (!user?.deletionRequestedAt || getErasureTime(user.deletionRequestedAt) > transaction.now) {
    return;
  }
  await eraseFromBoards(transaction, userId);
  await eraseAddress(transaction.database, user.email);
  await endSessions(transaction, userId, null);
  // Cascades to the scope's tombstones, to the `users` row and to every row that references it.
  await transaction.database.deleteFrom('scopes').where('id', '=', userId).execute();
}

/** Does nothing if the request was cancelled, or was made again later and is not due yet. */
export const eraseAccountJob: Job<{ userId: string }> = {
  name: 'eraseAccount',
  payloadSchema: z.object({ userId: z.string() }),
  run: (context, { userId }) => runSyncTransaction(context, (transaction) => eraseAccountIfDue(transaction, userId)),
};
