import { MINUTE_MS, MINUTES_PER_HOUR } from '../../time/durations';
import type { InstantRange } from '../../time/timeZones';
import {
  countIntervalMinutes,
  floorToGridMs,
  roundUpToGrid,
  serializeInterval,
  truncateIntervals,
  type Interval,
} from './intervals';

const MAX_SLOT_COUNT = 5;
const DEFAULT_BLOCK_MINUTES = MINUTES_PER_HOUR;

/** Returns the parts of `freeIntervals` that end by `dueAt`, rounded down to the grid. */
export function limitToDeadline(freeIntervals: readonly Interval[], dueAt: string | null): readonly Interval[] {
  return dueAt === null ? freeIntervals : truncateIntervals(freeIntervals, floorToGridMs(Date.parse(dueAt)));
}

/** Returns `remainingMinutes`, or the default when it is 0, reduced to the longest of `freeIntervals` if there is one. */
export function getInitialBlockMinutes(freeIntervals: readonly Interval[], remainingMinutes: number): number {
  if (freeIntervals.length === 0) {
    return DEFAULT_BLOCK_MINUTES;
  }
  const longestMinutes = Math.max(...freeIntervals.map(countIntervalMinutes));
  return Math.min(roundUpToGrid(remainingMinutes) || DEFAULT_BLOCK_MINUTES, longestMinutes);
}

/** Returns the earliest slots: one at the start of each interval, and one at its end if the interval holds both. */
export function listFreeSlots(freeIntervals: readonly Interval[], durationMinutes: number): InstantRange[] {
  const durationMs = durationMinutes * MINUTE_MS;
  const slots: Interval[] = [];
  for (const { startMs, endMs } of freeIntervals) {
    if (endMs - startMs >= durationMs) {
      slots.push({ startMs, endMs: startMs + durationMs });
    }
    if (endMs - startMs >= 2 * durationMs) {
      slots.push({ startMs: endMs - durationMs, endMs });
    }
  }
  return slots.slice(0, MAX_SLOT_COUNT).map(serializeInterval);
}
