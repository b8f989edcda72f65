import type { Board } from '../../boards/boardSchemas';
import { concatArrays } from '../../common/concatArrays';
import { DependencyCache } from '../../common/DependencyCache';
import type { Dataset } from '../../sync/Dataset';
import type { Task } from '../../tasks/taskSchemas';
import { getDatePart, listDates, toUtcDate, type DateRange, type LocalDate } from '../../time/localDates';
import { toInstantRange, type InstantRange } from '../../time/timeZones';
import { compareAgendaItems, type AgendaDay, type AgendaItem } from '../agendaItems';
import { buildDeadline, type DueTask } from '../agendaTasks';
import type { DeviceEvent } from '../DeviceEvent';
import { resolveDayTimeBlocks } from '../timeBlocks';
import { RangeEventItems } from './RangeEventItems';

interface LocalDay extends InstantRange {
  date: LocalDate;
  /** The UTC dates that the day overlaps, which are its keys in the `period` and `dueDate` indexes. */
  utcDates: LocalDate[];
}

function buildLocalDay(date: LocalDate, timeZone: string): LocalDay {
  const { start, end } = toInstantRange({ firstDate: date, lastDate: date }, timeZone);
  const utcDates = listDates({ firstDate: getDatePart(start), lastDate: toUtcDate(Date.parse(end) - 1) });
  return { date, start, end, utcDates };
}

const deadlineItemCache = new DependencyCache<AgendaItem>();

/** Every range shares the item, until its task, its board or a member changes. */
function getDeadlineItem(data: Dataset, dueTask: DueTask, board: Board, timeZone: string): AgendaItem {
  return deadlineItemCache.getValue(dueTask.task, [board, data.members.listAll(), timeZone], () => ({
    kind: 'deadline',
    key: dueTask.task.id,
    sortKey: dueTask.dueAt,
    deadline: buildDeadline(data, dueTask, board, timeZone),
  }));
}

/** The agenda of one date range. A day keeps its identity until one of the rows that it reads changes. */
export class RangeAgenda {
  private readonly localDays: LocalDay[];
  private readonly eventItems: RangeEventItems;
  private readonly dayByRowsCache = new DependencyCache<AgendaDay>();
  private readonly dayByItemsCache = new DependencyCache<AgendaDay>();
  private readonly dayListCache = new DependencyCache<AgendaDay[]>();

  constructor(
    dateRange: DateRange,
    private readonly timeZone: string,
  ) {
    this.localDays = listDates(dateRange).map((date) => buildLocalDay(date, timeZone));
    this.eventItems = new RangeEventItems(dateRange, timeZone);
  }

  listDays(data: Dataset, deviceEvents: readonly DeviceEvent[], now: string): AgendaDay[] {
    const revisions = [data.events, data.tasks, data.boards, data.members].map((table) => table.getRevision());
    return this.dayListCache.getValue(data, [deviceEvents, now, ...revisions], () =>
      this.listUnresolvedDays(data, deviceEvents).map((day) => resolveDayTimeBlocks(data, day, this.timeZone, now)),
    );
  }

  /** Time blocks are not resolved. */
  private listUnresolvedDays(data: Dataset, deviceEvents: readonly DeviceEvent[]): AgendaDay[] {
    const rangeItemsByDay = this.eventItems.listRangeItemsByDay(data, deviceEvents);
    const boards = data.boards.listAll();
    const members = data.members.listAll();
    return this.localDays.map((day, dayIndex) => {
      const rangeItems: AgendaItem[] = rangeItemsByDay[dayIndex] ?? [];
      const eventLists = day.utcDates.map((utcDate) => data.events.listBy('period', utcDate));
      const taskLists = day.utcDates.map((utcDate) => data.tasks.listBy('dueDate', utcDate));
      return this.dayByRowsCache.getValue(day, [rangeItems, boards, members, ...eventLists, ...taskLists], () => {
        const eventItems = this.eventItems.listDayItems(concatArrays(eventLists), dayIndex);
        const deadlineItems = this.listDeadlineItems(data, concatArrays(taskLists), day);
        return this.getDay(day, rangeItems.concat(eventItems, deadlineItems));
      });
    });
  }

  /** A changed row need not change this day's `items`: a UTC date overlaps two days, and a series skips some. */
  private getDay(day: LocalDay, items: AgendaItem[]): AgendaDay {
    return this.dayByItemsCache.getValue(day, items, () => ({
      date: day.date,
      items: [...items].sort(compareAgendaItems),
    }));
  }

  /** Lists the `tasks` of active boards that are due on the day, completed ones included. */
  private listDeadlineItems(data: Dataset, tasks: Task[], { start, end }: LocalDay): AgendaItem[] {
    const items: AgendaItem[] = [];
    for (const task of tasks) {
      const { dueAt } = task;
      const board = data.boards.get(task.boardId);
      if (dueAt !== null && dueAt >= start && dueAt < end && board?.archived === false) {
        items.push(getDeadlineItem(data, { task, dueAt }, board, this.timeZone));
      }
    }
    return items;
  }
}
