import { DomainError } from '../common/DomainError';
import { assertRowLimit } from '../common/rowLimits';
import { mergeFields } from '../sync/mergeFields';
import type { MutationArgs } from '../sync/mutationSchemas';
import type { RuleContext, RuleResult } from '../sync/rules';
import { requireWritableTask } from '../tasks/taskQueries';
import type { TaskComment } from './commentSchemas';

function requireOwnComment({ data, actorId }: RuleContext, reference: MutationArgs['deleteComment']): TaskComment {
  const { commentId } = reference;
  const task = requireWritableTask(data, reference, actorId);
  const comment = data.comments.get(commentId);
  if (comment?.taskId !== task.id) {
    throw new DomainError(404, 'comment_not_found', `commentId=${commentId} does not exist on taskId=${task.id}`);
  }
  if (comment.authorId !== actorId) {
    throw new DomainError(403, 'author_required', `userId=${actorId} is not the author of commentId=${commentId}`);
  }
  return comment;
}

export function createComment(
  { data, actorId, writeTime }: RuleContext,
  args: MutationArgs['createComment'],
): RuleResult {
  const { boardId, taskId, commentId, text } = args;
  requireWritableTask(data, args, actorId);
  assertRowLimit('commentsPerTask', data.comments.listBy('taskId', taskId).length + 1);

  const comment: TaskComment = {
    id: commentId,
    boardId,
    taskId,
    authorId: actorId,
    text,
    createdAt: writeTime,
    editedAt: null,
    updatedAt: writeTime,
  };
  const { row } = mergeFields(comment, { text }, writeTime);
  return { writes: [{ operation: 'insert', collection: 'comments', row }] };
}

export function updateComment(context: RuleContext, args: MutationArgs['updateComment']): RuleResult {
  const comment = requireOwnComment(context, args);
  const { row, supersededFields } = mergeFields(comment, { text: args.text }, context.writeTime);
  const editedAt = row.text === comment.text ? comment.editedAt : context.writeTime;
  return { writes: [{ operation: 'update', collection: 'comments', row: { ...row, editedAt } }], supersededFields };
}

export function deleteComment(context: RuleContext, reference: MutationArgs['deleteComment']): RuleResult {
  return { writes: [{ operation: 'delete', collection: 'comments', row: requireOwnComment(context, reference) }] };
}
