import type { Dataset } from '../../sync/Dataset';
import type { DateRange } from '../../time/localDates';
import type { AgendaDay } from '../agendaItems';
import type { DeviceEvent } from '../DeviceEvent';
import { resolveDayTimeBlocks } from '../timeBlocks';
import { RangeAgenda } from './RangeAgenda';

interface AgendaQuery {
  dateRange: DateRange;
  timeZone: string;
  now: string;
  deviceEvents?: readonly DeviceEvent[];
}

const MAX_CACHED_RANGES = 24;
const NO_DEVICE_EVENTS: readonly DeviceEvent[] = [];

const agendasByRangeKey = new Map<string, RangeAgenda>();

/** Evicts the least recently used range, which is the first key of the map. */
function getRangeAgenda(dateRange: DateRange, timeZone: string): RangeAgenda {
  const rangeKey = `${dateRange.firstDate}:${dateRange.lastDate}:${timeZone}`;
  const agenda = agendasByRangeKey.get(rangeKey) ?? new RangeAgenda(dateRange, timeZone);
  agendasByRangeKey.delete(rangeKey);
  agendasByRangeKey.set(rangeKey, agenda);
  const [oldestKey] = agendasByRangeKey.keys();
  if (oldestKey && agendasByRangeKey.size > MAX_CACHED_RANGES) {
    agendasByRangeKey.delete(oldestKey);
  }
  return agenda;
}

/** Returns every day of `dateRange` with its events and deadlines: all-day events first, then by time. */
export function listAgendaDays(
  data: Dataset,
  { dateRange, timeZone, now, deviceEvents = NO_DEVICE_EVENTS }: AgendaQuery,
): AgendaDay[] {
  return getRangeAgenda(dateRange, timeZone)
    .listDays(data, deviceEvents)
    .map((day) => resolveDayTimeBlocks(data, day, timeZone, now));
}

/** Keeps every event, and the deadlines that are assigned to `assigneeId`. */
export function filterAgendaByAssignee(days: readonly AgendaDay[], assigneeId: string): AgendaDay[] {
  return days.map(({ date, items }) => ({
    date,
    items: items.filter((item) => item.kind !== 'deadline' || item.deadline.task.assigneeId === assigneeId),
  }));
}
