import { parseSearchTerms, searchDataset, type SearchGroup, type SearchResultKind } from '@weeklane/domain';
import { useState } from 'react';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useData } from '../data/useData';

interface SearchState {
  terms: string[];
  groups: SearchGroup[];
  /** Undefined while all groups are shown, which includes a selected kind that has no match. */
  selectedGroup: SearchGroup | undefined;
  selectKind: (kind: SearchResultKind | null) => void;
}

const MAX_RESULTS_PER_GROUP = 50;

export function useSearch(query: string): SearchState {
  const now = useNow();
  const { today } = useAccountTime();
  const [selectedKind, selectKind] = useState<SearchResultKind | null>(null);
  const terms = parseSearchTerms(query);
  const groups = useData((data) => searchDataset(data, { terms, now, today, limit: MAX_RESULTS_PER_GROUP }));
  return { terms, groups, selectedGroup: groups.find((group) => group.kind === selectedKind), selectKind };
}
