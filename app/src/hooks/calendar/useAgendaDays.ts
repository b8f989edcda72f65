import { listAgendaDays, type AgendaDay, type DateRange } from '@weeklane/domain';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useData } from '../data/useData';
import { useDeviceEvents } from '../deviceCalendars/useDeviceEvents';

interface Agenda {
  days: AgendaDay[];
  areDeviceEventsLoaded: boolean;
  areDeviceEventsUnavailable: boolean;
}

export function useAgendaDays(dateRange: DateRange): Agenda {
  const { timeZone } = useAccountTime();
  const now = useNow();
  const { events: deviceEvents, isLoaded, isUnavailable } = useDeviceEvents(dateRange);
  const days = useData((data) => listAgendaDays(data, { dateRange, timeZone, now, deviceEvents }));
  return { days, areDeviceEventsLoaded: isLoaded, areDeviceEventsUnavailable: isUnavailable };
}
