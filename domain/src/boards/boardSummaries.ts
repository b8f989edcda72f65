import { DependencyCache } from '../common/DependencyCache';
import { memoizeByReference } from '../common/memoizeByReference';
import { compareStrings } from '../common/text';
import type { Dataset } from '../sync/Dataset';
import type { Task, TaskStatus } from '../tasks/taskSchemas';
import type { Board, Member } from './boardSchemas';
import { listCurrentMembers } from './members';

export interface BoardSummary {
  board: Board;
  members: Member[];
  taskCounts: Record<TaskStatus, number>;
  openTaskCount: number;
  overdueTaskCount: number;
  nextDueAt: string | null;
}

const summaryCache = new DependencyCache<BoardSummary>();

const summarizeTasks = memoizeByReference((tasks: readonly Task[]) => {
  const taskCounts: Record<TaskStatus, number> = { todo: 0, in_progress: 0, review: 0, done: 0 };
  const openDueTimes: string[] = [];
  for (const task of tasks) {
    taskCounts[task.status] += 1;
    if (task.status !== 'done' && task.dueAt !== null) {
      openDueTimes.push(task.dueAt);
    }
  }
  return { taskCounts, openTaskCount: tasks.length - taskCounts.done, openDueTimes: openDueTimes.sort() };
});

function buildBoardSummary(data: Dataset, board: Board, now: string): BoardSummary {
  const { taskCounts, openTaskCount, openDueTimes } = summarizeTasks(data.tasks.listBy('boardId', board.id));
  const nextDueIndex = openDueTimes.findIndex((dueAt) => dueAt >= now);
  return {
    board,
    members: listCurrentMembers(data, board.id),
    taskCounts,
    openTaskCount,
    overdueTaskCount: nextDueIndex === -1 ? openDueTimes.length : nextDueIndex,
    nextDueAt: openDueTimes[nextDueIndex] ?? null,
  };
}

export function summarizeBoard(data: Dataset, board: Board, now: string): BoardSummary {
  const dependencies = [data.tasks.listBy('boardId', board.id), data.members.listAll(), now];
  return summaryCache.getValue(board, dependencies, () => buildBoardSummary(data, board, now));
}

const sortByCreation = memoizeByReference((boards: readonly Board[]) =>
  [...boards].sort(
    (left, right) => compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id),
  ),
);

export function listActiveBoards(data: Dataset): Board[] {
  return sortByCreation(data.boards.listAll()).filter((board) => !board.archived);
}

export function listArchivedBoards(data: Dataset): Board[] {
  return sortByCreation(data.boards.listAll()).filter((board) => board.archived);
}
