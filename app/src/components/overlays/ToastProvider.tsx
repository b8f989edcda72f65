import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '../../context/ThemeContext';
import { ToastContext, type Toast } from '../../context/ToastContext';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Clears the tab bar and the floating button above it, so that a second tap on "+" never lands on Undo. */
const BOTTOM_CLEARANCE = 136;

/** Clears a composer that sits on the keyboard. */
const KEYBOARD_CLEARANCE = 84;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardStickyView
        offset={{ opened: insets.bottom + BOTTOM_CLEARANCE - KEYBOARD_CLEARANCE }}
        style={[styles.host, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}
      >
        {toast && (
          <Animated.View entering={FadeInDown} exiting={FadeOut} style={styles.toast}>
            <Text role="alert" color="onInverseSurface" numberOfLines={4} style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable label={toast.action.label} onPress={runAction} style={styles.action}>
                <Text variant="bodyStrong" color="inverseAccent">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

function createStyles({ colors, raisedShadow }: Theme) {
  return StyleSheet.create({
    host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, pointerEvents: 'box-none' },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.medium,
      backgroundColor: colors.inverseSurface,
      boxShadow: raisedShadow,
    },
    message: { flex: 1, marginVertical: 14 },
    action: {
      minHeight: MIN_TOUCH_TARGET,
      minWidth: MIN_TOUCH_TARGET,
      alignItems: 'flex-end',
      justifyContent: 'center',
    },
  });
}
