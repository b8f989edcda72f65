import { randomUUID } from 'node:crypto';
import {
  toMentionToken,
  type attachmentArgsSchemas,
  type checklistArgsSchemas,
  type commentArgsSchemas,
  type MutationArgs,
} from '@weeklane/domain';
import type { GeneratorContext, MutationGenerators } from './MutationGenerators';
import { pickTask } from './taskGenerators';

function pickItem({ data, pickOne }: GeneratorContext): MutationArgs['deleteChecklistItem'] | undefined {
  const item = pickOne(data.checklistItems.listAll());
  return item && { boardId: item.boardId, taskId: item.taskId, itemId: item.id };
}

function pickComment({ data, pickOne }: GeneratorContext): MutationArgs['deleteComment'] | undefined {
  const comment = pickOne(data.comments.listAll());
  return comment && { boardId: comment.boardId, taskId: comment.taskId, commentId: comment.id };
}

/** The mentioned user can be on another board, or a former member. */
function buildCommentText({ data, pickOne, text }: GeneratorContext): string {
  const member = pickOne(data.members.listAll());
  return member ? `${toMentionToken(member.userId)} ${text}` : text;
}

export const taskChildGenerators: MutationGenerators<
  keyof typeof checklistArgsSchemas | keyof typeof attachmentArgsSchemas | keyof typeof commentArgsSchemas
> = {
  createChecklistItem: (context) => {
    const task = pickTask(context);
    return task && { ...task, itemId: randomUUID(), text: context.text };
  },
  updateChecklistItem: (context) => {
    const item = pickItem(context);
    return item && { ...item, ...context.pickOne([{ text: context.text }, { done: true }, { done: false }]) };
  },
  reorderChecklistItem: (context) => {
    const item = pickItem(context);
    return item && { ...item, nextItemId: pickItem(context)?.itemId };
  },
  deleteChecklistItem: pickItem,
  deleteAttachment: ({ data, pickOne }) => {
    const attachment = pickOne(data.attachments.listAll());
    return attachment && { boardId: attachment.boardId, attachmentId: attachment.id };
  },
  createComment: (context) => {
    const task = pickTask(context);
    return task && { ...task, commentId: randomUUID(), text: buildCommentText(context) };
  },
  updateComment: (context) => {
    const comment = pickComment(context);
    return comment && { ...comment, text: buildCommentText(context) };
  },
  deleteComment: pickComment,
};
