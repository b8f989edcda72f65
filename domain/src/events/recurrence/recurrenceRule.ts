import ICAL from 'ical.js';
import { z } from 'zod';

export const MAX_RECURRENCE_COUNT = 10_000;
export const MAX_RECURRENCE_INTERVAL = 999;
const MAX_RULE_LENGTH = 500;
const MAX_STARTS_PER_DAY = 24;

/** Indexed by ISO weekday minus 1. */
export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

const MAX_MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const RULE_PART_PATTERN =
  /^(FREQ|INTERVAL|COUNT|UNTIL|WKST|BY(SECOND|MINUTE|HOUR|DAY|MONTHDAY|YEARDAY|WEEKNO|MONTH|SETPOS))=[A-Z\d,+-]+$/;

const numbersSchema = z.array(z.int()).optional();
const ordinalsSchema = z.array(z.int().refine((ordinal) => ordinal !== 0)).optional();

/** Reads an ICAL.Recur, whose parser has already checked the range of each BY part. */
const ruleSchema = z.object({
  freq: z.enum(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']),
  interval: z.int().min(1).max(MAX_RECURRENCE_INTERVAL),
  count: z.int().min(1).max(MAX_RECURRENCE_COUNT).nullable(),
  /** ISO 8601: a date, a wall-clock time, or an instant that ends in Z. */
  until: z
    .instanceof(ICAL.Time)
    .transform(String)
    .pipe(z.union([z.iso.date(), z.iso.datetime({ local: true })]))
    .nullable(),
  /** The first day of the week; Sunday is 1. */
  wkst: z.int(),
  parts: z.object({
    BYMINUTE: numbersSchema,
    BYHOUR: numbersSchema,
    BYDAY: z.array(z.string().regex(/^([+-]?[1-5])?[A-Z]{2}$/)).optional(),
    BYMONTHDAY: ordinalsSchema,
    BYYEARDAY: ordinalsSchema,
    BYWEEKNO: z.array(z.int().positive()).optional(),
    BYMONTH: numbersSchema,
    BYSETPOS: ordinalsSchema,
  }),
});
export type RecurrenceRule = z.output<typeof ruleSchema>;
type RuleParts = RecurrenceRule['parts'];

/** True for a BYDAY such as 2TU or -1FR. */
function hasOrdinalWeekday({ BYDAY = [] }: RuleParts): boolean {
  return BYDAY.some((weekday) => !WEEKDAY_CODES.includes(weekday));
}

/** True when the rule sets the times of day itself. */
export function hasTimeParts({ parts }: RecurrenceRule): boolean {
  return Boolean(parts.BYHOUR ?? parts.BYMINUTE);
}

/** True when, without BYMONTH, the rule applies only to the month of the series' start. */
export function isAnniversaryRule({ freq, parts }: RecurrenceRule): boolean {
  return freq === 'YEARLY' && !parts.BYDAY && !parts.BYYEARDAY && !parts.BYWEEKNO;
}

/** False for a date that no year has, such as 30 February. */
function hasExistingDate({ BYMONTH, BYMONTHDAY = [1] }: RuleParts): boolean {
  const monthLengths = MAX_MONTH_LENGTHS.filter((_, monthIndex) => BYMONTH?.includes(monthIndex + 1) ?? true);
  return BYMONTHDAY.some((day) => Math.abs(day) <= Math.max(...monthLengths));
}

/** `listRuleDays` does not apply these combinations, which RFC 5545 forbids or which can match no day at all. */
function hasConflictingParts({ freq, parts }: RecurrenceRule): boolean {
  if (parts.BYYEARDAY) {
    return Boolean(parts.BYDAY ?? parts.BYMONTHDAY);
  }
  return hasOrdinalWeekday(parts) && (parts.BYMONTHDAY !== undefined || freq === 'DAILY' || freq === 'WEEKLY');
}

function isExpandable(rule: RecurrenceRule): boolean {
  const { parts } = rule;
  const startsPerDay = (parts.BYHOUR?.length ?? 1) * (parts.BYMINUTE?.length ?? 1);
  return startsPerDay <= MAX_STARTS_PER_DAY && hasExistingDate(parts) && !hasConflictingParts(rule);
}

/** `ruleText` must satisfy `isValidRecurrenceRule`. */
export function parseRecurrenceRule(ruleText: string): RecurrenceRule {
  return ruleSchema.parse(ICAL.Recur.fromString(ruleText));
}

/** Checks an upper-case RRULE value, such as FREQ=WEEKLY;BYDAY=MO, without expanding it. */
export function isValidRecurrenceRule(ruleText: string): boolean {
  if (ruleText.length > MAX_RULE_LENGTH || !ruleText.split(';').every((part) => RULE_PART_PATTERN.test(part))) {
    return false;
  }
  try {
    return isExpandable(parseRecurrenceRule(ruleText));
  } catch {
    // ical.js reports a malformed part with a plain Error.
    return false;
  }
}
