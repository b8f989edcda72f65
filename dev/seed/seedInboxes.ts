import type { Database } from '@weeklane/server/database/schema';
import { sql } from 'kysely';
import { waitForDueJobs } from '../testing/jobQueue';

/**
 * The seed mutations are backdated, but their notifications are delivered now. This gives each the time of its cause,
 * and marks assignments and mentions as read, so that none is e-mailed. It must run before any device has synced.
 */
export async function seedInboxes(database: Database): Promise<void> {
  await waitForDueJobs(database);
  await sql`
    update notifications set "createdAt" = activities.at
    from activities
    where activities."taskId" = notifications."taskId"
      and (notifications.kind, activities.kind) in (('assigned', 'created'), ('statusChange', 'status'))
  `.execute(database);
  await sql`
    update notifications set "createdAt" = value::timestamptz - interval '24 hours' where kind = 'dueSoon'
  `.execute(database);
  await sql`
    update notifications set "createdAt" = comments."createdAt" from comments where comments.id::text = value
  `.execute(database);
  await sql`update notifications set "readAt" = "createdAt" where kind in ('assigned', 'mention')`.execute(database);
}
