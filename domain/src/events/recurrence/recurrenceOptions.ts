import type { RecurrenceFrequency } from '../../tasks/taskSchemas';
import { DAY_MS, DAYS_PER_WEEK } from '../../time/durations';
import { countDaysBetween, getDayOfMonth, getIsoWeekday, getMonthRange, type LocalDate } from '../../time/localDates';
import {
  getAnchorDate,
  getRecurrenceEnd,
  setRuleCount,
  setRuleUntil,
  type RecurrenceAnchor,
  type RecurrenceEnd,
} from './recurrenceEnd';
import { parseRecurrenceRule, WEEKDAY_CODES, type RecurrenceRule } from './recurrenceRule';

export type MonthlyMode = 'date' | 'lastDate' | 'weekday' | 'lastWeekday';

/** The rules that the picker can express. They are relative to a start date, so they follow when it changes. */
export interface RecurrenceOptions {
  frequency: RecurrenceFrequency;
  interval: number;
  /** Ascending ISO weekdays of a weekly rule. Empty means the weekday of the start date. */
  weekdays: number[];
  monthlyMode: MonthlyMode;
  end: RecurrenceEnd;
}

export const DEFAULT_RECURRENCE_OPTIONS: RecurrenceOptions = {
  frequency: 'weekly',
  interval: 1,
  weekdays: [],
  monthlyMode: 'date',
  end: { kind: 'never' },
};

export const FREQUENCIES_BY_CODE = { DAILY: 'daily', WEEKLY: 'weekly', MONTHLY: 'monthly', YEARLY: 'yearly' } as const;

/** Every month has this many of each weekday. */
const MAX_WEEKDAY_ORDINAL = 4;

/** Replaces a mode that does not describe the start date. */
const FALLBACK_MONTHLY_MODES: Record<MonthlyMode, MonthlyMode> = {
  date: 'date',
  lastDate: 'date',
  weekday: 'lastWeekday',
  lastWeekday: 'weekday',
};

/** 2 for the second Tuesday of a month. */
export function getWeekdayOrdinal(date: LocalDate): number {
  return Math.ceil(getDayOfMonth(date) / DAYS_PER_WEEK);
}

/** Lists the modes that describe `date`. */
export function listMonthlyModes(date: LocalDate): MonthlyMode[] {
  const remainingDayCount = countDaysBetween(date, getMonthRange(date).lastDate);
  const modes: MonthlyMode[] = remainingDayCount === 0 ? ['date', 'lastDate'] : ['date'];
  if (getWeekdayOrdinal(date) <= MAX_WEEKDAY_ORDINAL) {
    modes.push('weekday');
  }
  if (remainingDayCount < DAYS_PER_WEEK) {
    modes.push('lastWeekday');
  }
  return modes;
}

export function resolveMonthlyMode({ monthlyMode }: RecurrenceOptions, date: LocalDate): MonthlyMode {
  return listMonthlyModes(date).includes(monthlyMode) ? monthlyMode : FALLBACK_MONTHLY_MODES[monthlyMode];
}

export function resolveWeekdays({ weekdays }: RecurrenceOptions, date: LocalDate): number[] {
  return weekdays.length > 0 ? weekdays : [getIsoWeekday(date)];
}

function normalizeWeekdays(weekdays: number[], date: LocalDate): number[] {
  const isStartWeekdayOnly = weekdays.every((weekday) => weekday === getIsoWeekday(date));
  return isStartWeekdayOnly ? [] : [...weekdays].sort((left, right) => left - right);
}

/** Removing the last weekday selects the weekday of `date`. */
export function toggleRecurrenceWeekday(
  options: RecurrenceOptions,
  weekday: number,
  date: LocalDate,
): RecurrenceOptions {
  const weekdays = resolveWeekdays(options, date);
  const toggledWeekdays = weekdays.includes(weekday)
    ? weekdays.filter((other) => other !== weekday)
    : [...weekdays, weekday];
  return { ...options, weekdays: normalizeWeekdays(toggledWeekdays, date) };
}

