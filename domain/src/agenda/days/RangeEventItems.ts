import { concatArrays } from '../../common/concatArrays';
import { DependencyCache } from '../../common/DependencyCache';
import { memoizeByReference } from '../../common/memoizeByReference';
import { getEventDaySpan, getEventExtent, type EventDaySpan } from '../../events/eventDaySpan';
import { listMultiDayPeriodKeys } from '../../events/eventIndex';
import { expandEvent, filterEventsByRange } from '../../events/eventOccurrences';
import type { CalendarEvent } from '../../events/eventSchemas';
import type { EventRange, EventTimes } from '../../events/eventTimes';
import type { Dataset } from '../../sync/Dataset';
import { countDaysBetween, toEpochDay, type DateRange } from '../../time/localDates';
import { toInstantRange } from '../../time/timeZones';
import type { AgendaOccurrenceItem } from '../agendaItems';
import type { DeviceEvent } from '../DeviceEvent';

/** `dayIndex` is 0 on the first day of the range. */
interface DayItem {
  dayIndex: number;
  item: AgendaOccurrenceItem;
}

function getSortKey({ allDay, start }: EventTimes): string {
  return allDay ? '' : start;
}

/** Builds the agenda items of the events in one date range. An item keeps its identity until its event changes. */
export class RangeEventItems {
  private readonly range: EventRange;
  private readonly periodKeys: string[];
  private readonly firstDay: number;
  private readonly dayCount: number;
  private readonly itemsByDayCache = new DependencyCache<AgendaOccurrenceItem[][]>();

  private readonly listEventItems = memoizeByReference((event: CalendarEvent) =>
    this.splitByDay(expandEvent(event, this.range), (occurrence, span) => ({
      kind: 'event',
      key: occurrence.key,
      sortKey: getSortKey(occurrence),
      occurrence,
      span,
    })),
  );

  private readonly groupEventItems = memoizeByReference((events: readonly CalendarEvent[]) =>
    this.groupByDay(filterEventsByRange(events, this.range).map(this.listEventItems)),
  );

  private readonly groupDeviceEventItems = memoizeByReference((deviceEvents: readonly DeviceEvent[]) =>
    this.groupByDay([
      this.splitByDay(deviceEvents, (occurrence, span) => ({
        kind: 'deviceEvent',
        key: occurrence.key,
        sortKey: getSortKey(occurrence),
        occurrence,
        span,
      })),
    ]),
  );

  constructor(
    dateRange: DateRange,
    private readonly timeZone: string,
  ) {
    this.range = { ...dateRange, ...toInstantRange(dateRange, timeZone) };
    this.periodKeys = listMultiDayPeriodKeys(dateRange);
    this.firstDay = toEpochDay(Date.parse(dateRange.firstDate));
    this.dayCount = countDaysBetween(dateRange.firstDate, dateRange.lastDate) + 1;
  }

  /** Returns the items that single `events` have on one day of the range. */
  listDayItems(events: readonly CalendarEvent[], dayIndex: number): AgendaOccurrenceItem[] {
    return concatArrays(events.map(this.listEventItems))
      .filter((dayItem) => dayItem.dayIndex === dayIndex)
      .map((dayItem) => dayItem.item);
  }

  /**
   * Covers what is expanded for the whole range at once: series, events that cross a UTC date, and device events.
   * The items of each day are unordered. The result keeps its identity until one of those events changes.
   */
  listRangeItemsByDay(data: Dataset, deviceEvents: readonly DeviceEvent[]): AgendaOccurrenceItem[][] {
    const eventLists = this.periodKeys.map((key) => data.events.listBy('period', key));
    return this.itemsByDayCache.getValue(deviceEvents, eventLists, () => {
      const groups = [this.groupDeviceEventItems(deviceEvents), ...eventLists.map(this.groupEventItems)];
      return Array.from({ length: this.dayCount }, (_, dayIndex) =>
        concatArrays(groups.map((itemsByDay) => itemsByDay[dayIndex] ?? [])),
      );
    });
  }

  private splitByDay<Occurrence extends EventTimes>(
    occurrences: readonly Occurrence[],
    buildItem: (occurrence: Occurrence, span: EventDaySpan) => AgendaOccurrenceItem,
  ): DayItem[] {
    const dayItems: DayItem[] = [];
    for (const occurrence of occurrences) {
      const extent = getEventExtent(occurrence, this.timeZone);
      const lastDay = Math.min(extent.lastDay, this.firstDay + this.dayCount - 1);
      for (let day = Math.max(extent.firstDay, this.firstDay); day <= lastDay; day += 1) {
        dayItems.push({ dayIndex: day - this.firstDay, item: buildItem(occurrence, getEventDaySpan(extent, day)) });
      }
    }
    return dayItems;
  }

  private groupByDay(dayItemLists: DayItem[][]): AgendaOccurrenceItem[][] {
    const itemsByDay = Array.from({ length: this.dayCount }, (): AgendaOccurrenceItem[] => []);
    for (const dayItems of dayItemLists) {
      dayItems.forEach(({ dayIndex, item }) => itemsByDay[dayIndex]?.push(item));
    }
    return itemsByDay;
  }
}
