import type { LocalDate } from '@weeklane/domain';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** -1 is the previous page and 1 the next. */
export type PageOffset = -1 | 1;

interface SwipePagerProps {
  /** The first date of the current page. A later page enters from the right, and an earlier one from the left. */
  pageDate: LocalDate;
  onPageChange: (offset: PageOffset) => void;
  /** The current page. */
  children: ReactNode;
}

const ACTIVATION_DISTANCE = 14;
const PAGE_CHANGE_DISTANCE = 56;
const FADE_DISTANCE = 200;
const ENTRY_DISTANCE = 80;
const DRAG_RATIO = 0.5;

/** A short, fast swipe counts as the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SECONDS = 0.1;

/** Reports horizontal swipes, and leaves vertical ones to the list around it. */
export function SwipePager({ pageDate, onPageChange, children }: SwipePagerProps): ReactElement {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(offsetX.get()) / FADE_DISTANCE, 1),
    transform: [{ translateX: offsetX.get() }],
  }));

  const previousPageDateRef = useRef(pageDate);
  useLayoutEffect(() => {
    if (pageDate !== previousPageDateRef.current) {
      const entryOffset = pageDate > previousPageDateRef.current ? ENTRY_DISTANCE : -ENTRY_DISTANCE;
      previousPageDateRef.current = pageDate;
      offsetX.set(withSequence(withTiming(entryOffset, { duration: 0 }), withTiming(0)));
    }
  }, [pageDate, offsetX]);

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedDistance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(projectedDistance) >= PAGE_CHANGE_DISTANCE) {
        scheduleOnRN(onPageChange, projectedDistance < 0 ? 1 : -1);
      }
      offsetX.set(withTiming(0));
    });

  return (
    <GestureDetector gesture={panGesture}>
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
