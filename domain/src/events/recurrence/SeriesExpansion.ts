import { memoizeByReference } from '../../common/memoizeByReference';
import { toWallClockMs } from '../../time/timeZones';
import type { EventOccurrence } from '../eventOccurrences';
import type { CalendarEvent, EventException, EventRecurrence } from '../eventSchemas';
import { isEventInRange, type EventRange } from '../eventTimes';
import { SeriesSchedule } from './SeriesSchedule';
import { getDurationMs, getMonthIndex, listMonthIndexes, moveTimesTo } from './wallClock';

export interface EventSeries extends CalendarEvent {
  recurrence: EventRecurrence;
}

const MAX_SEARCHED_MONTHS = 120;

export function isEventSeries(event: CalendarEvent): event is EventSeries {
  return event.recurrence !== null;
}

/** Builds the occurrences of one series a month at a time, and caches them. */
class SeriesExpansion {
  readonly schedule: SeriesSchedule;
  private readonly exceptionsByStartMs = new Map<number, EventException>();
  private readonly occurrencesByMonthIndex = new Map<number, EventOccurrence[]>();

  constructor(private readonly series: EventSeries) {
    this.schedule = new SeriesSchedule(series, series.recurrence);
    for (const [occurrenceKey, exception] of Object.entries(series.exceptions)) {
      this.exceptionsByStartMs.set(this.schedule.parseOccurrenceKey(occurrenceKey), exception);
    }
  }

  listOccurrences(range: EventRange): EventOccurrence[] {
    const monthIndexes = new Set(this.listOverlappingMonths(range));
    for (const [startMs, { start, end, allDay = false }] of this.exceptionsByStartMs) {
      if (start && end && isEventInRange({ start, end, allDay }, range)) {
        monthIndexes.add(getMonthIndex(startMs));
      }
    }
    return [...monthIndexes].flatMap((monthIndex) =>
      this.listMonthOccurrences(monthIndex).filter((occurrence) => isEventInRange(occurrence, range)),
    );
  }

  /** Lists the occurrences whose original start is in the month, wherever they were moved. */
  private listMonthOccurrences(monthIndex: number): EventOccurrence[] {
    let occurrences = this.occurrencesByMonthIndex.get(monthIndex);
    if (!occurrences) {
      occurrences = this.schedule
        .listStarts(monthIndex)
        .filter((startMs) => !this.isCancelled(startMs))
        .map((startMs) => this.buildOccurrence(startMs));
      this.occurrencesByMonthIndex.set(monthIndex, occurrences);
    }
    return occurrences;
  }

  findFirstOccurrence(): EventOccurrence | undefined {
    const firstMonthIndex = getMonthIndex(this.schedule.firstStartMs);
    const monthIndex = listMonthIndexes(firstMonthIndex, firstMonthIndex + MAX_SEARCHED_MONTHS).find(
      (index) => this.listMonthOccurrences(index).length > 0,
    );
    return this.listMonthOccurrences(monthIndex ?? firstMonthIndex)[0];
  }

  findOccurrence(originalStart: string): EventOccurrence | undefined {
    const startMs = this.schedule.parseOccurrenceKey(originalStart);
    const key = this.getKey(startMs);
    return this.listMonthOccurrences(getMonthIndex(startMs)).find((occurrence) => occurrence.key === key);
  }

  /** Lists the months in which an unmoved occurrence that overlaps `range` can start. */
  private listOverlappingMonths(range: EventRange): number[] {
    const { allDay, recurrence } = this.series;
    const durationMs = getDurationMs(this.series);
    if (allDay) {
      return listMonthIndexes(
        getMonthIndex(Date.parse(range.firstDate) - durationMs),
        getMonthIndex(Date.parse(range.lastDate)),
      );
    }
    const earliestStartMs = toWallClockMs(Date.parse(range.start) - durationMs, recurrence.timeZone);
    const latestStartMs = toWallClockMs(Date.parse(range.end) - 1, recurrence.timeZone);
    return listMonthIndexes(getMonthIndex(earliestStartMs), getMonthIndex(latestStartMs));
  }

  private isCancelled(startMs: number): boolean {
    return this.exceptionsByStartMs.get(startMs)?.isCancelled === true;
  }

  private getKey(startMs: number): string {
    return `${this.series.id}:${startMs}`;
  }

  private buildOccurrence(startMs: number): EventOccurrence {
    const times = moveTimesTo(this.series, startMs, this.series.recurrence.timeZone);
    const exception = this.exceptionsByStartMs.get(startMs);
    return { ...this.series, ...times, ...exception, key: this.getKey(startMs), originalStart: times.start };
  }
}

export const getSeriesExpansion = memoizeByReference((series: EventSeries) => new SeriesExpansion(series));
