import { memoizeByReference } from '../common/memoizeByReference';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import { DAYS_PER_WEEK } from '../time/durations';
import { addDaysToDate, listDates, type LocalDate } from '../time/localDates';
import { toInstantRange, toLocalDate } from '../time/timeZones';

export interface CompletionDay {
  date: LocalDate;
  taskCount: number;
}

/** Both periods consist of whole local days and end with today. */
export interface CompletionSummary {
  last7DaysCount: number;
  last30DaysCount: number;
  allTimeCount: number;
  /** The last 30 days, oldest first. */
  days: CompletionDay[];
}

const SUMMARY_DAY_COUNT = 30;

const listCompletedTasks = memoizeByReference((tasks: readonly Task[]) =>
  tasks.filter((task) => task.completedAt !== null),
);

/** Includes boards that the user has left. A board that they have joined again is counted from its tasks alone. */
export function listCompletionTimes(data: Dataset, userId: string): string[] {
  const currentBoardTimes = data.boards
    .listAll()
    .flatMap((board) => listCompletedTasks(data.tasks.listBy('boardId', board.id)))
    .filter((task) => task.completedBy === userId)
    .flatMap((task) => task.completedAt ?? []);
  const leftBoardTimes = Object.entries(data.users.get(userId)?.leftBoardCompletions ?? {})
    .filter(([boardId]) => !data.boards.get(boardId))
    .flatMap(([, completionTimes]) => completionTimes);
  return [...currentBoardTimes, ...leftBoardTimes];
}

function sumTaskCounts(days: CompletionDay[]): number {
  return days.reduce((total, day) => total + day.taskCount, 0);
}

export function summarizeCompletions(completionTimes: string[], today: LocalDate, timeZone: string): CompletionSummary {
  const dateRange = { firstDate: addDaysToDate(today, 1 - SUMMARY_DAY_COUNT), lastDate: today };
  const { start } = toInstantRange(dateRange, timeZone);

  const taskCountsByDate = new Map<LocalDate, number>();
  for (const completedAt of completionTimes.filter((time) => time >= start)) {
    const date = toLocalDate(completedAt, timeZone);
    taskCountsByDate.set(date, (taskCountsByDate.get(date) ?? 0) + 1);
  }

  const days = listDates(dateRange).map((date) => ({ date, taskCount: taskCountsByDate.get(date) ?? 0 }));
  return {
    last7DaysCount: sumTaskCounts(days.slice(-DAYS_PER_WEEK)),
    last30DaysCount: sumTaskCounts(days),
    allTimeCount: completionTimes.length,
    days,
  };
}
