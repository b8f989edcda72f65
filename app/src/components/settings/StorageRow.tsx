import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useUsedStorageBytes } from '../../hooks/settings/useUsedStorageBytes';
import { formatByteCount } from '../../services/formatting/formatByteCount';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { ListRow } from '../rows/ListRow';

const NEARLY_FULL_PERCENTAGE = 90;
const BAR_HEIGHT = 6;

export function StorageRow({ maxBytes }: { maxBytes: number }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const usedBytes = useUsedStorageBytes();
  const usedPercentage = Math.min((usedBytes / maxBytes) * 100, 100);

  return (
    <View>
      <ListRow
        icon="database-outline"
        label="Storage used"
        detail="On boards you own"
        value={`${formatByteCount(usedBytes)} of ${formatByteCount(maxBytes)}`}
      />
      <View style={styles.track}>
        {usedBytes > 0 && (
          <View
            style={[
              styles.fill,
              usedPercentage >= NEARLY_FULL_PERCENTAGE && styles.nearlyFullFill,
              { width: `${usedPercentage}%` },
            ]}
          />
        )}
      </View>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: {
      height: BAR_HEIGHT,
      marginBottom: spacing.md,
      borderRadius: radius.full,
      backgroundColor: colors.surfaceVariant,
    },
    fill: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.full, backgroundColor: colors.accent },
    nearlyFullFill: { backgroundColor: colors.warning },
  });
}
