import { toLocalDate } from '@weeklane/domain';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { createStore } from 'zustand/vanilla';
import { DataStoreContext, useDataStore, type DataStore } from '../context/DataStoreContext';
import { NowContext, useAccountTime, useNow } from '../context/TimeContext';
import { useIsRouteVisible } from './useIsRouteVisible';

function usePausableDataStore(isPaused: boolean): DataStore {
  const parentStore = useDataStore();
  const [store] = useState(() => createStore(parentStore.getState));

  useLayoutEffect(() => {
    if (isPaused) {
      return undefined;
    }
    store.setState(parentStore.getState(), true);
    return parentStore.subscribe((state) => store.setState(state, true));
  }, [isPaused, parentStore, store]);

  return store;
}

/** Also advances while paused if the date changes, so that the result always lies within the account's `today`. */
function usePausableNow(isPaused: boolean): string {
  const now = useNow();
  const { today, timeZone } = useAccountTime();
  const [lastNow, setLastNow] = useState(now);
  if (lastNow !== now && (!isPaused || toLocalDate(lastNow, timeZone) !== today)) {
    setLastNow(now);
  }
  return lastNow;
}

function PausableScreen({ children }: { children: ReactElement }): ReactElement {
  const isPaused = !useIsRouteVisible();
  const dataStore = usePausableDataStore(isPaused);
  const now = usePausableNow(isPaused);
  return (
    <DataStoreContext value={dataStore}>
      <NowContext value={now}>{children}</NowContext>
    </DataStoreContext>
  );
}

/**
 * A navigator's `screenLayout`. A hidden screen stays mounted, so this withholds changes of the data and the time from
 * it until it is visible again. Otherwise each mutation would render every tab and every screen of the stack.
 */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <PausableScreen>{children}</PausableScreen>;
}
