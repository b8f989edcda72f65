import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import type { IconName } from '../../styles/icons';
import { getToneBackground, getToneForeground, type Tone } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface BannerButtonProps {
  tone: Tone;
  icon: IconName;
  title: string;
  /** Shown instead of `title` and `actionLabel`, for a banner that shares its row. */
  shortTitle?: string;
  /** A verb. Screen readers announce it before `title`. */
  actionLabel: string;
  onPress: () => void;
}

/** Unlike a Banner, it is one button. */
export function BannerButton({ tone, icon, title, shortTitle, actionLabel, onPress }: BannerButtonProps): ReactElement {
  const backgroundColor = getToneBackground(useTheme(), tone);
  const color = getToneForeground(tone);
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <Touchable label={`${actionLabel} ${title}`} onPress={() => onPress()} style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <Text variant="bodyStrong" color={color} style={styles.title}>
        {shortTitle ?? title}
      </Text>
      {isLargeFontScale || shortTitle !== undefined ? (
        <Icon name="chevron-right" color={color} />
      ) : (
        <Text variant="bodyStrong" color={color}>
          {actionLabel}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.medium,
  },
  title: { flex: 1 },
});
