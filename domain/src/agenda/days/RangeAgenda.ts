import { DependencyCache } from '../../common/DependencyCache';
import type { Dataset } from '../../sync/Dataset';
import { listDates, toUtcDate, type DateRange, type LocalDate } from '../../time/localDates';
import { toInstantRange, type InstantRange } from '../../time/timeZones';
import { compareAgendaItems, type AgendaDay, type AgendaItem } from '../agendaItems';
import { buildDeadline } from '../agendaTasks';
import type { DeviceEvent } from '../DeviceEvent';
import { RangeEventItems } from './RangeEventItems';

interface LocalDay extends InstantRange {
  date: LocalDate;
  /** The UTC dates that the day overlaps, which are its keys in the `dueDate` index. */
  utcDates: LocalDate[];
}

function buildLocalDay(date: LocalDate, timeZone: string): LocalDay {
  const { start, end } = toInstantRange({ firstDate: date, lastDate: date }, timeZone);
  const utcDates = listDates({ firstDate: toUtcDate(Date.parse(start)), lastDate: toUtcDate(Date.parse(end) - 1) });
  return { date, start, end, utcDates };
}

/** The agenda of one date range. A day keeps its identity until one of the rows that it reads changes. */
export class RangeAgenda {
  private readonly localDays: LocalDay[];
  private readonly eventItems: RangeEventItems;
  private readonly dayCache = new DependencyCache<AgendaDay>();

  constructor(
    dateRange: DateRange,
    private readonly timeZone: string,
  ) {
    this.localDays = listDates(dateRange).map((date) => buildLocalDay(date, timeZone));
    this.eventItems = new RangeEventItems(dateRange, timeZone);
  }

  /** Time blocks are not resolved. */
  listDays(data: Dataset, deviceEvents: readonly DeviceEvent[]): AgendaDay[] {
    const eventItemsByDay = this.eventItems.listItemsByDay(data, deviceEvents);
    const tables: unknown[] = [data.boards.listAll(), data.members.listAll()];
    return this.localDays.map((day, dayIndex) => {
      const eventItems = eventItemsByDay[dayIndex] ?? [];
      const taskLists = day.utcDates.map((utcDate) => data.tasks.listBy('dueDate', utcDate));
      return this.dayCache.getValue(day, tables.concat(taskLists, eventItems), () => ({
        date: day.date,
        items: this.listDeadlineItems(data, day).concat(eventItems).sort(compareAgendaItems),
      }));
    });
  }

  /** Lists the tasks of active boards that are due on the day, completed ones included. */
  private listDeadlineItems(data: Dataset, { start, end, utcDates }: LocalDay): AgendaItem[] {
    const items: AgendaItem[] = [];
    for (const task of utcDates.flatMap((utcDate) => data.tasks.listBy('dueDate', utcDate))) {
      const { dueAt } = task;
      const board = data.boards.get(task.boardId);
      if (dueAt !== null && dueAt >= start && dueAt < end && board?.archived === false) {
        items.push({
          kind: 'deadline',
          key: task.id,
          deadline: buildDeadline(data, { task, dueAt }, board, this.timeZone),
        });
      }
    }
    return items;
  }
}
