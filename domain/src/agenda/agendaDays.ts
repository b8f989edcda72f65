import { compareStrings } from '../common/text';
import type { EventOccurrence } from '../events/eventOccurrences';
import { getEventDateRange } from '../events/eventTimes';
import type { Dataset } from '../sync/Dataset';
import { listDates, type DateRange, type LocalDate } from '../time/localDates';
import { toLocalDate } from '../time/timeZones';
import { listDeadlinesInRange, listOccurrencesInRange, type Deadline } from './rangeQueries';

export type AgendaItem =
  { kind: 'event'; key: string; occurrence: EventOccurrence } | { kind: 'deadline'; key: string; deadline: Deadline };

export interface AgendaDay {
  date: LocalDate;
  items: AgendaItem[];
}

/** The empty string sorts all-day events before every instant. */
function getSortKey(item: AgendaItem): string {
  if (item.kind === 'deadline') {
    return item.deadline.dueAt;
  }
  return item.occurrence.allDay ? '' : item.occurrence.start;
}

function compareItems(left: AgendaItem, right: AgendaItem): number {
  return compareStrings(getSortKey(left), getSortKey(right)) || compareStrings(left.key, right.key);
}

/** Returns every day of `dateRange` with its events and deadlines: all-day events first, then by time. */
export function listAgendaDays(data: Dataset, dateRange: DateRange, timeZone: string): AgendaDay[] {
  const itemsByDate = new Map<LocalDate, AgendaItem[]>(listDates(dateRange).map((date) => [date, []]));

  for (const occurrence of listOccurrencesInRange(data, dateRange, timeZone)) {
    const { firstDate, lastDate } = getEventDateRange(occurrence, timeZone);
    for (const [date, items] of itemsByDate) {
      if (date >= firstDate && date <= lastDate) {
        items.push({ kind: 'event', key: occurrence.key, occurrence });
      }
    }
  }
  for (const deadline of listDeadlinesInRange(data, dateRange, timeZone)) {
    itemsByDate.get(toLocalDate(deadline.dueAt, timeZone))?.push({ kind: 'deadline', key: deadline.task.id, deadline });
  }

  return Array.from(itemsByDate, ([date, items]) => ({ date, items: items.sort(compareItems) }));
}
