import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** -1 is the previous page and 1 the next. */
export type PageOffset = -1 | 1;

interface SwipePagerProps {
  onPageChange: (offset: PageOffset) => void;
  /** The current page. */
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 14;
const PAGE_CHANGE_DISTANCE = 56;
const FADE_DISTANCE = 200;
const DRAG_RATIO = 0.5;

/** A short, fast swipe counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.1;

/** Reports horizontal swipes, and leaves vertical ones to the list around it. */
export function SwipePager({ onPageChange, children }: SwipePagerProps): ReactElement {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(offsetX.get()) / FADE_DISTANCE, 1),
    transform: [{ translateX: offsetX.get() }],
  }));

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedDistance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(projectedDistance) >= PAGE_CHANGE_DISTANCE) {
        const pageOffset = projectedDistance < 0 ? 1 : -1;
        // The new page fades in from the side opposite to the swipe.
        offsetX.set(pageOffset * FADE_DISTANCE);
        scheduleOnRN(onPageChange, pageOffset);
      }
      offsetX.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
