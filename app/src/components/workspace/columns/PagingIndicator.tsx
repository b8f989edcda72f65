import type { ColumnDirection } from '@weeklane/domain';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../../context/ThemeContext';
import { PAGING_DELAY_MS } from '../../../hooks/workspace/drag/DragSession';

const ACTIVE_OPACITY = 0.45;
const TRANSPARENT_HEX_ALPHA = '00';

/** Highlights one side of the pager while a dragged card is about to page in that direction. */
export function PagingIndicator({ edge, isActive }: { edge: ColumnDirection; isActive: boolean }): ReactElement {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isActive ? ACTIVE_OPACITY : 0, { duration: PAGING_DELAY_MS / 2 }),
  }));

  return (
    <Animated.View style={[styles.indicator, styles[edge], fadeStyle]}>
      <LinearGradient
        colors={[colors.accent + TRANSPARENT_HEX_ALPHA, colors.accent]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, width: 40, pointerEvents: 'none' },
  previous: { left: 0, transform: [{ scaleX: -1 }] },
  next: { right: 0 },
});
