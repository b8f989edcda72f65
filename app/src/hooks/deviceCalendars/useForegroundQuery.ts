import { useEffect, useReducer, useState } from 'react';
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
  rerunQuery: () => void;
}

/** Runs `query` when its identity changes and whenever the app returns to the foreground. */
export function useForegroundQuery<Result extends object>(
  query: Query<Result>,
  isEnabled: boolean,
): QueryState<Result> {
  const [settledQuery, setSettledQuery] = useState<SettledQuery<Result> | null>(null);
  const [rerunCount, rerunQuery] = useReducer((count: number) => count + 1, 0);

  useForegroundListener(rerunQuery);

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
  }, [query, isEnabled, rerunCount]);

  if (!isEnabled) {
    return { status: 'disabled', result: null, rerunQuery };
  }
  const result = settledQuery?.result ?? null;
  if (settledQuery?.query !== query) {
    return { status: 'loading', result, rerunQuery };
  }
  return { status: result === null ? 'error' : 'success', result, rerunQuery };
}
