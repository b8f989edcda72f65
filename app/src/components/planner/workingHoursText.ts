import type { WorkingHours } from '@weeklane/domain';
import { WEEKDAYS } from '../../config/weekdays';
import type { DateFormatter } from '../../services/formatting/DateFormatter';

const MIN_WEEKDAY_RANGE_LENGTH = 3;

function describeWeekdays(isoWeekdays: number[]): string {
  const names = WEEKDAYS.filter(({ isoWeekday }) => isoWeekdays.includes(isoWeekday)).map(({ shortName }) => shortName);
  const isContiguous = Math.max(...isoWeekdays) - Math.min(...isoWeekdays) + 1 === names.length;
  return isContiguous && names.length >= MIN_WEEKDAY_RANGE_LENGTH ? `${names[0]} – ${names.at(-1)}` : names.join(', ');
}

/** "Mon – Fri, 9:00 – 17:00". */
export function describeWorkingHours(
  { weekdays, startMinute, endMinute }: WorkingHours,
  formatter: DateFormatter,
): string {
  if (weekdays.length === 0) {
    return 'No working days';
  }
  return `${describeWeekdays(weekdays)}, ${formatter.formatMinuteOfDay(startMinute)} – ${formatter.formatMinuteOfDay(endMinute)}`;
}
