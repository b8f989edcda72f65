import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { useSyncWarning } from '../../hooks/sync/useSyncWarning';
import { getToneBackground } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

export function SyncBanner(): ReactElement | null {
  const theme = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const { hasProfile } = useCurrentUser();
  const warning = useSyncWarning();
  if (!warning) {
    return null;
  }

  const { tone, icon, message, detail } = warning;
  // The UnsentChanges route is not registered during first run.
  const canOpenChanges = hasProfile && route.name !== 'UnsentChanges';
  const banner = (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: getToneBackground(theme, tone) }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="detailStrong" color={tone} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.message}>
        {message}
      </Text>
      {detail !== undefined && (
        <Text variant="detail" color={tone} isTabular maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {detail}
        </Text>
      )}
      {canOpenChanges && <Icon name="chevron-right" size={18} color={tone} />}
    </View>
  );

  return canOpenChanges ? (
    <Touchable
      label={detail ? `${message}, ${detail}` : message}
      accessibilityHint="Shows your unsent changes"
      onPress={() => navigation.navigate('UnsentChanges', undefined, { pop: true })}
    >
      {banner}
    </Touchable>
  ) : (
    banner
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
});
