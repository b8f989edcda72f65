import { MINUTE_MS } from '../../time/durations';
import { countIntervalMinutes, subtractIntervals, type Interval } from './intervals';

function getLongerInterval(left: Interval, right: Interval): Interval {
  return countIntervalMinutes(right) > countIntervalMinutes(left) ? right : left;
}

/**
 * Takes `minuteCount` from `freeIntervals` in the fewest parts: the earliest interval that holds the remainder, or else
 * the longest one. The result is in ascending order, and sums to less than `minuteCount` when `freeIntervals` does.
 */
export function allocateIntervals(freeIntervals: readonly Interval[], minuteCount: number): Interval[] {
  const allocations: Interval[] = [];
  let candidates = freeIntervals;
  let missingMinutes = minuteCount;
  while (missingMinutes > 0 && candidates.length > 0) {
    const interval =
      candidates.find((candidate) => countIntervalMinutes(candidate) >= missingMinutes) ??
      candidates.reduce(getLongerInterval);
    const allocatedMinutes = Math.min(missingMinutes, countIntervalMinutes(interval));
    allocations.push({ startMs: interval.startMs, endMs: interval.startMs + allocatedMinutes * MINUTE_MS });
    missingMinutes -= allocatedMinutes;
    candidates = candidates.filter((candidate) => candidate !== interval);
  }
  return allocations.sort((left, right) => left.startMs - right.startMs);
}

/** `allocations` must come from allocateIntervals, so that each starts where one of `freeIntervals` does. */
export function removeAllocations(freeIntervals: readonly Interval[], allocations: readonly Interval[]): Interval[] {
  const remainders = [...freeIntervals];
  for (const allocation of allocations) {
    const index = remainders.findIndex((interval) => interval.startMs === allocation.startMs);
    remainders.splice(index, 1, ...subtractIntervals(remainders.slice(index, index + 1), [allocation]));
  }
  return remainders;
}
