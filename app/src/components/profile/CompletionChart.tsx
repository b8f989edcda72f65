import type { CompletionDay } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { useAccountTime } from '../../context/TimeContext';
import { spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 3;
/** Keeps a day with one task from filling the chart. */
const MIN_AXIS_TASK_COUNT = 2;

/** `ratio` is from 0 to 1. */
function ChartBar({ ratio }: { ratio: number }): ReactElement {
  const { colors } = useTheme();
  const height = MIN_BAR_HEIGHT + ratio * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height) }));
  return (
    <Animated.View style={[styles.bar, { backgroundColor: ratio > 0 ? colors.accent : colors.outline }, heightStyle]} />
  );
}

export function CompletionChart({ days }: { days: CompletionDay[] }): ReactElement {
  const { formatter } = useAccountTime();
  const axisTaskCount = Math.max(MIN_AXIS_TASK_COUNT, ...days.map((day) => day.taskCount));
  const dayDescriptions = days
    .filter((day) => day.taskCount > 0)
    .map((day) => `${day.taskCount} on ${formatter.formatShortDate(day.date)}`);
  const [firstDay] = days;

  return (
    <View accessible role="img" aria-label={`Tasks completed each day: ${dayDescriptions.join(', ') || 'none'}`}>
      <View style={styles.bars}>
        {days.map((day) => (
          <ChartBar key={day.date} ratio={day.taskCount / axisTaskCount} />
        ))}
      </View>
      <View style={styles.axis}>
        <Text variant="caption" color="onSurfaceVariant">
          {firstDay && formatter.formatShortDate(firstDay.date)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          Today
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  bar: { flex: 1, borderRadius: 2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
});