function buildMonthlyPart(mode: MonthlyMode, date: LocalDate): string {
  const weekdayCode = WEEKDAY_CODES[getIsoWeekday(date) - 1];
  switch (mode) {
    case 'date':
      return `BYMONTHDAY=${getDayOfMonth(date)}`;
    case 'lastDate':
      return 'BYMONTHDAY=-1';
    case 'weekday':
      return `BYDAY=${getWeekdayOrdinal(date)}${weekdayCode}`;
    case 'lastWeekday':
      return `BYDAY=-1${weekdayCode}`;
  }
}

function buildEndlessRule(options: RecurrenceOptions, date: LocalDate): string {
  const parts = [`FREQ=${options.frequency.toUpperCase()}`];
  if (options.interval > 1) {
    parts.push(`INTERVAL=${options.interval}`);
  }
  if (options.frequency === 'weekly') {
    const weekdayCodes = resolveWeekdays(options, date).map((weekday) => WEEKDAY_CODES[weekday - 1]);
    parts.push(`BYDAY=${weekdayCodes.join()}`);
  }
  if (options.frequency === 'monthly') {
    parts.push(buildMonthlyPart(resolveMonthlyMode(options, date), date));
  }
  return parts.join(';');
}

/** An end date before the anchor becomes the anchor's date, so the rule always has an occurrence. */
export function buildRecurrenceRule(options: RecurrenceOptions, anchor: RecurrenceAnchor): string {
  const date = getAnchorDate(anchor);
  const ruleText = buildEndlessRule(options, date);
  const { end } = options;
  switch (end.kind) {
    case 'never':
      return ruleText;
    case 'count':
      return setRuleCount(ruleText, end.count);
    case 'date':
      return setRuleUntil(ruleText, Math.max(Date.parse(end.date), Date.parse(date)) + DAY_MS - 1, anchor);
  }
}

/** Returns null when the picker cannot express the BY parts of the rule. */
function readDayOptions(
  { freq, parts, interval, wkst }: RecurrenceRule,
  date: LocalDate,
): Partial<RecurrenceOptions> | null {
  const partTexts = Object.entries(parts).map(([name, values]) => `${name}=${values.join()}`);
  if (partTexts.length === 0) {
    return {};
  }
  if (freq === 'WEEKLY' && parts.BYDAY && partTexts.length === 1) {
    const weekdays = parts.BYDAY.map((code) => WEEKDAY_CODES.indexOf(code) + 1);
    // The picker's weeks start on Monday. Another WKST matters only if it separates two of the weekdays.
    const firstWeekday = wkst - 1 || DAYS_PER_WEEK;
    const dependsOnWeekStart =
      interval > 1 && Math.min(...weekdays) < firstWeekday && firstWeekday <= Math.max(...weekdays);
    return dependsOnWeekStart ? null : { weekdays: normalizeWeekdays(weekdays, date) };
  }
  if (freq === 'MONTHLY') {
    const monthlyMode = listMonthlyModes(date).find((mode) => buildMonthlyPart(mode, date) === partTexts.join(';'));
    return monthlyMode ? { monthlyMode } : null;
  }
  const anniversaryParts = [`BYMONTH=${new Date(date).getUTCMonth() + 1}`, buildMonthlyPart('date', date)];
  return freq === 'YEARLY' && partTexts.every((part) => anniversaryParts.includes(part)) ? {} : null;
}

/** Returns null for a rule that the picker cannot express. */
export function readRecurrenceOptions(ruleText: string, anchor: RecurrenceAnchor): RecurrenceOptions | null {
  const rule = parseRecurrenceRule(ruleText);
  const dayOptions = readDayOptions(rule, getAnchorDate(anchor));
  if (!dayOptions) {
    return null;
  }
  const frequency = FREQUENCIES_BY_CODE[rule.freq];
  return {
    ...DEFAULT_RECURRENCE_OPTIONS,
    ...dayOptions,
    frequency,
    interval: rule.interval,
    end: getRecurrenceEnd(rule, anchor),
  };
}
