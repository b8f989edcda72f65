import { memo, useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import { useOpenSearchResult } from '../../hooks/search/useOpenSearchResult';
import { useSearch } from '../../hooks/search/useSearch';
import { spacing } from '../../styles/tokens';
import { EmptyState } from '../feedback/EmptyState';
import { Skeleton } from '../feedback/Skeleton';
import { ScrollContent } from '../layout/ScrollContent';
import { SearchFilterBar } from './SearchFilterBar';
import { SearchListItem } from './SearchListItem';
import { listSearchRows, type SearchRow } from './searchRows';

function NoResults(): ReactElement {
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  return (
    <ScrollContent>
      {hasCompleteCopy ? (
        <EmptyState
          icon="magnify-remove-outline"
          title="Nothing found"
          message="Check the spelling, or try fewer words."
        />
      ) : (
        <Skeleton />
      )}
    </ScrollContent>
  );
}

/**
 * Memoized, so that a keystroke updates the field before the deferred `query` runs. React can discard a deferred
 * render, which rules out FlashList: it changes its layout state while it renders.
 */
export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactElement {
  const { terms, groups, selectedGroup, selectKind } = useSearch(query);
  const openResult = useOpenSearchResult(query);
  const bottomInset = useBottomInset();
  const listRef = useRef<FlatList<SearchRow>>(null);
  const selectedKind = selectedGroup?.kind ?? null;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, selectedKind]);

  if (groups.length === 0) {
    return <NoResults />;
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <SearchFilterBar groups={groups} selectedKind={selectedKind} onSelectKind={selectKind} />
      <FlatList
        ref={listRef}
        data={listSearchRows(selectedGroup ? [selectedGroup] : groups)}
        keyExtractor={(row) => row.key}
        renderItem={({ item }) => (
          <SearchListItem row={item} terms={terms} onOpenResult={openResult} onSelectKind={selectKind} />
        )}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: spacing.gutter + bottomInset }]}
      />
    </KeyboardAvoidingView>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { paddingHorizontal: spacing.gutter },
});
