import { addDaysToDate, isValidRecurrenceRule, MINUTE_MS, toUtcDate, type LocalDate } from '@weeklane/domain';
import ICAL from 'ical.js';
import { RejectedEventError } from '../ImportWarnings';
import { getAllDayDate, SECOND_MS } from '../parsing/icsTimes';
import { UTC_ZONE } from '../zones/IcsZone';

/** An unnamed part from a trailing semicolon, an extension, or a COUNT that stands for no limit. */
const IGNORED_PART_PATTERN = /^(=|X-|COUNT=(0|-1)$)/;

const LAST_MINUTE_OF_HOUR = 59;

/** An UNTIL in UTC is the local midnight that starts the last day (Exchange), or that day's last minute (Apple). */
function getLastAllDayDate(until: ICAL.Time): LocalDate {
  const wallClockMs = until.toUnixTime() * SECOND_MS;
  if (until.zone !== ICAL.Timezone.utcTimezone) {
    return toUtcDate(wallClockMs);
  }
  const date = getAllDayDate({ wallClockMs: wallClockMs + MINUTE_MS, isDate: false, zone: UTC_ZONE });
  return until.minute === LAST_MINUTE_OF_HOUR || until.second > 0 ? addDaysToDate(date, -1) : date;
}

/** Returns the RRULE value to store. Throws a RejectedEventError, without expanding it, for a rule that is unsupported. */
export function convertRule(icsRule: string, isAllDay: boolean): string {
  const rule = icsRule
    .split(';')
    .filter((part) => !IGNORED_PART_PATTERN.test(part))
    .join(';');
  if (!isValidRecurrenceRule(rule)) {
    throw new RejectedEventError(/FREQ=(HOURLY|MINUTELY|SECONDLY)/.test(rule) ? 'frequentRule' : 'unsupportedRule');
  }
  const until = isAllDay ? ICAL.Recur.fromString(rule).until : null;
  return until ? rule.replace(/UNTIL=\w+/, `UNTIL=${getLastAllDayDate(until).replaceAll('-', '')}`) : rule;
}
