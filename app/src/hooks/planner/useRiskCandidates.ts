import { createDueTaskSelector, getPlanningWindow, type Task } from '@weeklane/domain';
import { useMemo } from 'react';
import { useSession } from '../../context/SessionContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useData } from '../data/useData';

/** The tasks that can miss an upcoming deadline. No other task is planned before them, so none affects their risks. */
export function useRiskCandidates(): Task[] {
  const { userId } = useSession();
  const { timeZone } = useAccountTime();
  const now = useNow();
  const selectDueTasks = useMemo(
    () => createDueTaskSelector(userId, getPlanningWindow(now, timeZone)),
    [userId, now, timeZone],
  );
  return useData(selectDueTasks);
}
