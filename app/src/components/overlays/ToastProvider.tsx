import { useCallback, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext, type Toast } from '../../context/ToastContext';
import { spacing } from '../../styles/tokens';
import { ToastCard } from './ToastCard';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

/** Clears the tab bar and the floating button above it, so that a second tap on "+" never lands on Undo. */
const BOTTOM_CLEARANCE = 136;

/** Clears a composer that sits on the keyboard. */
const KEYBOARD_CLEARANCE = 84;

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const toastCountRef = useRef(0);
  const [toast, setToast] = useState<(Toast & { key: number }) | null>(null);

  // A new `key` replays the entering animation, so that a replacement with the same message is noticeable.
  const showToast = useCallback((newToast: Toast) => {
    toastCountRef.current += 1;
    setToast({ ...newToast, key: toastCountRef.current });
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardStickyView
        offset={{ opened: insets.bottom + BOTTOM_CLEARANCE - KEYBOARD_CLEARANCE }}
        style={[styles.host, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}
      >
        {toast && (
          <Animated.View key={toast.key} entering={FadeInDown} exiting={FadeOut}>
            <ToastCard toast={toast} onDismiss={() => setToast(null)} />
          </Animated.View>
        )}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, pointerEvents: 'box-none' },
});
