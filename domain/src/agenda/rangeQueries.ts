import { MULTIPLE_MONTHS_KEY } from '../events/eventIndex';
import { listEventOccurrences, type EventOccurrence } from '../events/eventOccurrences';
import type { Dataset } from '../sync/Dataset';
import { addDaysToDate, addMonthsToDate, getMonthKey, getMonthStart, type DateRange } from '../time/localDates';
import { toInstantRange } from '../time/timeZones';
import { buildAgendaTask, type AgendaTask } from './agendaTasks';
import { resolveTimeBlocks } from './timeBlocks';

export interface Deadline extends AgendaTask {
  dueAt: string;
}

/** Instants are indexed by UTC month, so the range is widened by one day at each end to cover every offset. */
function listMonthKeys({ firstDate, lastDate }: DateRange): string[] {
  const monthKeys: string[] = [];
  const widenedLastDate = addDaysToDate(lastDate, 1);
  for (
    let date = getMonthStart(addDaysToDate(firstDate, -1));
    date <= widenedLastDate;
    date = addMonthsToDate(date, 1)
  ) {
    monthKeys.push(getMonthKey(date));
  }
  return monthKeys;
}

/** Reads only the events of the months that `dateRange` touches. `now` decides which time blocks are left out. */
export function listOccurrencesInRange(
  data: Dataset,
  dateRange: DateRange,
  timeZone: string,
  now: string,
): EventOccurrence[] {
  const events = [...listMonthKeys(dateRange), MULTIPLE_MONTHS_KEY].flatMap((key) => data.events.listBy('month', key));
  const occurrences = listEventOccurrences(events, toInstantRange(dateRange, timeZone), timeZone);
  return resolveTimeBlocks(data, occurrences, timeZone, now);
}

/** Lists the tasks of active boards that are due in `dateRange`, completed ones included. */
export function listDeadlinesInRange(data: Dataset, dateRange: DateRange, timeZone: string): Deadline[] {
  const { start, end } = toInstantRange(dateRange, timeZone);
  const deadlines: Deadline[] = [];
  for (const task of listMonthKeys(dateRange).flatMap((key) => data.tasks.listBy('dueMonth', key))) {
    const { dueAt } = task;
    const board = data.boards.get(task.boardId);
    if (dueAt !== null && dueAt >= start && dueAt < end && board?.archived === false) {
      deadlines.push({ ...buildAgendaTask(data, task, board, timeZone), dueAt });
    }
  }
  return deadlines;
}
