import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming, type AnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 80;

interface ImageGestures {
  gesture: ComposedGesture;
  imageStyle: AnimatedStyle<ViewStyle>;
  onLayout: (event: LayoutChangeEvent) => void;
  toggleZoom: () => void;
}

/** Pinch and double tap zoom. A drag pans a zoomed image, and otherwise calls `onSwipe` with 1 (left) or -1 (right). */
export function useImageGestures(onSwipe: (indexOffset: number) => void): ImageGestures {
  const center = useSharedValue({ x: 0, y: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Clamps the offsets, so that the image's frame always covers the viewport. */
  function animateTo(targetScale: number, targetOffsetX: number, targetOffsetY: number): void {
    'worklet';
    const maxOffsetX = center.get().x * (targetScale - 1);
    const maxOffsetY = center.get().y * (targetScale - 1);
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(targetOffsetX, -maxOffsetX, maxOffsetX)));
    offsetY.set(withTiming(clamp(targetOffsetY, -maxOffsetY, maxOffsetY)));
  }

  function toggleZoomAt({ x, y }: { x: number; y: number }): void {
    'worklet';
    const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
    animateTo(targetScale, (center.get().x - x) * (targetScale - 1), (center.get().y - y) * (targetScale - 1));
  }

  const doubleTap = Gesture.Tap().numberOfTaps(2).onStart(toggleZoomAt);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const growthRatio = nextScale / scale.get() - 1;
      offsetX.set(offsetX.get() + (center.get().x + offsetX.get() - focalX) * growthRatio);
      offsetY.set(offsetY.get() + (center.get().y + offsetY.get() - focalY) * growthRatio);
      scale.set(nextScale);
    })
    .onEnd(() => animateTo(scale.get(), offsetX.get(), offsetY.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(scale.get() > 1 ? offsetY.get() + changeY : 0);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && scale.get() === 1 && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
      animateTo(scale.get(), offsetX.get(), offsetY.get());
    });

  const imageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    imageStyle,
    onLayout: ({ nativeEvent: { layout } }) => center.set({ x: layout.width / 2, y: layout.height / 2 }),
    toggleZoom: () => toggleZoomAt(center.get()),
  };
}
