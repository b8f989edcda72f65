import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import type { IconName } from '../../styles/icons';
import type { ColorName } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { GradientFill } from '../primitives/GradientFill';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

/** A screen has one `primary` button, for its main action. */
type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Hidden at a large font scale, where `label` needs the whole width. */
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when it needs more context. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onGradient' },
  secondary: { foreground: 'onSurface', background: 'surfaceVariant' },
  destructive: { foreground: 'danger', background: 'dangerContainer' },
  link: { foreground: 'accent' },
};

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', icon, isCompact, isBusy } = props;
  const { colors } = useTheme();
  const isLargeFontScale = useIsLargeFontScale();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={props.isDisabled}
      onPress={isBusy ? undefined : () => props.onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        variant === 'link' && styles.link,
        background && { backgroundColor: colors[background] },
        props.style,
      ]}
    >
      {variant === 'primary' && <GradientFill style={StyleSheet.absoluteFill} />}
      {isBusy ? (
        <ActivityIndicator color={colors[foreground]} aria-hidden />
      ) : (
        icon && !isLargeFontScale && <Icon name={icon} color={foreground} />
      )}
      <Text
        variant={variant === 'link' ? 'bodyStrong' : 'cardTitle'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.medium,
    overflow: 'hidden',
  },
  compact: { minHeight: MIN_TOUCH_TARGET },
  link: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
