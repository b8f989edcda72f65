import type { Board, Member } from '../boards/boardSchemas';
import { findMember } from '../boards/members';
import { getCommentDisplayText } from '../comments/mentions';
import { compareStrings } from '../common/text';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import { findNotifiedComment } from './commentNotifications';
import { hasOpenDeadline } from './dueSoon';
import type { InboxNotification } from './notificationSchemas';

export interface InboxEntry {
  notification: InboxNotification;
  task: Task;
  board: Board;
  actor: Member | undefined;
  /** Set for the kinds `comment` and `mention`. */
  comment?: { id: string; displayText: string };
}

function findInboxEntry(data: Dataset, notification: InboxNotification): InboxEntry | undefined {
  const task = data.tasks.get(notification.taskId);
  const board = data.boards.get(notification.boardId);
  if (!task || !board || board.archived) {
    return undefined;
  }
  if (notification.kind === 'dueSoon' && !hasOpenDeadline(task, notification.userId, notification.value)) {
    return undefined;
  }
  const entry = { notification, task, board, actor: findMember(data, board.id, notification.actorId) };
  if (notification.kind !== 'comment' && notification.kind !== 'mention') {
    return entry;
  }
  const comment = findNotifiedComment(data, notification);
  return comment && { ...entry, comment: { id: comment.id, displayText: getCommentDisplayText(data, comment) } };
}

/** Newest first. Omits deleted tasks and comments, archived or left boards, and deadlines that were moved or completed. */
export function listInboxEntries(data: Dataset): InboxEntry[] {
  return data.notifications
    .listAll()
    .flatMap((notification) => findInboxEntry(data, notification) ?? [])
    .sort(
      ({ notification: left }, { notification: right }) =>
        compareStrings(right.createdAt, left.createdAt) || compareStrings(left.id, right.id),
    );
}

/** Includes the rows that `listInboxEntries` omits. */
export function listUnreadNotifications(data: Dataset): InboxNotification[] {
  return data.notifications.listAll().filter((notification) => notification.readAt === null);
}

export function countUnreadEntries(data: Dataset): number {
  return listUnreadNotifications(data).filter((notification) => findInboxEntry(data, notification)).length;
}
