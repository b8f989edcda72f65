import type { SearchGroup, SearchResultKind } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Chip } from '../controls/Chip';
import { SEARCH_GROUP_LABELS } from './searchGroupLabels';

interface SearchFilterBarProps {
  groups: SearchGroup[];
  /** Null selects all groups. */
  selectedKind: SearchResultKind | null;
  onSelectKind: (kind: SearchResultKind | null) => void;
}

export function SearchFilterBar({ groups, selectedKind, onSelectKind }: SearchFilterBarProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Type of result"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All" role="radio" isSelected={selectedKind === null} onPress={() => onSelectKind(null)} />
      {groups.map(({ kind }) => (
        <Chip
          key={kind}
          label={SEARCH_GROUP_LABELS[kind]}
          role="radio"
          isSelected={kind === selectedKind}
          onPress={() => onSelectKind(kind)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
