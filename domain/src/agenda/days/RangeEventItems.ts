import { memoizeByReference } from '../../common/memoizeByReference';
import { getEventDaySpan, getEventExtent, type EventDaySpan } from '../../events/eventDaySpan';
import { listEventIndexKeys } from '../../events/eventIndex';
import { expandEvent } from '../../events/eventOccurrences';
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

/** Builds the agenda items of the events in one date range. An item keeps its identity until its event changes. */
export class RangeEventItems {
  private readonly range: EventRange;
  private readonly indexKeys: string[];
  private readonly firstDay: number;
  private readonly dayCount: number;

  private readonly listEventItems = memoizeByReference((event: CalendarEvent) =>
    this.splitByDay(expandEvent(event, this.range), (occurrence, span) => ({
      kind: 'event',
      key: occurrence.key,
      occurrence,
      span,
    })),
  );

  private readonly groupEventItems = memoizeByReference((events: readonly CalendarEvent[]) =>
    this.groupByDay(events.flatMap(this.listEventItems)),
  );

  private readonly groupDeviceEventItems = memoizeByReference((deviceEvents: readonly DeviceEvent[]) =>
    this.groupByDay(
      this.splitByDay(deviceEvents, (occurrence, span) => ({
        kind: 'deviceEvent',
        key: occurrence.key,
        occurrence,
        span,
      })),
    ),
  );

  constructor(
    dateRange: DateRange,
    private readonly timeZone: string,
  ) {
    this.range = { ...dateRange, ...toInstantRange(dateRange, timeZone) };
    this.indexKeys = listEventIndexKeys(dateRange);
    this.firstDay = toEpochDay(Date.parse(dateRange.firstDate));
    this.dayCount = countDaysBetween(dateRange.firstDate, dateRange.lastDate) + 1;
  }

  /** Returns the unsorted items of each day of the range. Time blocks are not resolved. */
  listItemsByDay(data: Dataset, deviceEvents: readonly DeviceEvent[]): AgendaOccurrenceItem[][] {
    const eventGroups = this.indexKeys.map((key) => this.groupEventItems(data.events.listBy('month', key)));
    return this.groupDeviceEventItems(deviceEvents).map((deviceItems, dayIndex) =>
      deviceItems.concat(...eventGroups.map((itemsByDay) => itemsByDay[dayIndex] ?? [])),
    );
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

  private groupByDay(dayItems: DayItem[]): AgendaOccurrenceItem[][] {
    const itemsByDay = Array.from({ length: this.dayCount }, (): AgendaOccurrenceItem[] => []);
    dayItems.forEach(({ dayIndex, item }) => itemsByDay[dayIndex]?.push(item));
    return itemsByDay;
  }
}
