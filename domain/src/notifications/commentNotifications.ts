import { listCurrentMembers } from '../boards/members';
import type { TaskComment } from '../comments/commentSchemas';
import { isUserMentioned } from '../comments/mentions';
import { deriveId } from '../common/deriveId';
import type { Dataset } from '../sync/Dataset';
import type { NotificationDraft } from './notificationSchemas';

/** The id does not depend on the mutation, so a mention that is removed and added again is delivered once. */
function buildDraft(comment: TaskComment, kind: 'comment' | 'mention', userId: string): NotificationDraft {
  const { id: commentId, boardId, taskId, authorId } = comment;
  const id = deriveId(commentId, `${kind}:${userId}`);
  return { id, userId, kind, boardId, taskId, actorId: authorId, value: commentId };
}

function listOtherMemberIds(data: Dataset, { boardId, authorId }: TaskComment): string[] {
  return listCurrentMembers(data, boardId)
    .map((member) => member.userId)
    .filter((userId) => userId !== authorId);
}

/** Notifies each mentioned member, and the task's assignee and creator unless they are mentioned. */
export function listNewCommentDrafts(data: Dataset, comment: TaskComment): NotificationDraft[] {
  const task = data.tasks.get(comment.taskId);
  return listOtherMemberIds(data, comment).flatMap((userId) => {
    if (isUserMentioned(comment.text, userId)) {
      return buildDraft(comment, 'mention', userId);
    }
    return userId === task?.assigneeId || userId === task?.createdBy ? buildDraft(comment, 'comment', userId) : [];
  });
}

/** Notifies only newly mentioned members. A comment that is restored with its task is not in `data`, and notifies nobody. */
export function listEditedCommentDrafts(data: Dataset, comment: TaskComment): NotificationDraft[] {
  const previousComment = data.comments.get(comment.id);
  if (!previousComment) {
    return [];
  }
  return listOtherMemberIds(data, comment)
    .filter((userId) => isUserMentioned(comment.text, userId) && !isUserMentioned(previousComment.text, userId))
    .map((userId) => buildDraft(comment, 'mention', userId));
}

/**
 * Finds the comment of a `comment` or `mention` notification. Returns undefined if it was deleted, or if an edit has
 * removed the mention, or has added one that supersedes the `comment` notification.
 */
export function findNotifiedComment(
  data: Dataset,
  { kind, userId, value }: NotificationDraft,
): TaskComment | undefined {
  const comment = value === null ? undefined : data.comments.get(value);
  const currentKind = comment && (isUserMentioned(comment.text, userId) ? 'mention' : 'comment');
  return currentKind === kind ? comment : undefined;
}
