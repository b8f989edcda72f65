import { getErasureTime } from '@weeklane/domain';
import { endSessions } from '../auth/sessions';
import { enqueueJob } from '../jobs/Job';
import type { ServerContext } from '../ServerContext';
import { runSyncTransaction } from '../sync/SyncTransaction';
import { lockUser, saveUser } from '../users/accounts';
import { eraseAccountJob } from './eraseAccountJob';

/** Ends every session and schedules the erasure. A repeated request keeps the time of the first. */
export function requestDeletion(context: ServerContext, userId: string): Promise<void> {
  return runSyncTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const deletionRequestedAt = user.deletionRequestedAt ?? transaction.now;
    saveUser(transaction, { ...user, deletionRequestedAt });
    await endSessions(transaction, userId, null);
    const jobOptions = { runAt: getErasureTime(deletionRequestedAt), jobKey: `${eraseAccountJob.name}:${userId}` };
    enqueueJob(transaction, eraseAccountJob, { userId }, jobOptions);
  });
}

export function cancelDeletion(context: ServerContext, userId: string): Promise<void> {
  return runSyncTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, userId);
    saveUser(transaction, { ...user, deletionRequestedAt: null });
  });
}
