import {
  filterAgendaByAssignee,
  listTimelineRows,
  type AgendaDay,
  type DateRange,
  type TimelineRow,
} from '@weeklane/domain';
import { useMemo } from 'react';
import { z } from 'zod';
import { useSession } from '../../context/SessionContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import type { Preference } from '../../store/PreferenceStore';
import { usePreference } from '../data/usePreference';
import { useAgendaDays } from './useAgendaDays';

const deadlineFilterSchema = z.enum(['all', 'own']);
type DeadlineFilter = z.output<typeof deadlineFilterSchema>;

interface WeekSchedule {
  days: AgendaDay[];
  rows: TimelineRow[];
  areDeviceEventsLoaded: boolean;
  deadlineFilter: DeadlineFilter;
  setDeadlineFilter: (deadlineFilter: DeadlineFilter) => void;
}

const DEADLINE_FILTER_PREFERENCE: Preference<DeadlineFilter> = {
  key: 'scheduleDeadlineFilter',
  schema: deadlineFilterSchema,
  defaultValue: 'all',
};

export function useWeekSchedule(weekRange: DateRange): WeekSchedule {
  const { userId } = useSession();
  const { timeZone } = useAccountTime();
  const now = useNow();
  const [deadlineFilter, setDeadlineFilter] = usePreference(DEADLINE_FILTER_PREFERENCE);
  const { days: unfilteredDays, areDeviceEventsLoaded } = useAgendaDays(weekRange);

  const days = useMemo(
    () => (deadlineFilter === 'own' ? filterAgendaByAssignee(unfilteredDays, userId) : unfilteredDays),
    [deadlineFilter, unfilteredDays, userId],
  );
  const rows = useMemo(() => listTimelineRows(days, now, timeZone), [days, now, timeZone]);

  return { days, rows, areDeviceEventsLoaded, deadlineFilter, setDeadlineFilter };
}
