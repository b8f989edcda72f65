import { MAX_SEARCH_MATCH_COUNT, type SearchResult, type SearchResultKind } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { Section } from '../layout/Section';
import { Text } from '../primitives/Text';
import { SEARCH_GROUP_LABELS } from './searchGroupLabels';
import { SearchResultRow } from './SearchResultRow';
import type { SearchRow } from './searchRows';

interface SearchListItemProps {
  row: SearchRow;
  terms: string[];
  onOpenResult: (result: SearchResult) => void;
  onSelectKind: (kind: SearchResultKind) => void;
}

export function SearchListItem({ row, terms, onOpenResult, onSelectKind }: SearchListItemProps): ReactElement {
  if (row.type === 'result') {
    return <SearchResultRow result={row.result} terms={terms} onPress={() => onOpenResult(row.result)} />;
  }
  const { kind, results, matchCount } = row.group;
  const groupLabel = SEARCH_GROUP_LABELS[kind];
  const countText = matchCount === MAX_SEARCH_MATCH_COUNT ? `${matchCount}+` : `${matchCount}`;

  switch (row.type) {
    case 'header':
      return (
        <View style={styles.padded}>
          <Section label={groupLabel} trailingLabel={countText} />
        </View>
      );
    case 'showMore':
      return (
        <Button label={`Show more ${groupLabel.toLowerCase()}`} variant="link" onPress={() => onSelectKind(kind)} />
      );
    case 'limitNote':
      return (
        <Text variant="detail" color="onSurfaceVariant" isCentered style={styles.padded}>
          Showing {results.length} of {countText}. Add a word to narrow them down.
        </Text>
      );
  }
}

const styles = StyleSheet.create({
  padded: { paddingVertical: spacing.sm },
});
