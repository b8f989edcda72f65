import type { TaskStatus } from '@weeklane/domain';
import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { DragControls } from './useCardDrag';

const LONG_PRESS_DURATION_MS = 300;

/**
 * The gesture belongs to a column's viewport and not to a card, because FlashList recycles a card's view when it
 * scrolls out of sight or changes column. Movement before the long press fails the gesture, so a swipe scrolls.
 */
export function useDragGesture(status: TaskStatus, controls: DragControls, isEnabled: boolean): PanGesture {
  return useMemo(() => {
    const { translation, gestureStatus, liftCard, moveCard, releaseCard } = controls;
    return Gesture.Pan()
      .withTestId(`card-drag-${status}`)
      .enabled(isEnabled)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart(({ x, y }) => {
        if (gestureStatus.get() === null) {
          gestureStatus.set(status);
          translation.set({ x: 0, y: 0 });
          scheduleOnRN(liftCard, status, { x, y });
        }
      })
      .onUpdate(({ translationX: x, translationY: y }) => {
        if (gestureStatus.get() === status) {
          translation.set({ x, y });
          scheduleOnRN(moveCard, { x, y });
        }
      })
      .onEnd((_, isDrop) => {
        if (gestureStatus.get() === status) {
          gestureStatus.set(null);
          scheduleOnRN(releaseCard, isDrop);
        }
      });
  }, [status, controls, isEnabled]);
}
