import { listAdjacentRanges, listAgendaDays, type DateRange } from '@weeklane/domain';
import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useSyncStatus } from '../data/useSyncStatus';

const PRELOAD_INTERVAL_MS = 150;

/**
 * Fills the agenda cache for the weeks or months beside `dateRange`, so that paging to one expands no series.
 * Each range has its own timer, so that a touch waits for at most one of them.
 */
export function usePreloadAdjacentAgendas({ firstDate, lastDate }: DateRange): void {
  const { data } = useSession().engine.database;
  const { timeZone } = useAccountTime();
  const now = useNow();
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);

  useEffect(() => {
    const dateRanges = hasCompleteCopy ? listAdjacentRanges({ firstDate, lastDate }) : [];
    const timeoutIds = dateRanges.map((dateRange, index) =>
      setTimeout(() => listAgendaDays(data, { dateRange, timeZone, now }), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timeoutIds.forEach((timeoutId) => clearTimeout(timeoutId));
  }, [data, firstDate, lastDate, timeZone, now, hasCompleteCopy]);
}
