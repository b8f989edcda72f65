import { compareStrings } from '../common/text';
import { getEventDaySpan, type EventDaySpan } from '../events/eventDaySpan';
import type { EventOccurrence } from '../events/eventOccurrences';
import { getEventDateRange, type EventTimes } from '../events/eventTimes';
import type { Dataset } from '../sync/Dataset';
import { isDateInRange, listDates, type DateRange, type LocalDate } from '../time/localDates';
import { toLocalDate } from '../time/timeZones';
import type { DeviceEvent } from './DeviceEvent';
import { listDeadlinesInRange, listOccurrencesInRange, type Deadline } from './rangeQueries';

export interface AgendaEventItem {
  kind: 'event';
  key: string;
  occurrence: EventOccurrence;
  span: EventDaySpan;
}

export interface AgendaDeviceEventItem {
  kind: 'deviceEvent';
  key: string;
  occurrence: DeviceEvent;
  span: EventDaySpan;
}

export type AgendaOccurrenceItem = AgendaEventItem | AgendaDeviceEventItem;

interface AgendaDeadlineItem {
  kind: 'deadline';
  key: string;
  deadline: Deadline;
}

/** `key` is unique within one day. */
export type AgendaItem = AgendaOccurrenceItem | AgendaDeadlineItem;

export interface AgendaDay {
  date: LocalDate;
  items: AgendaItem[];
}

interface AgendaQuery {
  dateRange: DateRange;
  timeZone: string;
  now: string;
  deviceEvents?: readonly DeviceEvent[];
}

/** Returns the occurrence of `item` if it is a time block, and otherwise null. */
export function getTimeBlock(item: AgendaItem): EventOccurrence | null {
  return item.kind === 'event' && item.occurrence.taskId !== null ? item.occurrence : null;
}

export function isRecurringItem(item: AgendaItem): boolean {
  return item.kind === 'event' && item.occurrence.originalStart !== null;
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

function listDaySpans(
  times: EventTimes,
  dates: LocalDate[],
  timeZone: string,
): { date: LocalDate; span: EventDaySpan }[] {
  const eventDateRange = getEventDateRange(times, timeZone);
  return dates
    .filter((date) => isDateInRange(date, eventDateRange))
    .map((date) => ({ date, span: getEventDaySpan(times, date, timeZone) }));
}

/** Returns every day of `dateRange` with its events and deadlines: all-day events first, then by time. */
export function listAgendaDays(
  data: Dataset,
  { dateRange, timeZone, now, deviceEvents = [] }: AgendaQuery,
): AgendaDay[] {
  const dates = listDates(dateRange);
  const itemsByDate = new Map<LocalDate, AgendaItem[]>(dates.map((date) => [date, []]));

  for (const occurrence of listOccurrencesInRange(data, dateRange, timeZone, now)) {
    for (const { date, span } of listDaySpans(occurrence, dates, timeZone)) {
      itemsByDate.get(date)?.push({ kind: 'event', key: occurrence.key, occurrence, span });
    }
  }
  for (const occurrence of deviceEvents) {
    for (const { date, span } of listDaySpans(occurrence, dates, timeZone)) {
      itemsByDate.get(date)?.push({ kind: 'deviceEvent', key: occurrence.key, occurrence, span });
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
