import { findCurrentMember } from '../boards/members';
import { deriveId } from '../common/deriveId';
import type { Dataset } from '../sync/Dataset';
import type { RowWrite, RuleContext } from '../sync/rules';
import type { Task } from '../tasks/taskSchemas';
import { findNotifiedComment, listEditedCommentDrafts, listNewCommentDrafts } from './commentNotifications';
import { getDueSoonId, getDueSoonTime, hasOpenDeadline } from './dueSoon';
import type { NotificationDraft } from './notificationSchemas';

/** `data` holds the rows as they were before the writes. */
export type DraftContext = Omit<RuleContext, 'deletedRows'>;

/** Returns one draft for each distinct user of `candidateIds` who is a current member and not the actor. */
function buildActivityDrafts(
  { data, actorId, mutationId }: DraftContext,
  task: Task,
  { kind, value }: Pick<NotificationDraft, 'kind' | 'value'>,
  candidateIds: (string | null)[],
): NotificationDraft[] {
  return [...new Set(candidateIds)]
    .flatMap((candidateId) => findCurrentMember(data, task.boardId, candidateId)?.userId ?? [])
    .filter((userId) => userId !== actorId)
    .map((userId) => {
      const id = deriveId(task.id, `${kind}:${userId}:${mutationId}`);
      return { id, userId, kind, boardId: task.boardId, taskId: task.id, actorId, value };
    });
}

function listAssignedDrafts(context: DraftContext, task: Task): NotificationDraft[] {
  if (context.data.tasks.get(task.id)?.assigneeId === task.assigneeId) {
    return [];
  }
  return buildActivityDrafts(context, task, { kind: 'assigned', value: null }, [task.assigneeId]);
}

function listStatusChangeDrafts(context: DraftContext, task: Task): NotificationDraft[] {
  const previousTask = context.data.tasks.get(task.id);
  if (!previousTask || previousTask.status === task.status) {
    return [];
  }
  const candidateIds = [task.createdBy, task.assigneeId];
  return buildActivityDrafts(context, task, { kind: 'statusChange', value: task.status }, candidateIds);
}

function listDueSoonDrafts({ data, actorId, writeTime, now }: DraftContext, task: Task): NotificationDraft[] {
  const { id: taskId, boardId, assigneeId, dueAt } = task;
  if (assigneeId === null || dueAt === null || dueAt <= now || task.status === 'done') {
    return [];
  }
  const previousTask = data.tasks.get(taskId);
  const isAlreadyScheduled = previousTask !== undefined && hasOpenDeadline(previousTask, assigneeId, dueAt);
  const isOwnNearDeadline = assigneeId === actorId && getDueSoonTime(dueAt) <= writeTime;
  if (isAlreadyScheduled || isOwnNearDeadline) {
    return [];
  }
  const id = getDueSoonId(taskId, assigneeId, dueAt);
  return [{ id, userId: assigneeId, kind: 'dueSoon', boardId, taskId, actorId: null, value: dueAt }];
}

/** Lists the notifications that `writes` cause. Preferences are checked at delivery, by `isDraftDeliverable`. */
export function listNotificationDrafts(context: DraftContext, writes: readonly RowWrite[]): NotificationDraft[] {
  return writes.flatMap((write) => {
    if (write.collection === 'comments' && write.operation === 'insert') {
      return listNewCommentDrafts(context.data, write.row);
    }
    if (write.collection === 'comments' && write.operation === 'update') {
      return listEditedCommentDrafts(context.data, write.row);
    }
    if (write.collection !== 'tasks' || write.operation === 'delete') {
      return [];
    }
    if (write.operation === 'restore') {
      return listDueSoonDrafts(context, write.row);
    }
    return [
      ...listAssignedDrafts(context, write.row),
      ...listStatusChangeDrafts(context, write.row),
      ...listDueSoonDrafts(context, write.row),
    ];
  });
}

/** Returns undefined for a draft that is delivered immediately. */
export function getDeliveryTime({ kind, value }: NotificationDraft): string | undefined {
  return kind === 'dueSoon' && value !== null ? getDueSoonTime(value) : undefined;
}

/** `data` must hold the draft's board, task and comment, and the recipient's membership and preferences. */
export function isDraftDeliverable(data: Dataset, draft: NotificationDraft, now: string): boolean {
  const { userId, kind, boardId, taskId, value } = draft;
  const task = data.tasks.get(taskId);
  const isBoardActive = data.boards.get(boardId)?.archived === false;
  const isEnabled = data.notificationPrefs.get(userId)?.[kind === 'mention' ? 'comment' : kind];
  if (!task || !isBoardActive || !isEnabled || !findCurrentMember(data, boardId, userId)) {
    return false;
  }
  switch (kind) {
    case 'assigned':
      return task.assigneeId === userId;
    case 'dueSoon':
      return value !== null && value > now && hasOpenDeadline(task, userId, value);
    case 'statusChange':
      return true;
    case 'comment':
    case 'mention':
      return findNotifiedComment(data, draft) !== undefined;
  }
}
