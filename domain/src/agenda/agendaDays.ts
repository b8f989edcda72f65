import { compareStrings } from '../common/text';
import { getEventDaySpan, type EventDaySpan } from '../events/eventDaySpan';
import type { EventOccurrence } from '../events/eventOccurrences';
import { getEventDateRange } from '../events/eventTimes';
import type { Dataset } from '../sync/Dataset';
import { isDateInRange, listDates, type DateRange, type LocalDate } from '../time/localDates';
import { toLocalDate } from '../time/timeZones';
import { listDeadlinesInRange, listOccurrencesInRange, type Deadline } from './rangeQueries';

export interface AgendaEventItem {
  kind: 'event';
  key: string;
  occurrence: EventOccurrence;
  span: EventDaySpan;
}

interface AgendaDeadlineItem {
  kind: 'deadline';
  key: string;
  deadline: Deadline;
}

/** `key` is unique within one day. */
export type AgendaItem = AgendaEventItem | AgendaDeadlineItem;

export interface AgendaDay {
  date: LocalDate;
  items: AgendaItem[];
}

/** Returns the item's instant. For an all-day event it is the empty string, which sorts before every instant. */
export function getAgendaSortKey(item: AgendaItem): string {
  if (item.kind === 'deadline') {
    return item.deadline.dueAt;
  }
  return item.occurrence.allDay ? '' : item.occurrence.start;
}

function compareItems(left: AgendaItem, right: AgendaItem): number {
  return compareStrings(getAgendaSortKey(left), getAgendaSortKey(right)) || compareStrings(left.key, right.key);
}

/** Returns every day of `dateRange` with its events and deadlines: all-day events first, then by time. */
export function listAgendaDays(data: Dataset, dateRange: DateRange, timeZone: string): AgendaDay[] {
  const itemsByDate = new Map<LocalDate, AgendaItem[]>(listDates(dateRange).map((date) => [date, []]));

  for (const occurrence of listOccurrencesInRange(data, dateRange, timeZone)) {
    const eventDateRange = getEventDateRange(occurrence, timeZone);
    for (const [date, items] of itemsByDate) {
      if (isDateInRange(date, eventDateRange)) {
        const span = getEventDaySpan(occurrence, date, timeZone);
        items.push({ kind: 'event', key: occurrence.key, occurrence, span });
      }
    }
  }
  for (const deadline of listDeadlinesInRange(data, dateRange, timeZone)) {
    itemsByDate.get(toLocalDate(deadline.dueAt, timeZone))?.push({ kind: 'deadline', key: deadline.task.id, deadline });
  }

  return Array.from(itemsByDate, ([date, items]) => ({ date, items: items.sort(compareItems) }));
}

/** Keeps every event, and the deadlines that are assigned to `assigneeId`. */
export function filterAgendaByAssignee(days: readonly AgendaDay[], assigneeId: string): AgendaDay[] {
  return days.map(({ date, items }) => ({
    date,
    items: items.filter((item) => item.kind !== 'deadline' || item.deadline.task.assigneeId === assigneeId),
  }));
}
