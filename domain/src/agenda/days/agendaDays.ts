import { LruCache } from '../../common/LruCache';
import type { Dataset } from '../../sync/Dataset';
import type { DateRange } from '../../time/localDates';
import type { AgendaDay } from '../agendaItems';
import type { DeviceEvent } from '../DeviceEvent';
import { RangeAgenda } from './RangeAgenda';

interface AgendaQuery {
  dateRange: DateRange;
  timeZone: string;
  now: string;
  deviceEvents?: readonly DeviceEvent[];
}

const MAX_CACHED_RANGES = 24;
const NO_DEVICE_EVENTS: readonly DeviceEvent[] = [];

const agendaCache = new LruCache<RangeAgenda>(MAX_CACHED_RANGES);

/**
 * Returns every day of `dateRange` with its events and deadlines: all-day events first, then by time.
 * The result is shared and must not be mutated.
 */
export function listAgendaDays(
  data: Dataset,
  { dateRange, timeZone, now, deviceEvents = NO_DEVICE_EVENTS }: AgendaQuery,
): AgendaDay[] {
  const rangeKey = `${dateRange.firstDate}:${dateRange.lastDate}:${timeZone}`;
  return agendaCache.getValue(rangeKey, () => new RangeAgenda(dateRange, timeZone)).listDays(data, deviceEvents, now);
}

/** Keeps every event, and the deadlines that are assigned to `assigneeId`. */
export function filterAgendaByAssignee(days: readonly AgendaDay[], assigneeId: string): AgendaDay[] {
  return days.map(({ date, items }) => ({
    date,
    items: items.filter((item) => item.kind !== 'deadline' || item.deadline.task.assigneeId === assigneeId),
  }));
}
