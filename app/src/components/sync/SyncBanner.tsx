import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import type { Theme } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

export function SyncBanner(): ReactElement | null {
  const styles = useThemedStyles(createStyles);
  const isOffline = useSyncStatus((status) => status.connection === 'offline');
  if (!isOffline) {
    return null;
  }
  return (
    <View role="status" accessible style={styles.banner}>
      <Icon name="cloud-off-outline" size={17} color="warning" />
      <Text variant="detailStrong" color="warning" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        Offline – changes will sync
      </Text>
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: 32,
      backgroundColor: colors.warningContainer,
    },
  });
}
