import type { EventRecurrence } from '../eventSchemas';
import type { EventTimes } from '../eventTimes';
import type { EventFields } from '../form/eventForm';
import { moveRecurrence } from '../recurrence/recurrenceDraft';
import { setRuleCount } from '../recurrence/recurrenceEnd';
import { parseRecurrenceRule } from '../recurrence/recurrenceRule';
import { getPeriodIndex, listRuleMatches } from '../recurrence/ruleMatches';
import {
  getDayStartMs,
  getMonthIndex,
  getTimeOfDayMs,
  MONTHS_PER_YEAR,
  moveTimesTo,
  parseWallClockMs,
} from '../recurrence/wallClock';
import type { SeriesPosition } from './SeriesPosition';

type SeriesTiming = EventTimes & { recurrence: EventRecurrence };

/** The timing of a series that starts with the changed occurrence. */
function getChangedTiming({ series, originalTimes }: SeriesPosition, changes: Partial<EventFields>): SeriesTiming {
  const { start, end, allDay } = { ...originalTimes, ...changes };
  const recurrence = changes.recurrence ?? moveRecurrence(series.recurrence, originalTimes.start, start);
  return { start, end, allDay, recurrence };
}

export function isMovedToAnotherDay({ series, startMs }: SeriesPosition, { start }: Partial<EventFields>): boolean {
  return (
    start !== undefined && getDayStartMs(parseWallClockMs(start, series.recurrence.timeZone)) !== getDayStartMs(startMs)
  );
}

/** An unchanged COUNT is reduced by the occurrences that stay in the earlier series. */
export function getFollowingTiming(position: SeriesPosition, changes: Partial<EventFields>): SeriesTiming {
  const timing = getChangedTiming(position, changes);
  const { rule } = timing.recurrence;
  const { count } = position.schedule.rule;
  if (rule === null || count === null || parseRecurrenceRule(rule).count !== count) {
    return timing;
  }
  const remainingCount = count - position.schedule.countRuleStartsBefore(position.startMs);
  return { ...timing, recurrence: { ...timing.recurrence, rule: setRuleCount(rule, remainingCount) } };
}

/** Returns the first match of `ruleText` that is as many periods before `anchorMs` as the series' start was before. */
function findFirstStartMs({ schedule, startMs }: SeriesPosition, ruleText: string, anchorMs: number): number {
  const rule = parseRecurrenceRule(ruleText);
  const elapsedPeriodCount = getPeriodIndex(rule, startMs) - getPeriodIndex(rule, schedule.firstStartMs);
  const firstPeriodIndex = getPeriodIndex(rule, anchorMs) - elapsedPeriodCount;
  const isSameDay = getDayStartMs(anchorMs) === getDayStartMs(startMs);
  const earliestMs = isSameDay ? getDayStartMs(schedule.firstStartMs) : -Infinity;
  // The first period can begin up to a year before the shifted start.
  const firstMonthIndex = getMonthIndex(schedule.firstStartMs + anchorMs - startMs) - MONTHS_PER_YEAR;

  for (let monthIndex = firstMonthIndex; monthIndex <= getMonthIndex(anchorMs); monthIndex += 1) {
    const firstMatchMs = listRuleMatches(rule, anchorMs, monthIndex).find(
      (matchMs) => matchMs >= earliestMs && getPeriodIndex(rule, matchMs) >= firstPeriodIndex,
    );
    if (firstMatchMs !== undefined) {
      return Math.min(firstMatchMs, anchorMs);
    }
  }
  return anchorMs;
}

/** The timing of the whole series after every occurrence has changed as the one at `position` did. */
export function getWholeSeriesTiming(position: SeriesPosition, changes: Partial<EventFields>): SeriesTiming {
  const timing = getChangedTiming(position, changes);
  if (position.isFirst) {
    return timing;
  }
  const { rule, timeZone } = timing.recurrence;
  const anchorMs = changes.start === undefined ? position.startMs : parseWallClockMs(changes.start, timeZone);
  const hasNewDates = changes.recurrence !== undefined || isMovedToAnotherDay(position, changes);
  const firstStartMs =
    rule !== null && hasNewDates
      ? findFirstStartMs(position, rule, anchorMs)
      : getDayStartMs(position.schedule.firstStartMs) + getTimeOfDayMs(anchorMs);
  return { ...timing, ...moveTimesTo(timing, firstStartMs, timeZone) };
}
