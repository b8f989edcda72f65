import { addMinutesToInstant, notificationSchema, type InboxNotification } from '@weeklane/domain';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { enqueueJob, type Job } from '../jobs/Job';
import type { MailMessage } from '../mail/Mailer';

const UNREAD_EMAIL_DELAY_MINUTES = 10;
const MAX_LISTED_ASSIGNMENTS = 20;

interface UnreadAssignment {
  id: string;
  taskId: string;
  email: string;
  taskTitle: string;
  boardName: string;
  actorName: string;
}

/** Lists the unread assignments that still apply and were not e-mailed; none if the user must get no e-mail. */
function listUnreadAssignments(database: Database, userId: string): Promise<UnreadAssignment[]> {
  return database
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('notificationPrefs', 'notificationPrefs.id', 'notifications.userId')
    .innerJoin('tasks', 'tasks.id', 'notifications.taskId')
    .innerJoin('boards', 'boards.id', 'tasks.boardId')
    .innerJoin('members as actors', (join) =>
      join.onRef('actors.boardId', '=', 'boards.id').onRef('actors.userId', '=', 'notifications.actorId'),
    )
    .select([
      'notifications.id',
      'notifications.taskId',
      'users.email',
      'tasks.title as taskTitle',
      'boards.name as boardName',
      'actors.displayName as actorName',
    ])
    .where('notifications.userId', '=', userId)
    .where('notifications.kind', '=', 'assigned')
    .where('notifications.readAt', 'is', null)
    .where('notifications.emailedAt', 'is', null)
    .where('users.emailVerified', '=', true)
    .where('users.deletionRequestedAt', 'is', null)
    .where('notificationPrefs.unreadEmail', '=', true)
    .where('tasks.assigneeId', '=', userId)
    .where('tasks.status', '!=', 'done')
    .where('tasks.deletedAt', 'is', null)
    .where('boards.archived', '=', false)
    .orderBy('notifications.createdAt')
    .execute();
}

function buildUnreadMessage(firstAssignment: UnreadAssignment, assignments: UnreadAssignment[]): MailMessage {
  const linesByTaskId = new Map(
    assignments.map(({ taskId, taskTitle, boardName, actorName }) => [
      taskId,
      `• ${taskTitle} (${boardName}), from ${actorName}`,
    ]),
  );
  const taskCount = linesByTaskId.size;
  const lines = [...linesByTaskId.values()].slice(0, MAX_LISTED_ASSIGNMENTS);
  if (taskCount > lines.length) {
    lines.push(`…and ${taskCount - lines.length} more`);
  }
  return {
    to: firstAssignment.email,
    subject:
      taskCount === 1
        ? `${firstAssignment.actorName} assigned you “${firstAssignment.taskTitle}”`
        : `You have ${taskCount} new tasks in Weeklane`,
    text: [
      'Assigned to you in Weeklane:',
      lines.join('\n'),
      'Open Weeklane and tap the bell to see more.',
      'To stop these e-mails, turn off “Missed assignments” in Settings.',
    ].join('\n\n'),
  };
}

/** If the payload's assignment is still unread, sends one e-mail for it and the user's other unread assignments. */
export const sendUnreadEmailJob: Job<Pick<InboxNotification, 'id' | 'userId'>> = {
  name: 'sendUnreadEmail',
  payloadSchema: notificationSchema.pick({ id: true, userId: true }),
  maxAttempts: 10,
  async run(context, { id, userId }) {
    await context.database.transaction().execute(async (database) => {
      // Serializes the user's jobs. The lock of the user's scope would block their mutations during the SMTP call.
      await sql`select pg_advisory_xact_lock(hashtextextended(${`unreadEmail:${userId}`}, 0))`.execute(database);
      const assignments = await listUnreadAssignments(database, userId);
      const dueAssignment = assignments.find((assignment) => assignment.id === id);
      if (!dueAssignment) {
        return;
      }
      await context.mailer.send(buildUnreadMessage(dueAssignment, assignments));
      const emailedIds = assignments.map((assignment) => assignment.id);
      await database
        .updateTable('notifications')
        .set({ emailedAt: sql`now()` })
        .where('id', 'in', emailedIds)
        .execute();
    });
  },
};

export function enqueueUnreadEmail(database: Database, { id, userId, createdAt }: InboxNotification): Promise<void> {
  const runAt = addMinutesToInstant(createdAt, UNREAD_EMAIL_DELAY_MINUTES);
  return enqueueJob(database, sendUnreadEmailJob, { id, userId }, { runAt });
}
