import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, withTiming } from 'react-native-reanimated';
import { Icon } from '../primitives/Icon';

const ICON_SIZE = 22;
const UNCHECKED_SCALE = 0.5;
const FADE_CONFIG = { duration: 120 };
const SPRING_CONFIG = { duration: 250, dampingRatio: 0.45 };

/** The check mark springs in above the empty box. */
export function CheckboxIcon({ isChecked }: { isChecked: boolean }): ReactElement {
  const boxStyle = useAnimatedStyle(() => ({ opacity: withTiming(isChecked ? 0 : 1, FADE_CONFIG) }));
  const markStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isChecked ? 1 : 0, FADE_CONFIG),
    transform: [{ scale: withSpring(isChecked ? 1 : UNCHECKED_SCALE, SPRING_CONFIG) }],
  }));

  return (
    <View>
      <Animated.View style={boxStyle}>
        <Icon name="checkbox-blank-outline" size={ICON_SIZE} color="onSurfaceVariant" />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, markStyle]}>
        <Icon name="checkbox-marked" size={ICON_SIZE} color="accent" />
      </Animated.View>
    </View>
  );
}
