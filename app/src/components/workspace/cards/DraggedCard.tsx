import { isTaskOverdue } from '@weeklane/domain';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { useThemedStyles } from '../../../context/ThemeContext';
import { useNow } from '../../../context/TimeContext';
import type { Point } from '../../../hooks/workspace/drag/dragGeometry';
import { SETTLE_DURATION_MS, type DragState } from '../../../hooks/workspace/drag/DragSession';
import { useCardDetails } from '../../../hooks/workspace/useCardDetails';
import { COLUMN_INSET } from '../../../hooks/workspace/useColumnPager';
import type { Theme } from '../../../styles/theme';
import { radius } from '../../../styles/tokens';
import { CardContent } from './CardContent';
import { createCardStyles } from './cardStyles';

interface DraggedCardProps {
  dragState: DragState;
  translation: SharedValue<Point>;
  /** The offset of the lists' viewports in the pager. */
  listTop: number;
}

const LIFTED_SCALE = 1.03;
const LIFTED_ROTATION_DEGREES = 2;

/** A Reanimated spring comes to rest after 1.5 times its `duration`. */
const SPRING_CONFIG = { duration: SETTLE_DURATION_MS / 1.5, dampingRatio: 0.85 };

/** A copy of the lifted card above the pager. It follows the pointer on the UI thread. */
export function DraggedCard({ dragState, translation, listTop }: DraggedCardProps): ReactElement {
  const { task, liftTop, settleTranslationY } = dragState;
  const cardStyles = useThemedStyles(createCardStyles);
  const styles = useThemedStyles(createStyles);
  const details = useCardDetails(task);
  const isOverdue = isTaskOverdue(task, useNow());
  const liftProgress = useSharedValue(0);
  const settleProgress = useSharedValue(0);
  const isReleased = settleTranslationY !== null;

  useEffect(() => {
    liftProgress.set(withSpring(isReleased ? 0 : 1, SPRING_CONFIG));
    if (isReleased) {
      settleProgress.set(withSpring(1, SPRING_CONFIG));
    }
  }, [isReleased, liftProgress, settleProgress]);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(settleProgress.get(), [0, 1], [translation.get().x, 0]) },
      { translateY: interpolate(settleProgress.get(), [0, 1], [translation.get().y, settleTranslationY ?? 0]) },
      { scale: interpolate(liftProgress.get(), [0, 1], [1, LIFTED_SCALE]) },
      { rotate: `${liftProgress.get() * LIFTED_ROTATION_DEGREES}deg` },
    ],
  }));
  const highlightStyle = useAnimatedStyle(() => ({ opacity: liftProgress.get() }));

  return (
    <Animated.View aria-hidden style={[cardStyles.cell, styles.overlay, { top: listTop + liftTop }, transformStyle]}>
      <View style={cardStyles.card}>
        <Animated.View style={[styles.highlight, highlightStyle]} />
        <CardContent task={task} details={details} isOverdue={isOverdue} />
      </View>
    </Animated.View>
  );
}

function createStyles({ colors, raisedShadow }: Theme) {
  return StyleSheet.create({
    overlay: { position: 'absolute', left: COLUMN_INSET, right: COLUMN_INSET, pointerEvents: 'none' },
    highlight: {
      position: 'absolute',
      inset: -1,
      borderWidth: 1,
      borderColor: colors.accent,
      borderRadius: radius.medium,
      boxShadow: raisedShadow,
    },
  });
}
