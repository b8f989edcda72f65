import { compareStrings } from '../common/text';
import type { EventDaySpan } from '../events/eventDaySpan';
import type { EventOccurrence } from '../events/eventOccurrences';
import type { LocalDate } from '../time/localDates';
import type { Deadline } from './agendaTasks';
import type { DeviceEvent } from './DeviceEvent';

interface AgendaItemKeys {
  /** Unique within one day. */
  key: string;
  /** The item's instant. For an all-day event it is the empty string, which sorts before every instant. */
  sortKey: string;
}

export interface AgendaEventItem extends AgendaItemKeys {
  kind: 'event';
  occurrence: EventOccurrence;
  span: EventDaySpan;
}

export interface AgendaDeviceEventItem extends AgendaItemKeys {
  kind: 'deviceEvent';
  occurrence: DeviceEvent;
  span: EventDaySpan;
}

export type AgendaOccurrenceItem = AgendaEventItem | AgendaDeviceEventItem;

interface AgendaDeadlineItem extends AgendaItemKeys {
  kind: 'deadline';
  deadline: Deadline;
}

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

export function compareAgendaItems(left: AgendaItem, right: AgendaItem): number {
  return compareStrings(left.sortKey, right.sortKey) || compareStrings(left.key, right.key);
}
