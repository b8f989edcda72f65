import { getWeekRange, isDateInRange, type LocalDate } from '@weeklane/domain';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PeriodControls } from '../../components/calendar/PeriodControls';
import { SwipePager } from '../../components/calendar/SwipePager';
import { WeekdayLabels } from '../../components/calendar/WeekdayLabels';
import { WeekStrip } from '../../components/calendar/WeekStrip';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { QuickEventSheet } from '../../components/events/QuickEventSheet';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { PlanWeekButton } from '../../components/planner/PlanWeekButton';
import { EmptyWeek } from '../../components/schedule/EmptyWeek';
import { Timeline, type TimelineHandle } from '../../components/schedule/Timeline';
import { useAccountTime } from '../../context/TimeContext';
import { useSelectedDate } from '../../hooks/calendar/useSelectedDate';
import { useWeekSchedule } from '../../hooks/calendar/useWeekSchedule';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { spacing } from '../../styles/tokens';

const DEADLINE_FILTER_OPTIONS = [
  { value: 'all', label: 'All deadlines' },
  { value: 'own', label: 'Only mine' },
] as const;

export function ScheduleScreen(): ReactElement {
  const { formatter, today } = useAccountTime();
  const { selectedDate, selectDate, changeWeek } = useSelectedDate();
  const weekRange = getWeekRange(selectedDate);
  const {
    days,
    rows,
    isEmpty,
    hasHiddenDeadlines,
    areDeviceEventsLoaded,
    pullToRefresh,
    deadlineFilter,
    setDeadlineFilter,
  } = useWeekSchedule(weekRange);
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  const [isAddingEvent, setIsAddingEvent] = useState(false);
  const timelineRef = useRef<TimelineHandle>(null);
  // Timeline computes its initial scroll index once, so the rows before `selectedDate` must be final when it mounts.
  const areEarlierRowsLoaded = areDeviceEventsLoaded || selectedDate === weekRange.firstDate;
  const isLoaded = hasCompleteCopy && areEarlierRowsLoaded;

  function showDate(date: LocalDate): void {
    selectDate(date);
    timelineRef.current?.scrollToDate(date);
  }

  const weekControls = (
    <PeriodControls
      periodName="week"
      hasTodayButton={!isDateInRange(today, weekRange)}
      onTodayPress={() => selectDate(today)}
      onPageChange={changeWeek}
    />
  );

  return (
    <Screen
      header={<TabHeader title="Schedule" subtitle={formatter.formatDateRange(weekRange)} actions={weekControls} />}
    >
      <View style={styles.controls}>
        <SwipePager pageDate={weekRange.firstDate} onPageChange={changeWeek}>
          <WeekdayLabels />
          <WeekStrip days={days} selectedDate={selectedDate} onSelect={showDate} />
        </SwipePager>
        <SegmentedControl
          label="Deadlines"
          options={DEADLINE_FILTER_OPTIONS}
          value={deadlineFilter}
          onChange={setDeadlineFilter}
        />
      </View>
      {!isLoaded && (
        <ScrollContent>
          <Skeleton />
        </ScrollContent>
      )}
      {isLoaded && isEmpty && (
        <EmptyWeek
          hasHiddenDeadlines={hasHiddenDeadlines}
          pullToRefresh={pullToRefresh}
          onShowAllDeadlines={() => setDeadlineFilter('all')}
          onAddEvent={() => setIsAddingEvent(true)}
        />
      )}
      {isLoaded && !isEmpty && (
        <Timeline
          key={`${today}:${weekRange.firstDate}:${deadlineFilter}`}
          ref={timelineRef}
          rows={rows}
          pullToRefresh={pullToRefresh}
          initialDate={selectedDate}
          onTopDateChange={selectDate}
          onNextWeekPress={() => changeWeek(1)}
        />
      )}
      <PlanWeekButton />
      {isAddingEvent && (
        <QuickEventSheet initialDate={selectedDate} onSubmit={selectDate} onClose={() => setIsAddingEvent(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
