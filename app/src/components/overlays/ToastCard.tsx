import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Toast } from '../../context/ToastContext';
import { useLineLimit } from '../../hooks/layout/useLineLimit';
import type { Theme } from '../../styles/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const ACTIVATION_DISTANCE = 12;
const DISMISSAL_DISTANCE = 64;

/** A horizontal swipe dismisses it, to uncover the content below before its timeout. */
export function ToastCard({ toast, onDismiss }: { toast: Toast; onDismiss: () => void }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const lineLimit = useLineLimit(4);
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const swipeGesture = Gesture.Pan()
    .withTestId('toast-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= DISMISSAL_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        offsetX.set(withTiming(0));
      }
    });

  function runAction(): void {
    onDismiss();
    toast.action?.onPress();
  }

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View onAccessibilityEscape={onDismiss} style={[styles.card, offsetStyle]}>
        <Text role="alert" color="onInverseSurface" numberOfLines={lineLimit} style={styles.message}>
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
    </GestureDetector>
  );
}

function createStyles({ colors, raisedShadow }: Theme) {
  return StyleSheet.create({
    card: {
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
