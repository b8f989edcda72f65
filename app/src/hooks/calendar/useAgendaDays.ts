import { listAgendaDays, type AgendaDay, type DateRange } from '@weeklane/domain';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useData } from '../data/useData';
import { usePullToRefresh } from '../data/usePullToRefresh';
import { refreshDeviceCalendars } from '../deviceCalendars/useDeviceCalendarQuery';
import { useDeviceEvents } from '../deviceCalendars/useDeviceEvents';
import { usePreloadAdjacentAgendas } from './usePreloadAdjacentAgendas';

export interface Agenda {
  days: AgendaDay[];
  areDeviceEventsLoaded: boolean;
  areDeviceEventsUnavailable: boolean;
  /** Props for a list. A pull syncs the account and reads the device calendars again. */
  pullToRefresh: { refreshing: boolean; onRefresh: () => void };
}

export function useAgendaDays(dateRange: DateRange): Agenda {
  const { timeZone } = useAccountTime();
  const now = useNow();
  const { events: deviceEvents, isLoaded, isUnavailable } = useDeviceEvents(dateRange);
  const days = useData((data) => listAgendaDays(data, { dateRange, timeZone, now, deviceEvents }));
  const { refreshing, onRefresh: syncAccount } = usePullToRefresh();
  usePreloadAdjacentAgendas(dateRange);

  function refreshAgenda(): void {
    refreshDeviceCalendars();
    syncAccount();
  }

  return {
    days,
    areDeviceEventsLoaded: isLoaded,
    areDeviceEventsUnavailable: isUnavailable,
    pullToRefresh: { refreshing, onRefresh: refreshAgenda },
  };
}
