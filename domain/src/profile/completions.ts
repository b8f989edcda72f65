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

const mapToCompletionTimes = memoizeByReference((tasks: readonly Task[]) =>
  tasks.map((task) => task.completedAt).filter((completedAt) => completedAt !== null),
);

/** Includes boards that the user has left. A board that they have joined again is counted from its tasks alone. */
export function listCompletionTimes(data: Dataset, userId: string): string[] {
  const currentBoardTimes = mapToCompletionTimes(data.tasks.listBy('completedBy', userId));
  const leftBoardTimes = Object.entries(data.users.get(userId)?.leftBoardCompletions ?? {})
    .filter(([boardId]) => !data.boards.get(boardId))
    .flatMap(([, completionTimes]) => completionTimes);
  return leftBoardTimes.length > 0 ? currentBoardTimes.concat(leftBoardTimes) : currentBoardTimes;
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
