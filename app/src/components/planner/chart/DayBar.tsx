import type { DayAvailability } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme, useThemedStyles } from '../../../context/ThemeContext';
import { useAccountTime } from '../../../context/TimeContext';
import { formatDuration } from '../../../services/formatting/formatDuration';
import type { ColorName, Theme } from '../../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../../../styles/tokens';
import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import { Touchable } from '../../primitives/Touchable';

const CHART_HEIGHT = 80;
const SEGMENT_GAP = 1.5;

interface DayBarProps {
  day: DayAvailability;
  suggestedMinutes: number;
  /** The minute count that fills CHART_HEIGHT. */
  scaleMinutes: number;
  onToggle: () => void;
}

function BarSegment({ height, color }: { height: number; color: ColorName }): ReactElement {
  const { colors } = useTheme();
  const heightStyle = useAnimatedStyle(() => ({ height: withTiming(height) }));
  const colorStyle = {
    backgroundColor: colors[color],
    borderTopColor: colors.surface,
    borderTopWidth: height > 0 ? SEGMENT_GAP : 0,
  };
  return <Animated.View style={[colorStyle, heightStyle]} />;
}

/** A checkbox that includes the day in the plan. Its track is as tall as the day's remaining working time. */
export function DayBar({ day, suggestedMinutes, scaleMinutes, onToggle }: DayBarProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { today, formatter } = useAccountTime();
  const { date, isExcluded, workingMinutes, eventMinutes } = day;
  const taskMinutes = day.blockedMinutes + suggestedMinutes;
  const heightPerMinute = CHART_HEIGHT / scaleMinutes;
  const loadText = [
    `${formatDuration(eventMinutes)} of events`,
    `${formatDuration(taskMinutes)} of task time`,
    `${formatDuration(workingMinutes - eventMinutes - taskMinutes)} free`,
  ].join(', ');

  return (
    <Touchable
      role="checkbox"
      label={`${formatter.formatWeekday(date)}, ${isExcluded ? 'left out' : loadText}`}
      aria-checked={!isExcluded}
      onPress={onToggle}
      style={styles.column}
    >
      <View style={styles.plot}>
        {isExcluded ? (
          <View style={styles.excludedTrack}>
            <Icon name="minus" size={16} />
          </View>
        ) : (
          <View style={[styles.track, { height: workingMinutes * heightPerMinute }]}>
            <BarSegment height={taskMinutes * heightPerMinute} color="accent" />
            <BarSegment height={eventMinutes * heightPerMinute} color="onSurfaceVariant" />
          </View>
        )}
      </View>
      <Text
        variant={date === today ? 'captionStrong' : 'caption'}
        color={date === today ? 'onSurface' : 'onSurfaceVariant'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={isExcluded && styles.excludedLabel}
      >
        {date === today ? 'Today' : formatter.formatShortWeekday(date)}
      </Text>
    </Touchable>
  );
}

function createStyles({ colors }: Theme) {
  const trackShape = { width: 28, borderRadius: radius.small };
  return StyleSheet.create({
    column: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
    plot: { height: CHART_HEIGHT, justifyContent: 'flex-end' },
    track: { ...trackShape, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.outline },
    excludedTrack: {
      ...trackShape,
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.onSurfaceVariant,
    },
    excludedLabel: { textDecorationLine: 'line-through' },
  });
}
