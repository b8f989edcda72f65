import type { Board, Member } from '../boards/boardSchemas';
import { findMember } from '../boards/members';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import { toLocalDateTime, type LocalDateTime } from '../time/timeZones';

/** A task with everything that a row outside its board shows. */
export interface AgendaTask {
  task: Task;
  board: Board;
  assignee: Member | null;
  /** `task.dueAt` in the account's time zone. */
  due: LocalDateTime | null;
}

export interface DueTask {
  task: Task;
  dueAt: string;
}

export type Deadline = AgendaTask & DueTask;

export function buildAgendaTask(data: Dataset, task: Task, board: Board, timeZone: string): AgendaTask {
  return {
    task,
    board,
    assignee: findMember(data, board.id, task.assigneeId) ?? null,
    due: task.dueAt === null ? null : toLocalDateTime(task.dueAt, timeZone),
  };
}

export function buildDeadline(data: Dataset, { task, dueAt }: DueTask, board: Board, timeZone: string): Deadline {
  return { dueAt, ...buildAgendaTask(data, task, board, timeZone) };
}
