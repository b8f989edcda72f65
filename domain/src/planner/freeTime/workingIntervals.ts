import { MINUTE_MS, MINUTES_PER_DAY } from '../../time/durations';
import type { LocalDate } from '../../time/localDates';
import { toInstantRange, toWallClockMs } from '../../time/timeZones';
import type { WorkingHours } from '../../users/workingHours';
import {
  countIntervalMinutes,
  GRID_MINUTES,
  parseInterval,
  shrinkToGrid,
  subtractIntervals,
  type Interval,
} from './intervals';

/**
 * Returns the grid steps of `date` whose wall-clock time is between `startMinute` and `endMinute`, merged.
 * On the day of a daylight-saving transition each step is tested, because either boundary can be skipped or repeated.
 */
export function listWorkingIntervals(
  date: LocalDate,
  { startMinute, endMinute }: WorkingHours,
  timeZone: string,
): Interval[] {
  const dayInterval = parseInterval(toInstantRange({ firstDate: date, lastDate: date }, timeZone));
  if (countIntervalMinutes(dayInterval) === MINUTES_PER_DAY) {
    const midnightMs = dayInterval.startMs;
    return shrinkToGrid([{ startMs: midnightMs + startMinute * MINUTE_MS, endMs: midnightMs + endMinute * MINUTE_MS }]);
  }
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
