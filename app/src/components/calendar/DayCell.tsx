import { getDayOfMonth, type AgendaDay, type LocalDate } from '@weeklane/domain';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { listItemCounts } from '../../services/formatting/agendaText';
import type { ColorName } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, radius } from '../../styles/tokens';
import { listDotColors } from '../agenda/agendaColors';
import { GradientFill } from '../primitives/GradientFill';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface DayCellProps {
  day: AgendaDay;
  isSelected: boolean;
  isOutsideMonth?: boolean;
  onSelect: (date: LocalDate) => void;
}

export const DAY_CELL_HEIGHT = MIN_TOUCH_TARGET;
const CIRCLE_SIZE = 30;
const DOT_SIZE = 5;

function getNumberColor({ isSelected, isOutsideMonth }: DayCellProps, isToday: boolean): ColorName {
  if (isSelected) {
    return 'onGradient';
  }
  if (isToday) {
    return 'accent';
  }
  return isOutsideMonth ? 'onSurfaceVariant' : 'onSurface';
}

export const DayCell = memo(function DayCell(props: DayCellProps): ReactElement {
  const { day, isSelected, isOutsideMonth, onSelect } = props;
  const { colors } = useTheme();
  const { formatter, today } = useAccountTime();
  const now = useNow();
  const isToday = day.date === today;

  return (
    <Touchable
      label={[formatter.formatLongDate(day.date), ...listItemCounts(day.items)].join(', ')}
      accessibilityHint={isToday ? 'Today' : undefined}
      aria-selected={isSelected}
      onPress={() => onSelect(day.date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && { backgroundColor: colors.accentContainer }]}>
        {isSelected && <GradientFill style={StyleSheet.absoluteFill} />}
        <Text
          variant={isOutsideMonth ? 'detail' : 'bodyStrong'}
          color={getNumberColor(props, isToday)}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          isTabular
        >
          {getDayOfMonth(day.date)}
        </Text>
      </View>
      <View style={styles.dots}>
        {listDotColors(day.items, now).map((color, index) => (
          <View key={index} testID="day-dot" style={[styles.dot, { backgroundColor: colors[color] }]} />
        ))}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', gap: 1, height: DAY_CELL_HEIGHT, paddingTop: 3 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CIRCLE_SIZE / 2,
    overflow: 'hidden',
  },
  dots: { flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.full },
});
