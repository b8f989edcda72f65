import type { Board, Member } from '../boards/boardSchemas';
import { findMember } from '../boards/members';
import { compareStrings } from '../common/text';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import { hasOpenDeadline } from './dueSoon';
import type { InboxNotification } from './notificationSchemas';

export interface InboxEntry {
  notification: InboxNotification;
  task: Task;
  board: Board;
  actor: Member | undefined;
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
  return { notification, task, board, actor: findMember(data, board.id, notification.actorId) };
}

/** Newest first. Omits deleted tasks, archived or left boards, and deadlines that were moved or completed. */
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
