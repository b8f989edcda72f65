import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { IconName } from '../../styles/icons';
import { getToneBackground, getToneForeground, type Tone } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  maxFontSizeMultiplier?: number;
}

export const Pill = memo(function Pill({
  label,
  tone = 'neutral',
  icon,
  maxFontSizeMultiplier,
}: PillProps): ReactElement {
  const backgroundColor = getToneBackground(useTheme(), tone);
  const color = getToneForeground(tone);
  return (
    <View style={[styles.pill, !icon && styles.shrinkable, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.shrinkable}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.full,
  },
  shrinkable: { flexShrink: 1 },
});
