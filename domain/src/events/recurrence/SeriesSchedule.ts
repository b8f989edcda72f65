import { toUtcDate } from '../../time/localDates';
import { toEpochMs } from '../../time/timeZones';
import type { EventRecurrence } from '../eventSchemas';
import { isLocalDate, type EventTimes } from '../eventTimes';
import { getUntilMs } from './recurrenceEnd';
import { parseRecurrenceRule, type RecurrenceRule } from './recurrenceRule';
import { listRuleMatches } from './ruleMatches';
import {
  getDayStartMs,
  getMonthIndex,
  getMonthStartMs,
  getTimeOfDayMs,
  listMonthIndexes,
  MONTHS_PER_YEAR,
  parseWallClockMs,
} from './wallClock';

/** A rule with COUNT is counted from the series' start, so it ends after this many months at the latest. */
const MAX_COUNTED_MONTHS = 150 * MONTHS_PER_YEAR;

const SINGLE_START_RULE = 'FREQ=DAILY;COUNT=1';

/** The starts of a series before its exceptions apply. Every number is a wall-clock time in the series' zone. */
export class SeriesSchedule {
  readonly rule: RecurrenceRule;
  readonly firstStartMs: number;
  private readonly untilMs: number;
  private readonly extraStarts: number[];
  private readonly timeZone: string;
  private readonly isAllDay: boolean;
  /** Element n is the number of the rule's starts in the first n months of the series. */
  private readonly cumulativeCounts = [0];

  constructor({ start, allDay }: EventTimes, { rule, timeZone, extraStarts }: EventRecurrence) {
    this.timeZone = timeZone;
    this.isAllDay = allDay;
    this.rule = parseRecurrenceRule(rule ?? SINGLE_START_RULE);
    if (allDay) {
      this.rule.parts = { ...this.rule.parts, BYHOUR: undefined, BYMINUTE: undefined };
    }
    this.firstStartMs = parseWallClockMs(start, timeZone);
    this.untilMs = getUntilMs(this.rule, timeZone);
    this.extraStarts = extraStarts.map((extraStart) => this.parseOccurrenceKey(extraStart));
  }

  /** Also accepts an original start. */
  parseOccurrenceKey(occurrenceKey: string): number {
    const wallClockMs = parseWallClockMs(occurrenceKey, this.timeZone);
    if (this.isAllDay) {
      return getDayStartMs(wallClockMs);
    }
    const regularStartMs = getDayStartMs(wallClockMs) + getTimeOfDayMs(this.firstStartMs);
    // Compares instants, because a start in a daylight saving gap reads back as a later wall-clock time.
    const isRegular =
      isLocalDate(occurrenceKey) || toEpochMs(regularStartMs, this.timeZone) === Date.parse(occurrenceKey);
    return isRegular ? regularStartMs : wallClockMs;
  }

  getOccurrenceKey(startMs: number): string {
    const isRegular = getTimeOfDayMs(startMs) === getTimeOfDayMs(this.firstStartMs);
    return isRegular ? toUtcDate(startMs) : new Date(toEpochMs(startMs, this.timeZone)).toISOString();
  }

  listStarts(monthIndex: number): number[] {
    const ruleStarts = this.listRuleStarts(monthIndex);
    if (this.extraStarts.length === 0) {
      return ruleStarts;
    }
    const extraStarts = this.extraStarts.filter((startMs) => getMonthIndex(startMs) === monthIndex);
    return [...new Set([...ruleStarts, ...extraStarts])].sort((left, right) => left - right);
  }

  countRuleStartsBefore(endMs: number): number {
    return listMonthIndexes(getMonthIndex(this.firstStartMs), getMonthIndex(endMs))
      .flatMap((monthIndex) => this.listRuleStarts(monthIndex))
      .filter((startMs) => startMs < endMs).length;
  }

  private listRuleStarts(monthIndex: number): number[] {
    const remainingCount = this.rule.count === null ? Infinity : this.getRemainingCount(this.rule.count, monthIndex);
    return remainingCount > 0 ? this.listUncountedStarts(monthIndex).slice(0, remainingCount) : [];
  }

  /** Ignores COUNT. As in RFC 5545, the series' own start is an occurrence even if it does not match the rule. */
  private listUncountedStarts(monthIndex: number): number[] {
    const { rule, firstStartMs, untilMs } = this;
    const firstMonthIndex = getMonthIndex(firstStartMs);
    if (monthIndex < firstMonthIndex || untilMs < Math.max(firstStartMs, getMonthStartMs(monthIndex))) {
      return [];
    }
    const laterStarts = listRuleMatches(rule, firstStartMs, monthIndex).filter(
      (startMs) => startMs > firstStartMs && startMs <= untilMs,
    );
    return monthIndex === firstMonthIndex ? [firstStartMs, ...laterStarts] : laterStarts;
  }

  private getRemainingCount(totalCount: number, monthIndex: number): number {
    const firstMonthIndex = getMonthIndex(this.firstStartMs);
    const monthCount = monthIndex - firstMonthIndex;
    if (monthCount > MAX_COUNTED_MONTHS) {
      return 0;
    }
    let usedCount = 0;
    for (let offset = 0; offset < monthCount && usedCount < totalCount; offset += 1) {
      usedCount =
        this.cumulativeCounts[offset + 1] ?? usedCount + this.listUncountedStarts(firstMonthIndex + offset).length;
      this.cumulativeCounts[offset + 1] = usedCount;
    }
    return totalCount - usedCount;
  }
}
