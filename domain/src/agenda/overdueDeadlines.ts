import { listActiveBoards, summarizeBoard } from '../boards/boardSummaries';
import { memoizeByReference } from '../common/memoizeByReference';
import { compareStrings } from '../common/text';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import { buildDeadline, type Deadline, type DueTask } from './agendaTasks';

/** Each list is sorted by `dueAt`, oldest first. */
export interface OverdueDeadlines {
  own: Deadline[];
  unassigned: Deadline[];
  otherMembers: Deadline[];
}

const filterOpenDueTasks = memoizeByReference((tasks: readonly Task[]): DueTask[] =>
  tasks.flatMap((task) => (task.dueAt === null || task.status === 'done' ? [] : [{ task, dueAt: task.dueAt }])),
);

export function listOpenDueTasks(data: Dataset, boardId: string): readonly DueTask[] {
  return filterOpenDueTasks(data.tasks.listBy('boardId', boardId));
}

export function countOverdueDeadlines(data: Dataset, now: string): number {
  return listActiveBoards(data).reduce((total, board) => total + summarizeBoard(data, board, now).overdueTaskCount, 0);
}

export function groupOverdueDeadlines(data: Dataset, userId: string, now: string, timeZone: string): OverdueDeadlines {
  const deadlines = listActiveBoards(data).flatMap((board) =>
    listOpenDueTasks(data, board.id)
      .filter(({ dueAt }) => dueAt < now)
      .map((dueTask) => buildDeadline(data, dueTask, board, timeZone)),
  );
  deadlines.sort(
    (left, right) => compareStrings(left.dueAt, right.dueAt) || compareStrings(left.task.id, right.task.id),
  );

  return {
    own: deadlines.filter(({ task }) => task.assigneeId === userId),
    unassigned: deadlines.filter(({ task }) => task.assigneeId === null),
    otherMembers: deadlines.filter(({ task }) => task.assigneeId !== userId && task.assigneeId !== null),
  };
}
