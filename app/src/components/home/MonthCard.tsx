import { DAYS_PER_WEEK, getMonthStart, getWeekRange, isDateInRange, type AgendaDay } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useThemedStyles } from '../../context/ThemeContext';
import { useAccountTime } from '../../context/TimeContext';
import { useMonthCollapse } from '../../hooks/calendar/useMonthCollapse';
import type { DateSelection } from '../../hooks/calendar/useSelectedDate';
import type { Theme } from '../../styles/theme';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_TARGET, radius, spacing } from '../../styles/tokens';
import { DAY_CELL_HEIGHT } from '../calendar/DayCell';
import { PeriodControls } from '../calendar/PeriodControls';
import { SwipePager } from '../calendar/SwipePager';
import { WeekdayLabels } from '../calendar/WeekdayLabels';
import { WeekStrip } from '../calendar/WeekStrip';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { MonthGrid } from './MonthGrid';

/** The month of the selected date. Its title collapses it to that date's week, which leaves more room for the list. */
export function MonthCard({ days, selection }: { days: AgendaDay[]; selection: DateSelection }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const { formatter, today } = useAccountTime();
  const [isCollapsed, setIsCollapsed] = useMonthCollapse();
  const { selectedDate, selectDate } = selection;
  const periodName = isCollapsed ? 'week' : 'month';
  const changePeriod = isCollapsed ? selection.changeWeek : selection.changeMonth;
  const weekRange = getWeekRange(selectedDate);
  const title = formatter.formatMonth(selectedDate);
  const gridHeight = (isCollapsed ? 1 : days.length / DAYS_PER_WEEK) * DAY_CELL_HEIGHT;
  const gridStyle = useAnimatedStyle(() => ({ height: withTiming(gridHeight) }));

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Touchable
          label={title}
          aria-expanded={!isCollapsed}
          onPress={() => setIsCollapsed(!isCollapsed)}
          style={styles.titleButton}
        >
          <Text variant="section" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.title}>
            {title}
          </Text>
          <Icon name={isCollapsed ? 'menu-down' : 'menu-up'} size={22} />
        </Touchable>
        <PeriodControls
          periodName={periodName}
          hasTodayButton={selectedDate !== today}
          onTodayPress={() => selectDate(today)}
          onPageChange={changePeriod}
        />
      </View>
      <WeekdayLabels />
      <Animated.View style={gridStyle}>
        <SwipePager
          key={periodName}
          pageDate={isCollapsed ? weekRange.firstDate : getMonthStart(selectedDate)}
          onPageChange={changePeriod}
        >
          {isCollapsed ? (
            <WeekStrip
              days={days.filter((day) => isDateInRange(day.date, weekRange))}
              selectedDate={selectedDate}
              onSelect={selectDate}
            />
          ) : (
            <MonthGrid days={days} selectedDate={selectedDate} onSelect={selectDate} />
          )}
        </SwipePager>
      </Animated.View>
    </View>
  );
}

function createStyles({ card }: Theme) {
  return StyleSheet.create({
    card: {
      ...card,
      padding: spacing.xs,
      borderRadius: radius.large,
      overflow: 'hidden',
    },
    header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
    titleButton: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
    title: { flexShrink: 1 },
  });
}
