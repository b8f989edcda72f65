import { useState, type ReactElement, type Ref } from 'react';
import type { View, ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const SHIFT_DURATION_MS = 180;

interface CardCellProps extends ViewProps {
  index: number;
  ref?: Ref<View>;
}

/**
 * FlashList's absolutely positioned container for one card. A cell whose index changes by one is making room for
 * another card, and slides. Any larger change means that the cell was recycled, and it must not cross the screen.
 */
export function CardCell({ index, style, ...viewProps }: CardCellProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [lastChange, setLastChange] = useState({ index, isShift: false });
  if (index !== lastChange.index) {
    setLastChange({ index, isShift: Math.abs(index - lastChange.index) === 1 });
  }
  const transitionDuration = lastChange.isShift && !isMotionReduced ? SHIFT_DURATION_MS : 0;

  return (
    <Animated.View
      {...viewProps}
      testID={`card-cell-${index}`}
      style={[style, { transitionProperty: 'top', transitionTimingFunction: 'ease-out', transitionDuration }]}
    />
  );
}
