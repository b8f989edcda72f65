import { toMentionToken, type InboxNotification, type MentionTarget } from '@weeklane/domain';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../database/schema';

export interface UnreadEmailItem extends Pick<InboxNotification, 'id' | 'kind' | 'taskId'> {
  email: string;
  taskTitle: string;
  boardName: string;
  actorName: string;
  /** The encoded text of a mention's comment. Null for an assignment. */
  commentText: string | null;
  mentionedMembers: MentionTarget[];
}

/** Lists the unread assignments and mentions that still apply and were not e-mailed; none if the user gets no e-mail. */
export function listUnreadEmailItems(database: Database, userId: string): Promise<UnreadEmailItem[]> {
  return database
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('notificationPrefs', 'notificationPrefs.id', 'notifications.userId')
    .innerJoin('tasks', 'tasks.id', 'notifications.taskId')
    .innerJoin('boards', 'boards.id', 'tasks.boardId')
    .innerJoin('members as actors', (join) =>
      join.onRef('actors.boardId', '=', 'boards.id').onRef('actors.userId', '=', 'notifications.actorId'),
    )
    .innerJoin('members as recipients', (join) =>
      join.onRef('recipients.boardId', '=', 'boards.id').onRef('recipients.userId', '=', 'users.id'),
    )
    .leftJoin('comments', (join) =>
      join.onRef('comments.taskId', '=', 'tasks.id').on('notifications.value', '=', sql<string>`comments.id::text`),
    )
    .select((builder) => [
      'notifications.id',
      'notifications.kind',
      'notifications.taskId',
      'users.email',
      'tasks.title as taskTitle',
      'boards.name as boardName',
      'actors.displayName as actorName',
      'comments.text as commentText',
      jsonArrayFrom(
        builder
          .selectFrom('members')
          .select(['members.userId', 'members.displayName'])
          .whereRef('members.boardId', '=', 'boards.id')
          .where(sql<boolean>`strpos(comments.text, members."userId"::text) > 0`),
      ).as('mentionedMembers'),
    ])
    .where('notifications.userId', '=', userId)
    .where('notifications.readAt', 'is', null)
    .where('notifications.emailedAt', 'is', null)
    .where('users.emailVerified', '=', true)
    .where('users.deletionRequestedAt', 'is', null)
    .where('notificationPrefs.unreadEmail', '=', true)
    .where('recipients.leftAt', 'is', null)
    .where('tasks.deletedAt', 'is', null)
    .where('boards.archived', '=', false)
    .where((builder) =>
      builder.or([
        builder('notifications.kind', '=', 'assigned')
          .and('tasks.assigneeId', '=', userId)
          .and('tasks.status', '!=', 'done'),
        builder('notifications.kind', '=', 'mention').and('comments.text', 'like', `%${toMentionToken(userId)}%`),
      ]),
    )
    .orderBy('notifications.createdAt')
    .execute();
}
