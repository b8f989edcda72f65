import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import type { IconName } from '../../styles/icons';
import { getToneBackground, getToneForeground, type Tone } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing, typography } from '../../styles/tokens';
import { FirstLineIcon } from '../primitives/FirstLineIcon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  /** Shown beside the title, or under the text when there is a message or the font scale is large. */
  actions?: { label: string; accessibilityLabel?: string; onPress: () => void }[];
}

/** A tinted card for a status or for help. */
export function Banner({ tone, icon, title, message, actions = [] }: BannerProps): ReactElement {
  const backgroundColor = getToneBackground(useTheme(), tone);
  const color = getToneForeground(tone);
  const isLargeFontScale = useIsLargeFontScale();
  const hasActionRow = actions.length > 0 && (message !== undefined || isLargeFontScale);
  const actionButtons = actions.map(({ label, accessibilityLabel, onPress }) => (
    <Touchable key={label} label={accessibilityLabel ?? label} onPress={() => onPress()} style={styles.action}>
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  ));

  return (
    <View style={[styles.banner, { backgroundColor }]}>
      <View style={styles.icon}>
        <FirstLineIcon textVariant="bodyStrong" name={icon} color={color} />
      </View>
      <View style={[styles.body, hasActionRow && styles.bodyAboveActions]}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="detail" color={color}>
            {message}
          </Text>
        )}
        {hasActionRow && <View style={styles.actionRow}>{actionButtons}</View>}
      </View>
      {!hasActionRow && actionButtons}
    </View>
  );
}

/** Makes a banner of one line as high as its action. */
const VERTICAL_PADDING = (MIN_TOUCH_TARGET - typography.bodyStrong.lineHeight) / 2;

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radius.medium },
  icon: { paddingTop: VERTICAL_PADDING },
  body: { flex: 1, gap: 2, paddingVertical: VERTICAL_PADDING },
  bodyAboveActions: { paddingBottom: 0 },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
});
