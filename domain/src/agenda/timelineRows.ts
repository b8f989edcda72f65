import type { LocalDate } from '../time/localDates';
import { toLocalDateTime } from '../time/timeZones';
import { getAgendaSortKey, type AgendaDay, type AgendaItem } from './agendaItems';

export type TimelineRow = { key: string; date: LocalDate } & (
  | { kind: 'dayHeader'; isEmpty: boolean }
  | { kind: 'item'; item: AgendaItem }
  | { kind: 'currentTime'; minuteOfDay: number }
);

/** Flattens `days` into a header and the items of each. The current time follows the items that have started. */
export function listTimelineRows(days: readonly AgendaDay[], now: string, timeZone: string): TimelineRow[] {
  const { date: today, minuteOfDay } = toLocalDateTime(now, timeZone);

  return days.flatMap(({ date, items }): TimelineRow[] => {
    const rows = items.map((item): TimelineRow => ({ kind: 'item', key: `${date}:${item.key}`, date, item }));
    if (date === today) {
      const startedItemCount = items.filter((item) => getAgendaSortKey(item) <= now).length;
      rows.splice(startedItemCount, 0, { kind: 'currentTime', key: 'currentTime', date, minuteOfDay });
    }
    return [{ kind: 'dayHeader', key: date, date, isEmpty: items.length === 0 }, ...rows];
  });
}
