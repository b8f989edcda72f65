import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toast, type ToastControls } from '../../context/ToastContext';
import { spacing } from '../../styles/tokens';
import { ToastCard } from './ToastCard';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Clears a footer button, a floating button or a composer. */
const DEFAULT_CLEARANCE = 84;

/** Clears the tab bar and the floating button above it, so that a second tap on "+" never lands on Undo. */
const RAISED_CLEARANCE = 136;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const toastCountRef = useRef(0);
  const [toast, setToast] = useState<(Toast & { key: number }) | null>(null);
  const [raiseCount, setRaiseCount] = useState(0);
  const bottom = insets.bottom + (raiseCount > 0 ? RAISED_CLEARANCE : DEFAULT_CLEARANCE);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (newToast) => {
        // A new `key` replays the entering animation, so that a replacement with the same message is noticeable.
        toastCountRef.current += 1;
        setToast({ ...newToast, key: toastCountRef.current });
      },
      dismissToast: () => setToast(null),
      raiseToast: () => {
        setRaiseCount((count) => count + 1);
        return () => setRaiseCount((count) => count - 1);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={controls}>
      {children}
      <KeyboardStickyView offset={{ opened: bottom - DEFAULT_CLEARANCE }} style={[styles.host, { bottom }]}>
        {toast && (
          <Animated.View key={toast.key} entering={FadeInDown} exiting={FadeOut}>
            <ToastCard toast={toast} onDismiss={controls.dismissToast} />
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, pointerEvents: 'box-none' },
});
