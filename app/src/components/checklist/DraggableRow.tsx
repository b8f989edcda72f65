import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useThemedStyles } from '../../context/ThemeContext';
import { getRowShift } from '../../hooks/checklist/reorderGeometry';
import { ROW_ANIMATION, type ChecklistDrag } from '../../hooks/checklist/useChecklistDrag';
import type { Theme } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { AnimatedRow } from '../rows/AnimatedRow';

interface DraggableRowProps {
  itemId: string;
  index: number;
  drag: ChecklistDrag;
  children: ReactNode;
}

/** Follows the pointer while it is dragged, and moves aside while another row passes it. */
export function DraggableRow({ itemId, index, drag, children }: DraggableRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { activeDrag, offsetY, targetIndex, setRowHeight } = drag;

  const isLifted = useDerivedValue(() => activeDrag.get()?.sourceIndex === index);
  const shiftY = useDerivedValue(() => {
    const current = activeDrag.get();
    return current ? getRowShift(current.rowHeights, current.sourceIndex, targetIndex.get(), index) : 0;
  });
  const animatedShiftY = useDerivedValue(() => withTiming(shiftY.get(), ROW_ANIMATION));
  const stackingStyle = useAnimatedStyle(() => ({ zIndex: isLifted.get() ? 1 : 0 }));
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isLifted.get() ? offsetY.get() : animatedShiftY.get() }],
  }));
  const liftedSurfaceStyle = useAnimatedStyle(() => ({ opacity: isLifted.get() ? 1 : 0 }));

  // Two views, because a layout animation and an animated transform on one view overwrite each other.
  return (
    <AnimatedRow style={stackingStyle}>
      <Animated.View style={offsetStyle} onLayout={(event) => setRowHeight(itemId, event.nativeEvent.layout.height)}>
        <Animated.View style={[StyleSheet.absoluteFill, styles.liftedSurface, liftedSurfaceStyle]} />
        {children}
      </Animated.View>
    </AnimatedRow>
  );
}

function createStyles({ colors, raisedShadow }: Theme) {
  return StyleSheet.create({
    liftedSurface: {
      borderWidth: 1,
      borderColor: colors.accent,
      borderRadius: radius.medium,
      backgroundColor: colors.surface,
      boxShadow: raisedShadow,
      pointerEvents: 'none',
    },
  });
}
