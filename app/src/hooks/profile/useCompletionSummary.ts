import { listCompletionTimes, summarizeCompletions, type CompletionSummary } from '@weeklane/domain';
import { useMemo } from 'react';
import { useSession } from '../../context/SessionContext';
import { useAccountTime } from '../../context/TimeContext';
import { useData } from '../data/useData';

export function useCompletionSummary(): CompletionSummary {
  const { userId } = useSession();
  const { today, timeZone } = useAccountTime();
  const completionTimes = useData((data) => listCompletionTimes(data, userId));
  return useMemo(() => summarizeCompletions(completionTimes, today, timeZone), [completionTimes, today, timeZone]);
}
