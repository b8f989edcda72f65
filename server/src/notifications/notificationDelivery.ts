import {
  getDeliveryTime,
  isDraftDeliverable,
  listNotificationDrafts,
  notificationDraftSchema,
  pushPayloadSchema,
  type DraftContext,
  type NotificationDraft,
  type RowWrite,
} from '@weeklane/domain';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { enqueueJob, type Job } from '../jobs/Job';
import { selectRows } from '../sync/selectRows';
import { runSyncTransaction, type SyncTransaction } from '../sync/SyncTransaction';
import { writeRows } from '../sync/writeRows';
import { enqueueUnreadEmail } from './unreadEmail';

/** Each delivery deletes the user's oldest rows beyond this count. */
const MAX_INBOX_ROWS = 200;

async function loadDraftRows(
  transaction: SyncTransaction,
  { userId, boardId, taskId, value }: NotificationDraft,
): Promise<void> {
  await transaction.loadRows({
    users: sql`id = ${userId}`,
    notificationPrefs: sql`id = ${userId}`,
    boards: sql`id = ${boardId}`,
    members: sql`"boardId" = ${boardId} and "userId" = ${userId}`,
    tasks: sql`id = ${taskId}`,
    comments: sql`"taskId" = ${taskId} and id::text = ${value}`,
  });
}

/** A row that was deleted from a full inbox is found by its tombstone. */
async function isAlreadyDelivered(database: Database, notificationId: string): Promise<boolean> {
  const { rows } = await sql`
    select id from notifications where id = ${notificationId}
    union all
    select id from tombstones where id = ${notificationId} and collection = 'notifications'
  `.execute(database);
  return rows.length > 0;
}

/** Makes room for one more row. */
async function buildOverflowWrites(database: Database, userId: string): Promise<RowWrite[]> {
  const { notifications = [] } = await selectRows(database, {
    notifications: sql`id in (
      select id from notifications where "userId" = ${userId} order by "createdAt" desc offset ${MAX_INBOX_ROWS - 1}
    )`,
  });
  return notifications.map((row) => ({ operation: 'delete', collection: 'notifications', row }));
}

/** Returns false if the draft no longer applies, or was stored before. */
async function storeNotification(transaction: SyncTransaction, draft: NotificationDraft): Promise<boolean> {
  const { data, database } = transaction;
  await loadDraftRows(transaction, draft);
  const isAccountActive = data.users.get(draft.userId)?.deletionRequestedAt === null;
  if (!isAccountActive || !isDraftDeliverable(data, draft, transaction.now)) {
    return false;
  }

  await transaction.lockUsers([draft.userId]);
  if (await isAlreadyDelivered(database, draft.id)) {
    return false;
  }
  const row = { ...draft, createdAt: transaction.now, readAt: null };
  const overflowWrites = await buildOverflowWrites(database, draft.userId);
  writeRows(transaction, [{ operation: 'insert', collection: 'notifications', row }, ...overflowWrites]);
  if (row.kind === 'assigned' || row.kind === 'mention') {
    enqueueUnreadEmail(transaction, row);
  }
  return true;
}

export const deliverNotificationJob: Job<NotificationDraft> = {
  name: 'deliverNotification',
  payloadSchema: notificationDraftSchema,
  async run(context, draft) {
    if (await runSyncTransaction(context, (transaction) => storeNotification(transaction, draft))) {
      context.pushService.send(draft.userId, pushPayloadSchema.parse(draft));
    }
  },
};

/** Enqueues one job for each notification that `writes` cause. */
export function enqueueNotifications(
  transaction: SyncTransaction,
  context: DraftContext,
  writes: readonly RowWrite[],
): void {
  for (const draft of listNotificationDrafts(context, writes)) {
    // A new deadline or assignee replaces the task's waiting due-soon job.
    const jobKey = draft.kind === 'dueSoon' ? `dueSoon:${draft.taskId}` : undefined;
    enqueueJob(transaction, deliverNotificationJob, draft, { runAt: getDeliveryTime(draft), jobKey });
  }
}
