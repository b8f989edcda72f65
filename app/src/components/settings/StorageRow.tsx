import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUsedStorageBytes } from '../../hooks/settings/useUsedStorageBytes';
import { formatByteCount } from '../../services/formatting/formatByteCount';
import { spacing } from '../../styles/tokens';
import { ProgressBar } from '../feedback/ProgressBar';
import { ListRow } from '../rows/ListRow';

/** Usage can exceed `maxBytes` after Pro has lapsed. */
export function StorageRow({ maxBytes }: { maxBytes: number }): ReactElement {
  const usedBytes = useUsedStorageBytes();
  return (
    <View style={styles.row}>
      <ListRow
        icon="database-outline"
        label="Storage used"
        detail="On boards you own"
        value={`${formatByteCount(usedBytes)} of ${formatByteCount(maxBytes)}`}
      />
      <ProgressBar progress={Math.min(usedBytes / maxBytes, 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
});
