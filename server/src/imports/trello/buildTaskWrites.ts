import { randomUUID } from 'node:crypto';
import {
  buildNewTask,
  buildTaskInsertWrites,
  deriveId,
  POSITION_STEP,
  type ActivityContext,
  type RowWrite,
  type Task,
} from '@weeklane/domain';
import type { CommentDraft, TaskDraft } from './convertCard';

export function deriveTaskId(boardId: string, { cardId }: TaskDraft): string {
  return deriveId(boardId, `trello:${cardId}`);
}

function buildChecklistWrites({ id: taskId, boardId, updatedAt }: Task, draft: TaskDraft): RowWrite[] {
  return draft.checklistItems.map((item, index) => ({
    operation: 'insert',
    collection: 'checklistItems',
    row: { ...item, id: randomUUID(), boardId, taskId, position: (index + 1) * POSITION_STEP, updatedAt },
  }));
}

/** Comments sort by `createdAt`, so each is at least 1 ms after the previous one. That orders a split comment. */
function buildCommentWrites({ id: taskId, boardId, createdBy, updatedAt }: Task, comments: CommentDraft[]): RowWrite[] {
  const writes: RowWrite[] = [];
  let createdAtMs = -Infinity;
  for (const { text, createdAt: originalCreatedAt } of comments) {
    createdAtMs = Math.max(createdAtMs + 1, Date.parse(clampInstant(originalCreatedAt, updatedAt)));
    const createdAt = new Date(createdAtMs).toISOString();
    const row = { id: randomUUID(), boardId, taskId, authorId: createdBy, text, createdAt, editedAt: null, updatedAt };
    writes.push({ operation: 'insert', collection: 'comments', row });
  }
  return writes;
}

function clampInstant(instant: string | null, maxInstant: string): string {
  return instant !== null && instant < maxInstant ? instant : maxInstant;
}

export function buildTaskWrites(context: ActivityContext, boardId: string, drafts: TaskDraft[]): RowWrite[] {
  return drafts.flatMap((draft, index) => {
    const task = buildNewTask(context, {
      ...draft.fields,
      id: deriveTaskId(boardId, draft),
      boardId,
      position: (index + 1) * POSITION_STEP,
      assigneeId: context.actorId,
      // Old cards must not count as completed on the day of the import.
      completedAt: draft.fields.status === 'done' ? clampInstant(draft.lastActivityAt, context.writeTime) : null,
    });
    return [
      ...buildTaskInsertWrites(context, task),
      ...buildChecklistWrites(task, draft),
      ...buildCommentWrites(task, draft.comments),
    ];
  });
}
