import { memoizeByReference } from '../../common/memoizeByReference';
import { HOUR_MS } from '../../time/durations';
import { buildOccurrence } from '../buildOccurrence';
import type { EventOccurrence } from '../eventOccurrences';
import type { CalendarEvent, EventException, EventRecurrence } from '../eventSchemas';
import { isEventInRange, type EventRange } from '../eventTimes';
import { SeriesSchedule } from './SeriesSchedule';
import { getDurationMs, getMonthIndex, listMonthIndexes, moveTimesTo } from './wallClock';

export interface EventSeries extends CalendarEvent {
  recurrence: EventRecurrence;
}

const MAX_SEARCHED_MONTHS = 120;

/** UTC offsets range from -12:00 to +14:00. */
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

export function isEventSeries(event: CalendarEvent): event is EventSeries {
  return event.recurrence !== null;
}

/** Builds the occurrences of one series on demand, and caches them. Every number is a wall-clock time. */
class SeriesExpansion {
  readonly schedule: SeriesSchedule;
  private readonly exceptionsByStartMs = new Map<number, EventException>();
  private readonly startsByMonthIndex = new Map<number, number[]>();
  private readonly occurrencesByStartMs = new Map<number, EventOccurrence>();
  private readonly durationMs: number;

  constructor(private readonly series: EventSeries) {
    this.schedule = new SeriesSchedule(series, series.recurrence);
    this.durationMs = getDurationMs(series);
    for (const [occurrenceKey, exception] of Object.entries(series.exceptions)) {
      this.exceptionsByStartMs.set(this.schedule.parseOccurrenceKey(occurrenceKey), exception);
    }
  }

  listOccurrences(range: EventRange): EventOccurrence[] {
    const starts = this.listNearbyStarts(range);
    for (const [startMs, { start, end, allDay = false }] of this.exceptionsByStartMs) {
      const isMovedIntoRange = start && end && isEventInRange({ start, end, allDay }, range);
      if (isMovedIntoRange && !starts.includes(startMs) && this.hasStart(startMs)) {
        starts.push(startMs);
      }
    }
    return starts
      .map((startMs) => this.getOccurrence(startMs))
      .filter((occurrence) => isEventInRange(occurrence, range));
  }

  findFirstOccurrence(): EventOccurrence | undefined {
    const firstMonthIndex = getMonthIndex(this.schedule.firstStartMs);
    for (const monthIndex of listMonthIndexes(firstMonthIndex, firstMonthIndex + MAX_SEARCHED_MONTHS)) {
      const [startMs] = this.listMonthStarts(monthIndex);
      if (startMs !== undefined) {
        return this.getOccurrence(startMs);
      }
    }
    return undefined;
  }

  findOccurrence(originalStart: string): EventOccurrence | undefined {
    const startMs = this.schedule.parseOccurrenceKey(originalStart);
    return this.hasStart(startMs) ? this.getOccurrence(startMs) : undefined;
  }

  /** Lists the starts from which an unmoved occurrence can overlap `range`, whatever the series' UTC offset is. */
  private listNearbyStarts(range: EventRange): number[] {
    const { allDay } = this.series;
    const earliestMs = Date.parse(allDay ? range.firstDate : range.start) - this.durationMs - MAX_UTC_OFFSET_MS;
    const latestMs = Date.parse(allDay ? range.lastDate : range.end) + MAX_UTC_OFFSET_MS;
    const lastMonthIndex = getMonthIndex(latestMs);
    const starts: number[] = [];
    for (let monthIndex = getMonthIndex(earliestMs); monthIndex <= lastMonthIndex; monthIndex += 1) {
      starts.push(...this.listMonthStarts(monthIndex));
    }
    return starts.filter((startMs) => startMs >= earliestMs && startMs <= latestMs);
  }

  /** Lists the original starts in the month, without the cancelled ones. */
  private listMonthStarts(monthIndex: number): number[] {
    let starts = this.startsByMonthIndex.get(monthIndex);
    if (!starts) {
      starts = this.schedule
        .listStarts(monthIndex)
        .filter((startMs) => !this.exceptionsByStartMs.get(startMs)?.isCancelled);
      this.startsByMonthIndex.set(monthIndex, starts);
    }
    return starts;
  }

  private hasStart(startMs: number): boolean {
    return this.listMonthStarts(getMonthIndex(startMs)).includes(startMs);
  }

  private getOccurrence(startMs: number): EventOccurrence {
    let occurrence = this.occurrencesByStartMs.get(startMs);
    if (!occurrence) {
      occurrence = this.createOccurrence(startMs);
      this.occurrencesByStartMs.set(startMs, occurrence);
    }
    return occurrence;
  }

  private createOccurrence(startMs: number): EventOccurrence {
    const { series } = this;
    const times = moveTimesTo(series, startMs, series.recurrence.timeZone, this.durationMs);
    const occurrence = buildOccurrence(series, times, `${series.id}:${startMs}`, times.start);
    const exception = this.exceptionsByStartMs.get(startMs);
    return exception ? { ...occurrence, ...exception } : occurrence;
  }
}

export const getSeriesExpansion = memoizeByReference((series: EventSeries) => new SeriesExpansion(series));
