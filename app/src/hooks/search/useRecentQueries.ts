import { foldText } from '@weeklane/domain';
import { z } from 'zod';
import type { Preference } from '../../store/PreferenceStore';
import { usePreference } from '../data/usePreference';

interface RecentQueries {
  /** Newest first. */
  queries: string[];
  addQuery: (query: string) => void;
  clearQueries: () => void;
}

const MAX_QUERY_COUNT = 5;
const RECENT_QUERIES: Preference<string[]> = {
  key: 'recentSearchQueries',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function useRecentQueries(): RecentQueries {
  const [queries, setQueries] = usePreference(RECENT_QUERIES);

  function addQuery(query: string): void {
    const otherQueries = queries.filter((otherQuery) => foldText(otherQuery) !== foldText(query));
    setQueries([query, ...otherQueries].slice(0, MAX_QUERY_COUNT));
  }

  return { queries, addQuery, clearQueries: () => setQueries([]) };
}
