import { getChecklistProgress, type ChecklistProgress } from '../checklists/checklistProgress';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import type { Member } from './boardSchemas';
import { findMember } from './members';

/** What a card shows from rows other than its task. */
interface CardSummary extends ChecklistProgress {
  assignee: Member | undefined;
  commentCount: number;
}

export function summarizeCard(data: Dataset, { id, boardId, assigneeId }: Task): CardSummary {
  return {
    assignee: findMember(data, boardId, assigneeId),
    commentCount: data.comments.listBy('taskId', id).length,
    ...getChecklistProgress(data, id),
  };
}
