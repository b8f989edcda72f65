import type { Board, Member } from '../boards/boardSchemas';
import { findMember } from '../boards/members';
import type { ChecklistItem } from '../checklists/checklistSchemas';
import type { TaskComment } from '../comments/commentSchemas';
import { getCommentDisplayText } from '../comments/mentions';
import type { Dataset } from '../sync/Dataset';
import { findLinkedTask, type LinkedTask } from '../tasks/taskQueries';
import type { Task } from '../tasks/taskSchemas';
import { isEditedOccurrence, type SearchableEvent } from './searchableEvents';

/** A matching row with the related rows that are displayed with it. */
export type SearchResult =
  | { kind: 'board'; id: string; board: Board }
  | { kind: 'event'; id: string; event: SearchableEvent }
  | ({ kind: 'task'; id: string } & LinkedTask)
  | ({ kind: 'checklistItem'; id: string; item: ChecklistItem } & LinkedTask)
  | ({ kind: 'comment'; id: string; displayText: string; author: Member | undefined } & LinkedTask);

export type SearchResultKind = SearchResult['kind'];

export function buildBoardResult(board: Board): SearchResult {
  return { kind: 'board', id: board.id, board };
}

export function buildEventResult(event: SearchableEvent): SearchResult {
  return { kind: 'event', id: isEditedOccurrence(event) ? event.key : event.id, event };
}

/** Like the two functions below, returns null while a download has not yet delivered the task or its board. */
export function buildTaskResult(task: Task, data: Dataset): SearchResult | null {
  const linkedTask = findLinkedTask(data, task.id);
  return linkedTask && { kind: 'task', id: task.id, ...linkedTask };
}

export function buildChecklistItemResult(item: ChecklistItem, data: Dataset): SearchResult | null {
  const linkedTask = findLinkedTask(data, item.taskId);
  return linkedTask && { kind: 'checklistItem', id: item.id, item, ...linkedTask };
}

export function buildCommentResult(comment: TaskComment, data: Dataset): SearchResult | null {
  const linkedTask = findLinkedTask(data, comment.taskId);
  const displayText = getCommentDisplayText(data, comment);
  const author = findMember(data, comment.boardId, comment.authorId);
  return linkedTask && { kind: 'comment', id: comment.id, displayText, author, ...linkedTask };
}
