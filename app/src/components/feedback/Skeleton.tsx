import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useThemedStyles } from '../../context/ThemeContext';
import type { Theme } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;

/** Placeholder cards, shown until the first download is complete. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.list, pulseStyle]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={styles.card}>
          <View style={[styles.bar, styles.titleBar]} />
          <View style={[styles.bar, styles.detailBar]} />
        </View>
      ))}
    </Animated.View>
  );
}

function createStyles({ colors, card }: Theme) {
  return StyleSheet.create({
    list: { gap: spacing.sm },
    card: { ...card, gap: spacing.md, padding: spacing.lg },
    bar: { borderRadius: radius.full, backgroundColor: colors.surfaceVariant },
    titleBar: { width: '70%', height: 14 },
    detailBar: { width: '40%', height: 10 },
  });
}
