import { addMinutesToInstant, notificationSchema, type InboxNotification } from '@weeklane/domain';
import { sql } from 'kysely';
import type { Transaction } from '../database/Transaction';
import { enqueueJob, type Job } from '../jobs/Job';
import { buildUnreadMessage } from './buildUnreadMessage';
import { listUnreadEmailItems } from './unreadEmailItems';

const UNREAD_EMAIL_DELAY_MINUTES = 10;

/** If the payload's notification is still unread, sends one e-mail for it and the user's other unread items. */
export const sendUnreadEmailJob: Job<Pick<InboxNotification, 'id' | 'userId'>> = {
  name: 'sendUnreadEmail',
  payloadSchema: notificationSchema.pick({ id: true, userId: true }),
  maxAttempts: 10,
  async run(context, { id, userId }) {
    await context.database.transaction().execute(async (database) => {
      // Serializes the user's jobs. The lock of the user's scope would block their mutations during the SMTP call.
      await sql`select pg_advisory_xact_lock(hashtextextended(${`unreadEmail:${userId}`}, 0))`.execute(database);
      const items = await listUnreadEmailItems(database, userId);
      const dueItem = items.find((item) => item.id === id);
      if (!dueItem) {
        return;
      }
      await context.mailer.send(buildUnreadMessage(dueItem, items));
      const emailedIds = items.map((item) => item.id);
      await database
        .updateTable('notifications')
        .set({ emailedAt: sql`now()` })
        .where(sql<boolean>`id = any(${emailedIds})`)
        .execute();
    });
  },
};

export function enqueueUnreadEmail(transaction: Transaction, { id, userId, createdAt }: InboxNotification): void {
  const runAt = addMinutesToInstant(createdAt, UNREAD_EMAIL_DELAY_MINUTES);
  enqueueJob(transaction, sendUnreadEmailJob, { id, userId }, { runAt });
}
