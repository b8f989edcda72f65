import { getSearchIndex } from '@weeklane/domain';
import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';

/** Builds the index after the screen's first commit, so that it delays neither that commit nor the first keystroke. */
export function usePreloadSearchIndex(): void {
  const { data } = useSession().engine.database;

  useEffect(() => {
    const timeoutId = setTimeout(() => getSearchIndex(data), 0);
    return () => clearTimeout(timeoutId);
  }, [data]);
}
