import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  useSharedValue,
  withTiming,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TOUCH_TARGET } from '../../styles/tokens';
import { findTargetIndex, getSlotOffset } from './reorderGeometry';

export type ScrollRef = AnimatedRef<KeyboardAwareScrollViewRef>;

interface ChecklistDragOptions {
  itemIds: string[];
  scrollRef: ScrollRef;
  scrollY: SharedValue<number>;
  isDragging: boolean;
  onLift: () => void;
  /** Called when the row has settled. The indexes are equal for a cancelled drag. */
  onDrop: (sourceIndex: number, targetIndex: number) => void;
}

interface ActiveDrag {
  sourceIndex: number;
  rowHeights: number[];
  startScrollY: number;
}

export interface ChecklistDrag {
  activeDrag: SharedValue<ActiveDrag | null>;
  /** The dragged row's distance from its position in the layout. */
  offsetY: SharedValue<number>;
  targetIndex: SharedValue<number>;
  setRowHeight: (itemId: string, height: number) => void;
  createGesture: (index: number) => PanGesture;
}

export const ROW_ANIMATION = { duration: 150 };

/** Below the scroll view's own threshold, so that a pan on the handle drags the row instead of scrolling. */
const ACTIVATION_DISTANCE = 4;

/** Fractions of the window height. The top one includes the header, and the bottom one the comment composer. */
const TOP_SCROLL_EDGE = 0.25;
const BOTTOM_SCROLL_EDGE = 0.79;
const SCROLL_POINTS_PER_MS = 0.5;

/** Runs one drag on the UI thread. The rows keep their offsets after `onDrop`, so the caller must then remount. */
export function useChecklistDrag({
  itemIds,
  scrollRef,
  scrollY,
  isDragging,
  onLift,
  onDrop,
}: ChecklistDragOptions): ChecklistDrag {
  const windowHeight = useWindowDimensions().height;
  const heightsByItemId = useSharedValue<Record<string, number>>({});
  const activeDrag = useSharedValue<ActiveDrag | null>(null);
  const pointer = useSharedValue<{ translationY: number; absoluteY: number } | null>(null);
  const offsetY = useSharedValue(0);
  const targetIndex = useSharedValue(0);

  function moveRow({ rowHeights, sourceIndex, startScrollY }: ActiveDrag, translationY: number): void {
    'worklet';
    const minOffset = getSlotOffset(rowHeights, sourceIndex, 0);
    const maxOffset = getSlotOffset(rowHeights, sourceIndex, rowHeights.length - 1);
    offsetY.set(clamp(translationY + scrollY.get() - startScrollY, minOffset, maxOffset));
    targetIndex.set(findTargetIndex(rowHeights, sourceIndex, offsetY.get()));
  }

  function settleRow({ rowHeights, sourceIndex }: ActiveDrag, finalIndex: number): void {
    'worklet';
    pointer.set(null);
    targetIndex.set(finalIndex);
    offsetY.set(
      withTiming(getSlotOffset(rowHeights, sourceIndex, finalIndex), ROW_ANIMATION, () => {
        scheduleOnRN(onDrop, sourceIndex, finalIndex);
      }),
    );
  }

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const drag = activeDrag.get();
    const position = pointer.get();
    if (!drag || !position) {
      return;
    }
    const distance = SCROLL_POINTS_PER_MS * (timeSincePreviousFrame ?? 0);
    if (position.absoluteY < windowHeight * TOP_SCROLL_EDGE && targetIndex.get() > 0) {
      scrollTo(scrollRef, 0, scrollY.get() - distance, false);
    } else if (
      position.absoluteY > windowHeight * BOTTOM_SCROLL_EDGE &&
      targetIndex.get() < drag.rowHeights.length - 1
    ) {
      scrollTo(scrollRef, 0, scrollY.get() + distance, false);
    }
    moveRow(drag, position.translationY);
  }, false);
  useEffect(() => autoScroll.setActive(isDragging), [autoScroll, isDragging]);

  /** While one row is being dragged, the gestures of the other rows have no effect. */
  function createGesture(index: number): PanGesture {
    return Gesture.Pan()
      .withTestId(`checklist-drag-${index}`)
      .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onStart(() => {
        if (activeDrag.get() === null) {
          const rowHeights = itemIds.map((itemId) => heightsByItemId.get()[itemId] ?? MIN_TOUCH_TARGET);
          targetIndex.set(index);
          activeDrag.set({ sourceIndex: index, rowHeights, startScrollY: scrollY.get() });
          scheduleOnRN(onLift);
        }
      })
      .onUpdate(({ translationY, absoluteY }) => {
        const drag = activeDrag.get();
        if (drag?.sourceIndex === index) {
          pointer.set({ translationY, absoluteY });
          moveRow(drag, translationY);
        }
      })
      .onEnd((_event, isReleased) => {
        const drag = activeDrag.get();
        if (drag?.sourceIndex === index) {
          settleRow(drag, isReleased ? targetIndex.get() : index);
        }
      });
  }

  function setRowHeight(itemId: string, height: number): void {
    heightsByItemId.modify((heights) => {
      'worklet';
      return { ...heights, [itemId]: height };
    });
  }

  return { activeDrag, offsetY, targetIndex, setRowHeight, createGesture };
}
