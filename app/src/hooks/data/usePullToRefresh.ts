import { useState } from 'react';
import { useSession } from '../../context/SessionContext';

/** Returns props for a FlashList or a RefreshControl. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const { engine } = useSession();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    setRefreshing(true);
    void engine.sync().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
