import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import { spacing } from '../../styles/tokens';

/** Keeps the columns above the bottom safe area and, with `avoidsKeyboard`, above the keyboard. */
export function BottomSpacer({ avoidsKeyboard }: { avoidsKeyboard: boolean }): ReactElement {
  const bottomInset = useBottomInset();
  // The library reports the height as a translation, which is negative while the keyboard is open.
  const { height: keyboardTranslation } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, avoidsKeyboard ? -keyboardTranslation.get() : 0) + spacing.sm,
  }));
  return <Animated.View style={style} />;
}
