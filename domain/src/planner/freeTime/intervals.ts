import { MINUTE_MS } from '../../time/durations';
import type { InstantRange } from '../../time/timeZones';

/** Epoch milliseconds; `endMs` is exclusive. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export const GRID_MINUTES = 15;

/** Every UTC offset is a multiple of 15 minutes, so the UTC grid is also the wall-clock grid. */
const GRID_MS = GRID_MINUTES * MINUTE_MS;

export function parseInterval({ start, end }: InstantRange): Interval {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

export function serializeInterval({ startMs, endMs }: Interval): InstantRange {
  return { start: new Date(startMs).toISOString(), end: new Date(endMs).toISOString() };
}

export function countIntervalMinutes({ startMs, endMs }: Interval): number {
  return (endMs - startMs) / MINUTE_MS;
}

export function sumIntervalMinutes(intervals: readonly Interval[]): number {
  return intervals.reduce((total, interval) => total + countIntervalMinutes(interval), 0);
}

export function roundUpToGrid(minuteCount: number): number {
  return Math.ceil(minuteCount / GRID_MINUTES) * GRID_MINUTES;
}

export function floorToGridMs(epochMs: number): number {
  return Math.floor(epochMs / GRID_MS) * GRID_MS;
}

function isNonEmpty({ startMs, endMs }: Interval): boolean {
  return startMs < endMs;
}

/** Moves both ends inward to the grid, and drops the intervals that become empty. */
export function shrinkToGrid(intervals: readonly Interval[]): Interval[] {
  return intervals
    .map(({ startMs, endMs }) => ({
      startMs: Math.ceil(startMs / GRID_MS) * GRID_MS,
      endMs: floorToGridMs(endMs),
    }))
    .filter(isNonEmpty);
}

/** Returns the parts of `intervals` that lie before `limitMs`. */
export function truncateIntervals(intervals: readonly Interval[], limitMs: number): Interval[] {
  return intervals
    .filter((interval) => interval.startMs < limitMs)
    .map((interval) => (interval.endMs <= limitMs ? interval : { ...interval, endMs: limitMs }));
}

/** Keeps the order of `intervals`. `removedIntervals` may overlap each other and be in any order. */
export function subtractIntervals(intervals: readonly Interval[], removedIntervals: readonly Interval[]): Interval[] {
  const remainders: Interval[] = [];
  for (const { startMs, endMs } of intervals) {
    const overlappingRemovals = removedIntervals
      .filter((removal) => removal.startMs < endMs && removal.endMs > startMs && isNonEmpty(removal))
      .sort((left, right) => left.startMs - right.startMs);
    let cursorMs = startMs;
    for (const removal of overlappingRemovals) {
      remainders.push({ startMs: cursorMs, endMs: removal.startMs });
      cursorMs = Math.max(cursorMs, removal.endMs);
    }
    remainders.push({ startMs: cursorMs, endMs });
  }
  return remainders.filter(isNonEmpty);
}
