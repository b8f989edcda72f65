import type { AgendaDay, AgendaEventItem } from '../agenda/agendaItems';
import { listAgendaDays } from '../agenda/days/agendaDays';
import { concatArrays } from '../common/concatArrays';
import { memoizeByReference } from '../common/memoizeByReference';
import type { EventOccurrence } from '../events/eventOccurrences';
import type { CalendarEvent } from '../events/eventSchemas';
import type { Dataset } from '../sync/Dataset';
import { isOpenTaskOfUser } from '../tasks/taskQueries';
import type { Task } from '../tasks/taskSchemas';
import { getDatePart, listDates } from '../time/localDates';
import { toLocalDate, type InstantRange } from '../time/timeZones';
import { getPlanningRange } from './freeTime/availability';

/** Creates a selector of the open tasks of `userId` that have an estimate and a deadline from `start` to `end`, inclusive. */
export function createDueTaskSelector(userId: string, { start, end }: InstantRange): (data: Dataset) => Task[] {
  const utcDates = listDates({ firstDate: getDatePart(start), lastDate: getDatePart(end) });
  return (data) =>
    concatArrays(utcDates.map((utcDate) => data.tasks.listBy('dueDate', utcDate)))
      .filter((task) => isOpenTaskOfUser(task, userId) && data.boards.get(task.boardId)?.archived === false)
      .filter(
        ({ dueAt, estimateMinutes }) => estimateMinutes !== null && dueAt !== null && dueAt >= start && dueAt <= end,
      );
}

/** Includes past and inactive time blocks. */
export function listStoredBlocks(data: Dataset): readonly CalendarEvent[] {
  return data.events.listBy('kind', 'timeBlock');
}

function listEventItems({ items }: AgendaDay): AgendaEventItem[] {
  return items.filter((item) => item.kind === 'event');
}

const listDayOccurrences = memoizeByReference((day: AgendaDay) => listEventItems(day).map((item) => item.occurrence));

const listStartingOccurrences = memoizeByReference((day: AgendaDay) =>
  listEventItems(day)
    .filter((item) => item.span.dayNumber === 1)
    .map((item) => item.occurrence),
);

/** Lists each occurrence in the planning range once, without inactive time blocks. */
export function listPlanningOccurrences(data: Dataset, now: string, timeZone: string): EventOccurrence[] {
  const dateRange = getPlanningRange(toLocalDate(now, timeZone));
  const days = listAgendaDays(data, { dateRange, timeZone, now });
  return concatArrays(
    days.map((day, dayIndex) => (dayIndex === 0 ? listDayOccurrences(day) : listStartingOccurrences(day))),
  );
}
