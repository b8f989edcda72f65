import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { useForegroundListener } from '../device/useForegroundListener';

type Query<Result> = () => Promise<Result>;

interface SettledQuery<Result> {
  query: Query<Result>;
  /** Null when `query` rejected. */
  result: Result | null;
}

interface QueryState<Result> {
  status: 'disabled' | 'loading' | 'success' | 'error';
  /** While `status` is `loading`, this is the result of the previous query. */
  result: Result | null;
}

const refreshCountStore = createStore(() => 0);

/** Runs every mounted query again, so that no two parts of the app show different reads of the same calendars. */
export function refreshDeviceCalendars(): void {
  refreshCountStore.setState((refreshCount) => refreshCount + 1);
}

/** Runs `query` when its identity changes and whenever the app returns to the foreground. */
export function useDeviceCalendarQuery<Result extends object>(
  query: Query<Result>,
  isEnabled: boolean,
): QueryState<Result> {
  const [settledQuery, setSettledQuery] = useState<SettledQuery<Result> | null>(null);
  const refreshCount = useStore(refreshCountStore);

  useForegroundListener(refreshDeviceCalendars);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCurrent = true;
    function storeResult(result: Result | null): void {
      if (isCurrent) {
        setSettledQuery({ query, result });
      }
    }
    query().then(storeResult, () => storeResult(null));
    return () => {
      isCurrent = false;
    };
  }, [query, isEnabled, refreshCount]);

  if (!isEnabled) {
    return { status: 'disabled', result: null };
  }
  const result = settledQuery?.result ?? null;
  if (settledQuery?.query !== query) {
    return { status: 'loading', result };
  }
  return { status: result === null ? 'error' : 'success', result };
}
