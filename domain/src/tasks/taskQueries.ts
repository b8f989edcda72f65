import type { Board } from '../boards/boardSchemas';
import { requireWritableBoard } from '../boards/permissions';
import { DomainError } from '../common/DomainError';
import type { Dataset } from '../sync/Dataset';
import type { Task } from './taskSchemas';

export interface TaskReference {
  boardId: string;
  taskId: string;
}

/** The task that another row, such as a time block or a comment, refers to. */
export interface LinkedTask {
  task: Task;
  board: Board;
}

/** Returns null when `taskId` is null, or when its task is deleted or unreadable. */
export function findLinkedTask(data: Dataset, taskId: string | null): LinkedTask | null {
  const task = taskId === null ? undefined : data.tasks.get(taskId);
  const board = task && data.boards.get(task.boardId);
  return task && board ? { task, board } : null;
}

export function isTaskOverdue(task: Pick<Task, 'dueAt' | 'status'>, now: string): boolean {
  return task.dueAt !== null && task.dueAt < now && task.status !== 'done';
}

export function isOpenTaskOfUser(task: Task, userId: string): boolean {
  return task.assigneeId === userId && task.status !== 'done';
}

export function requireTaskOnBoard(task: Task | undefined, { boardId, taskId }: TaskReference): Task {
  if (task?.boardId !== boardId) {
    throw new DomainError(404, 'task_not_found', `taskId=${taskId} does not exist on boardId=${boardId}`);
  }
  return task;
}

export function requireWritableTask(data: Dataset, reference: TaskReference, userId: string): Task {
  requireWritableBoard(data, reference.boardId, userId);
  return requireTaskOnBoard(data.tasks.get(reference.taskId), reference);
}
