import { useDeferredValue, useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { RecentSearches } from '../../components/search/RecentSearches';
import { SearchHeader } from '../../components/search/SearchHeader';
import { SearchResults } from '../../components/search/SearchResults';
import { usePreloadSearchIndex } from '../../hooks/search/usePreloadSearchIndex';

export function SearchScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  usePreloadSearchIndex();

  return (
    <Screen header={<SearchHeader query={query} onChangeQuery={setQuery} />}>
      {deferredQuery === '' ? <RecentSearches onSelectQuery={setQuery} /> : <SearchResults query={deferredQuery} />}
    </Screen>
  );
}
