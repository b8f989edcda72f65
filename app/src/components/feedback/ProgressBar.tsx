import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { radius } from '../../styles/tokens';

/** Decorative: the text beside it states the value. `progress` is from 0 to 1. */
export function ProgressBar({ progress }: { progress: number }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: withTiming(progress) }] }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    track: { height: 6, borderRadius: radius.full, backgroundColor: colors.outline, overflow: 'hidden' },
    fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
  });
}
