import { MINUTE_MS } from '../../time/durations';
import type { LocalDate } from '../../time/localDates';
import { toInstantRange, toWallClockMs } from '../../time/timeZones';
import type { WorkingHours } from '../../users/workingHours';
import { GRID_MINUTES, parseInterval, subtractIntervals, type Interval } from './intervals';

/**
 * Returns the grid steps of `date` whose wall-clock time is between `startMinute` and `endMinute`, merged.
 * Each step is tested, because either boundary can be skipped or repeated by a daylight-saving transition.
 */
export function listWorkingIntervals(
  date: LocalDate,
  { startMinute, endMinute }: WorkingHours,
  timeZone: string,
): Interval[] {
  const dayInterval = parseInterval(toInstantRange({ firstDate: date, lastDate: date }, timeZone));
  const wallClockMidnightMs = Date.parse(date);
  const stepMs = GRID_MINUTES * MINUTE_MS;
  const nonWorkingSteps: Interval[] = [];
  for (let startMs = dayInterval.startMs; startMs < dayInterval.endMs; startMs += stepMs) {
    const minuteOfDay = (toWallClockMs(startMs, timeZone) - wallClockMidnightMs) / MINUTE_MS;
    if (minuteOfDay < startMinute || minuteOfDay + GRID_MINUTES > endMinute) {
      nonWorkingSteps.push({ startMs, endMs: startMs + stepMs });
    }
  }
  return subtractIntervals([dayInterval], nonWorkingSteps);
}
