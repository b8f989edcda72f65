import type { MutationInput } from '../../sync/mutationSchemas';
import type { EventException } from '../eventSchemas';
import type { EventTimes } from '../eventTimes';
import { getSeriesExpansion, type EventSeries } from '../recurrence/SeriesExpansion';
import type { SeriesSchedule } from '../recurrence/SeriesSchedule';
import { moveTimesTo } from '../recurrence/wallClock';

/** The occurrences that a change applies to. */
export type SeriesScope = 'this' | 'following' | 'all';

export interface UndoableMutations {
  mutations: MutationInput[];
  undoMutations: MutationInput[];
}

/** One occurrence, as the starting point of a change to its series. */
export interface SeriesPosition {
  series: EventSeries;
  schedule: SeriesSchedule;
  occurrenceKey: string;
  /** The original start as a wall-clock time in the series' zone. */
  startMs: number;
  originalTimes: EventTimes;
  exception: EventException;
  isFirst: boolean;
}

export function getSeriesPosition(series: EventSeries, originalStart: string): SeriesPosition {
  const { schedule } = getSeriesExpansion(series);
  const startMs = schedule.parseOccurrenceKey(originalStart);
  const occurrenceKey = schedule.getOccurrenceKey(startMs);
  return {
    series,
    schedule,
    occurrenceKey,
    startMs,
    originalTimes: moveTimesTo(series, startMs, series.recurrence.timeZone),
    exception: series.exceptions[occurrenceKey] ?? {},
    isFirst: startMs === schedule.firstStartMs,
  };
}
