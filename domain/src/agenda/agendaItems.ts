import { compareStrings } from '../common/text';
import type { EventDaySpan } from '../events/eventDaySpan';
import type { EventOccurrence } from '../events/eventOccurrences';
import type { LocalDate } from '../time/localDates';
import type { Deadline } from './agendaTasks';
import type { DeviceEvent } from './DeviceEvent';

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

export function compareAgendaItems(left: AgendaItem, right: AgendaItem): number {
  return compareStrings(getAgendaSortKey(left), getAgendaSortKey(right)) || compareStrings(left.key, right.key);
}
