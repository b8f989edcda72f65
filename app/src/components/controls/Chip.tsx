import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import type { IconName } from '../../styles/icons';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a toggle, `button` for a chip that opens something. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const color = isSelected ? 'accent' : 'onSurface';
  const leadingIcon = icon ?? (isSelected && !trailingIcon ? 'check' : undefined);

  return (
    <Touchable
      label={accessibilityLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {leadingIcon && <Icon name={leadingIcon} size={17} color={isSelected ? 'accent' : 'onSurfaceVariant'} />}
        <Text variant="detailStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
      </View>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    touchTarget: {
      minHeight: MIN_TOUCH_TARGET,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingVertical: spacing.xs,
    },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      minWidth: MIN_TOUCH_TARGET,
      minHeight: 36,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.full,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
    label: { flexShrink: 1 },
  });
}
