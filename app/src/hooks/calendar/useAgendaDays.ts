import { listAgendaDays, type AgendaDay, type DateRange } from '@weeklane/domain';
import { useAccountTime } from '../../context/TimeContext';
import { useData } from '../data/useData';

export function useAgendaDays(dateRange: DateRange): AgendaDay[] {
  const { timeZone } = useAccountTime();
  return useData((data) => listAgendaDays(data, dateRange, timeZone));
}
