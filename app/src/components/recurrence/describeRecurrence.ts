import {
  FREQUENCIES_BY_CODE,
  getAnchorDate,
  getDayOfMonth,
  getRecurrenceEnd,
  getWeekdayOrdinal,
  isAnniversaryRule,
  parseRecurrenceRule,
  WEEKDAY_CODES,
  type EventRecurrence,
  type LocalDate,
  type MonthlyMode,
  type RecurrenceAnchor,
  type RecurrenceEnd,
  type RecurrenceFrequency,
  type RecurrenceRule,
} from '@weeklane/domain';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { FREQUENCY_UNITS } from '../../config/eventLabels';
import { WEEKDAYS } from '../../config/weekdays';
import type { DateFormatter } from '../../services/formatting/DateFormatter';
import { formatCount } from '../../services/formatting/formatCount';

const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];

const WEEKDAY_GROUP_NAMES: Record<string, string> = {
  'MO,TU,WE,TH,FR': 'weekday',
  'SA,SU': 'weekend day',
  [WEEKDAY_CODES.join()]: 'day',
};

function joinWords(words: string[], conjunction = 'and'): string {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}` : words.join('');
}

/** "second", "last" or "second to last". */
function formatPosition(position: number): string {
  if (position < 0) {
    return position === -1 ? 'last' : `${formatPosition(-position)} to last`;
  }
  return ORDINAL_WORDS[position - 1] ?? enUS.localize.ordinalNumber(position);
}

function formatMonthDay(day: number): string {
  return day > 0 ? enUS.localize.ordinalNumber(day) : `${formatPosition(day)} day`;
}

function formatMonthName(month: number): string {
  return format(new Date(0, month - 1), 'MMMM');
}

/** Names each BYDAY value, from Monday on: "Tuesday", "Tue" in a long list, or "the second Tuesday". */
function listWeekdayNames(codes: string[]): string[] {
  return WEEKDAYS.flatMap(({ isoWeekday, name, shortName }) =>
    codes
      .filter((code) => code.slice(-2) === WEEKDAY_CODES[isoWeekday - 1])
      .map((code) => {
        const position = Number.parseInt(code, 10);
        const weekdayName = codes.length > 2 ? shortName : name;
        return position ? `the ${formatPosition(position)} ${weekdayName}` : weekdayName;
      }),
  );
}

function describeWeekdays(codes: string[], positions: number[] | undefined): string {
  const groupName = WEEKDAY_GROUP_NAMES[WEEKDAY_CODES.filter((code) => codes.includes(code)).join()];
  if (positions) {
    return `the ${joinWords(positions.map(formatPosition))} ${groupName ?? joinWords(listWeekdayNames(codes), 'or')}`;
  }
  return groupName ? `${groupName}s` : joinWords(listWeekdayNames(codes));
}

function describeDays({ freq, parts }: RecurrenceRule, date: LocalDate, formatter: DateFormatter): string {
  const { BYDAY, BYMONTHDAY, BYSETPOS, BYYEARDAY, BYWEEKNO } = parts;
  if (BYYEARDAY || BYWEEKNO || (BYMONTHDAY && (BYDAY || BYSETPOS))) {
    return ' on selected days';
  }
  if (BYDAY) {
    return ` on ${describeWeekdays(BYDAY, BYSETPOS)}`;
  }
  if (BYMONTHDAY || freq === 'MONTHLY' || freq === 'YEARLY') {
    return ` on the ${joinWords((BYMONTHDAY ?? [getDayOfMonth(date)]).map(formatMonthDay))}`;
  }
  return freq === 'WEEKLY' ? ` on ${formatter.formatWeekday(date)}` : '';
}

function describeMonths(rule: RecurrenceRule, date: LocalDate): string {
  const { freq, parts } = rule;
  const months = parts.BYMONTH ?? (isAnniversaryRule(rule) ? [new Date(date).getUTCMonth() + 1] : []);
  return months.length > 0 ? ` ${freq === 'YEARLY' ? 'of' : 'in'} ${joinWords(months.map(formatMonthName))}` : '';
}

function describeEnd(end: RecurrenceEnd, formatter: DateFormatter): string {
  switch (end.kind) {
    case 'never':
      return '';
    case 'date':
      return `, until ${formatter.formatShortDate(end.date)}`;
    case 'count':
      return end.count === 1 ? ', once' : `, ${end.count} times`;
  }
}

export function describeInterval(frequency: RecurrenceFrequency, interval: number): string {
  const unit = FREQUENCY_UNITS[frequency];
  return `Every ${interval === 1 ? unit : formatCount(interval, unit)}`;
}

function describeRule(ruleText: string, anchor: RecurrenceAnchor, formatter: DateFormatter): string {
  const rule = parseRecurrenceRule(ruleText);
  const date = getAnchorDate(anchor);
  return [
    describeInterval(FREQUENCIES_BY_CODE[rule.freq], rule.interval),
    describeDays(rule, date, formatter),
    describeMonths(rule, date),
    describeEnd(getRecurrenceEnd(rule, anchor), formatter),
  ].join('');
}

/** "Every 2 weeks on Monday and Thursday, until 30 Jun". Also covers rules that the picker cannot express. */
export function describeRecurrence(
  { rule, extraStarts }: EventRecurrence,
  anchor: RecurrenceAnchor,
  formatter: DateFormatter,
): string {
  if (rule === null) {
    return 'On selected dates';
  }
  const extraText = extraStarts.length > 0 ? `, plus ${formatCount(extraStarts.length, 'other date')}` : '';
  return describeRule(rule, anchor, formatter) + extraText;
}

export function describeMonthlyMode(mode: MonthlyMode, date: LocalDate, formatter: DateFormatter): string {
  switch (mode) {
    case 'date':
      return `On the ${formatMonthDay(getDayOfMonth(date))}`;
    case 'lastDate':
      return 'On the last day';
    case 'weekday':
      return `On the ${formatPosition(getWeekdayOrdinal(date))} ${formatter.formatWeekday(date)}`;
    case 'lastWeekday':
      return `On the last ${formatter.formatWeekday(date)}`;
  }
}
