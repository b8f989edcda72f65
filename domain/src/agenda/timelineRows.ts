import { concatArrays } from '../common/concatArrays';
import { memoizeByReference } from '../common/memoizeByReference';
import type { LocalDate } from '../time/localDates';
import { toLocalDateTime } from '../time/timeZones';
import type { AgendaDay, AgendaItem } from './agendaItems';

export type TimelineRow = { key: string; date: LocalDate } & (
  | { kind: 'dayHeader'; isEmpty: boolean }
  | { kind: 'item'; item: AgendaItem }
  | { kind: 'currentTime'; minuteOfDay: number }
);

const listDayRows = memoizeByReference(({ date, items }: AgendaDay): TimelineRow[] => [
  { kind: 'dayHeader', key: date, date, isEmpty: items.length === 0 },
  ...items.map((item): TimelineRow => ({ kind: 'item', key: `${date}:${item.key}`, date, item })),
]);

/**
 * Flattens `days` into a header and the items of each. The current time follows the items that have started.
 * The rows of an unchanged day keep their identity.
 */
export function listTimelineRows(days: readonly AgendaDay[], now: string, timeZone: string): TimelineRow[] {
  const { date: today, minuteOfDay } = toLocalDateTime(now, timeZone);

  function listTodayRows(day: AgendaDay): TimelineRow[] {
    const rows = [...listDayRows(day)];
    const precedingRowCount = rows.filter((row) => row.kind !== 'item' || row.item.sortKey <= now).length;
    rows.splice(precedingRowCount, 0, { kind: 'currentTime', key: 'currentTime', date: today, minuteOfDay });
    return rows;
  }

  return concatArrays(days.map((day) => (day.date === today ? listTodayRows(day) : listDayRows(day))));
}
