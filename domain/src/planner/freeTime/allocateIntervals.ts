import { MINUTE_MS } from '../../time/durations';
import { countIntervalMinutes, type Interval } from './intervals';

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
