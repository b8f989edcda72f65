import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { GradientFill } from '../primitives/GradientFill';
import { Icon } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';

const BUTTON_SIZE = 56;

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.gutter;

export function FloatingAddButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const bottomInset = useBottomInset();
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.button, { marginBottom: bottomInset }]}>
      <GradientFill style={styles.fill}>
        <Icon name="plus" size={28} color="onGradient" />
      </GradientFill>
    </Touchable>
  );
}

function createStyles({ raisedShadow }: Theme) {
  return StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.gutter,
      bottom: spacing.gutter,
      borderRadius: radius.full,
      boxShadow: raisedShadow,
    },
    fill: {
      width: BUTTON_SIZE,
      height: BUTTON_SIZE,
      borderRadius: BUTTON_SIZE / 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
}
