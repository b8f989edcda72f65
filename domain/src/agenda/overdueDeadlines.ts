import { listActiveBoards } from '../boards/boardSummaries';
import { memoizeByReference } from '../common/memoizeByReference';
import { compareStrings } from '../common/text';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import { buildAgendaTask } from './agendaTasks';
import type { Deadline } from './rangeQueries';

/** Each list is sorted by `dueAt`, oldest first. */
export interface OverdueDeadlines {
  own: Deadline[];
  unassigned: Deadline[];
  otherMembers: Deadline[];
}

type DueTask = Pick<Deadline, 'task' | 'dueAt'>;

const listOpenDueTasks = memoizeByReference((tasks: readonly Task[]): DueTask[] =>
  tasks.flatMap((task) => (task.dueAt === null || task.status === 'done' ? [] : [{ task, dueAt: task.dueAt }])),
);

function listOverdueTasks(data: Dataset, boardId: string, now: string): DueTask[] {
  return listOpenDueTasks(data.tasks.listBy('boardId', boardId)).filter(({ dueAt }) => dueAt < now);
}

export function countOverdueDeadlines(data: Dataset, now: string): number {
  return listActiveBoards(data).reduce((total, board) => total + listOverdueTasks(data, board.id, now).length, 0);
}

export function groupOverdueDeadlines(data: Dataset, userId: string, now: string, timeZone: string): OverdueDeadlines {
  const deadlines: Deadline[] = [];
  for (const board of listActiveBoards(data)) {
    for (const { task, dueAt } of listOverdueTasks(data, board.id, now)) {
      deadlines.push({ ...buildAgendaTask(data, task, board, timeZone), dueAt });
    }
  }
  deadlines.sort(
    (left, right) => compareStrings(left.dueAt, right.dueAt) || compareStrings(left.task.id, right.task.id),
  );

  return {
    own: deadlines.filter(({ task }) => task.assigneeId === userId),
    unassigned: deadlines.filter(({ task }) => task.assigneeId === null),
    otherMembers: deadlines.filter(({ task }) => task.assigneeId !== userId && task.assigneeId !== null),
  };
}
