import { listAgendaDays } from '../agenda/days/agendaDays';
import { listAssignedTasks } from '../boards/assignedTasks';
import { memoizeByReference } from '../common/memoizeByReference';
import type { EventOccurrence } from '../events/eventOccurrences';
import type { CalendarEvent } from '../events/eventSchemas';
import type { Dataset } from '../sync/Dataset';
import type { Task } from '../tasks/taskSchemas';
import { toLocalDate, type InstantRange } from '../time/timeZones';
import { getPlanningRange } from './freeTime/availability';

/** Creates a selector of the open tasks of `userId` that have an estimate and a deadline from `start` to `end`, inclusive. */
export function createDueTaskSelector(userId: string, { start, end }: InstantRange): (data: Dataset) => Task[] {
  const filterDueTasks = memoizeByReference((tasks: readonly Task[]) =>
    tasks.filter(
      ({ dueAt, estimateMinutes }) => estimateMinutes !== null && dueAt !== null && dueAt >= start && dueAt <= end,
    ),
  );
  return (data) => filterDueTasks(listAssignedTasks(data, userId));
}

/** Includes past and inactive time blocks. */
export function listStoredBlocks(data: Dataset): readonly CalendarEvent[] {
  return data.events.listBy('kind', 'timeBlock');
}

/** Lists each occurrence in the planning range once, without inactive time blocks. */
export function listPlanningOccurrences(data: Dataset, now: string, timeZone: string): EventOccurrence[] {
  const dateRange = getPlanningRange(toLocalDate(now, timeZone));
  return listAgendaDays(data, { dateRange, timeZone, now }).flatMap(({ items }, dayIndex) =>
    items
      .filter((item) => item.kind === 'event')
      .filter(({ span }) => dayIndex === 0 || span.dayNumber === 1)
      .map(({ occurrence }) => occurrence),
  );
}
