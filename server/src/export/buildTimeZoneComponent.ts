import { DAY_MS, MINUTE_MS, toWallClockMs } from '@weeklane/domain';
import type { JcalComponent } from '../ical/serializeCalendar';

interface Transition {
  epochMs: number;
  previousOffsetMs: number;
  offsetMs: number;
}

/** Shorter than the time between two transitions of any zone. */
const SCAN_STEP_MS = 20 * DAY_MS;
const MIN_YEAR = 1970;
const FUTURE_YEAR_COUNT = 20;

export function formatWallClock(wallClockMs: number): string {
  return new Date(wallClockMs).toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

function formatOffset(offsetMs: number): string {
  return (offsetMs < 0 ? '-' : '+') + formatWallClock(Math.abs(offsetMs)).slice('YYYY-MM-DDT'.length, -':ss'.length);
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  return toWallClockMs(epochMs, timeZone) - epochMs;
}

/** Bisects a range whose ends have different offsets, and returns the first minute with the later one. */
function findTransitionMs(startMs: number, endMs: number, timeZone: string): number {
  if (endMs - startMs <= MINUTE_MS) {
    return endMs;
  }
  const middleMs = Math.floor((startMs + endMs) / 2 / MINUTE_MS) * MINUTE_MS;
  return getOffsetMs(middleMs, timeZone) === getOffsetMs(startMs, timeZone)
    ? findTransitionMs(middleMs, endMs, timeZone)
    : findTransitionMs(startMs, middleMs, timeZone);
}

/** The first element only states the offset at `startMs`. */
function listTransitions(startMs: number, endMs: number, timeZone: string): Transition[] {
  let previousOffsetMs = getOffsetMs(startMs, timeZone);
  const transitions = [{ epochMs: startMs, previousOffsetMs, offsetMs: previousOffsetMs }];
  for (let stepMs = startMs; stepMs < endMs; stepMs += SCAN_STEP_MS) {
    const offsetMs = getOffsetMs(stepMs + SCAN_STEP_MS, timeZone);
    if (offsetMs !== previousOffsetMs) {
      transitions.push({
        epochMs: findTransitionMs(stepMs, stepMs + SCAN_STEP_MS, timeZone),
        previousOffsetMs,
        offsetMs,
      });
      previousOffsetMs = offsetMs;
    }
  }
  return transitions;
}

function buildObservance({ epochMs, previousOffsetMs, offsetMs }: Transition): JcalComponent {
  return [
    offsetMs > previousOffsetMs ? 'daylight' : 'standard',
    [
      ['dtstart', {}, 'date-time', formatWallClock(epochMs + previousOffsetMs)],
      ['tzoffsetfrom', {}, 'utc-offset', formatOffset(previousOffsetMs)],
      ['tzoffsetto', {}, 'utc-offset', formatOffset(offsetMs)],
    ],
    [],
  ];
}

/** Builds the VTIMEZONE that RFC 5545 requires for each TZID, from the year before `firstInstant`. */
export function buildTimeZoneComponent(timeZone: string, firstInstant: string): JcalComponent {
  const startMs = Date.UTC(Math.max(new Date(firstInstant).getUTCFullYear() - 1, MIN_YEAR));
  const endMs = Date.UTC(new Date().getUTCFullYear() + FUTURE_YEAR_COUNT);
  return [
    'vtimezone',
    [['tzid', {}, 'text', timeZone]],
    listTransitions(startMs, endMs, timeZone).map(buildObservance),
  ];
}
