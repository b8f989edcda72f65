import type { Board, Member } from '../boards/boardSchemas';
import { findMember } from '../boards/members';
import type { ChecklistItem } from '../checklists/checklistSchemas';
import type { TaskComment } from '../comments/commentSchemas';
import { getCommentDisplayText } from '../comments/mentions';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import { isEditedOccurrence, type SearchableEvent } from './searchableEvents';

interface TaskWithBoard {
  task: Task;
  board: Board;
}

/** A matching row with the related rows that are displayed with it. */
export type SearchResult =
  | { kind: 'board'; id: string; board: Board }
  | { kind: 'event'; id: string; event: SearchableEvent }
  | ({ kind: 'task'; id: string } & TaskWithBoard)
  | ({ kind: 'checklistItem'; id: string; item: ChecklistItem } & TaskWithBoard)
  | ({ kind: 'comment'; id: string; displayText: string; author: Member | undefined } & TaskWithBoard);

export type SearchResultKind = SearchResult['kind'];

/** Returns undefined while a download has not yet delivered the task or its board. */
function findTaskWithBoard(data: Dataset, taskId: string): TaskWithBoard | undefined {
  const task = data.tasks.get(taskId);
  const board = task && data.boards.get(task.boardId);
  return task && board && { task, board };
}

export function buildBoardResult(board: Board): SearchResult {
  return { kind: 'board', id: board.id, board };
}

export function buildEventResult(event: SearchableEvent): SearchResult {
  return { kind: 'event', id: isEditedOccurrence(event) ? event.key : event.id, event };
}

export function buildTaskResult(task: Task, data: Dataset): SearchResult | undefined {
  const taskWithBoard = findTaskWithBoard(data, task.id);
  return taskWithBoard && { kind: 'task', id: task.id, ...taskWithBoard };
}

export function buildChecklistItemResult(item: ChecklistItem, data: Dataset): SearchResult | undefined {
  const taskWithBoard = findTaskWithBoard(data, item.taskId);
  return taskWithBoard && { kind: 'checklistItem', id: item.id, item, ...taskWithBoard };
}

export function buildCommentResult(comment: TaskComment, data: Dataset): SearchResult | undefined {
  const taskWithBoard = findTaskWithBoard(data, comment.taskId);
  const displayText = getCommentDisplayText(data, comment);
  const author = findMember(data, comment.boardId, comment.authorId);
  return taskWithBoard && { kind: 'comment', id: comment.id, displayText, author, ...taskWithBoard };
}
