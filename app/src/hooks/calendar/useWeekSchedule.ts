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
import { useAgendaDays, type Agenda } from './useAgendaDays';

const deadlineFilterSchema = z.enum(['all', 'own']);
type DeadlineFilter = z.output<typeof deadlineFilterSchema>;

interface WeekSchedule extends Agenda {
  rows: TimelineRow[];
  /** False until the device events have loaded. */
  isEmpty: boolean;
  hasHiddenDeadlines: boolean;
  deadlineFilter: DeadlineFilter;
  setDeadlineFilter: (deadlineFilter: DeadlineFilter) => void;
}

const DEADLINE_FILTER_PREFERENCE: Preference<DeadlineFilter> = {
  key: 'scheduleDeadlineFilter',
  schema: deadlineFilterSchema,
  defaultValue: 'all',
};

function countItems(days: AgendaDay[]): number {
  return days.reduce((total, day) => total + day.items.length, 0);
}

export function useWeekSchedule(weekRange: DateRange): WeekSchedule {
  const { userId } = useSession();
  const { timeZone } = useAccountTime();
  const now = useNow();
  const [deadlineFilter, setDeadlineFilter] = usePreference(DEADLINE_FILTER_PREFERENCE);
  const { days: unfilteredDays, ...agenda } = useAgendaDays(weekRange);

  const days = useMemo(
    () => (deadlineFilter === 'own' ? filterAgendaByAssignee(unfilteredDays, userId) : unfilteredDays),
    [deadlineFilter, unfilteredDays, userId],
  );
  const rows = useMemo(() => listTimelineRows(days, now, timeZone), [days, now, timeZone]);

  return {
    ...agenda,
    days,
    rows,
    isEmpty: agenda.areDeviceEventsLoaded && countItems(days) === 0,
    hasHiddenDeadlines: countItems(days) < countItems(unfilteredDays),
    deadlineFilter,
    setDeadlineFilter,
  };
}
