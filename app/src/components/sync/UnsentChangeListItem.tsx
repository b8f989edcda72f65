import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { UnsentChangeRow } from '../../hooks/sync/useUnsentChangeRows';
import type { Theme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Section } from '../layout/Section';
import { ChangeSummary } from './ChangeSummary';
import { FailedChangeDetails } from './FailedChangeDetails';

export function UnsentChangeListItem({ row }: { row: UnsentChangeRow }): ReactElement {
  const styles = useThemedStyles(createStyles);
  if (row.kind === 'heading') {
    return (
      <View style={styles.heading}>
        <Section label={row.label} trailingLabel={String(row.changeCount)} />
      </View>
    );
  }
  return (
    <View style={styles.card}>
      <ChangeSummary entry={row.entry} />
      {/* The key closes the discard dialog when the list recycles this item for another change. */}
      {row.failedChange && <FailedChangeDetails key={row.entry.id} change={row.failedChange} />}
    </View>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    heading: { marginTop: spacing.lg },
    card: { ...card, gap: spacing.md, marginTop: spacing.sm, padding: spacing.md },
  });
}
