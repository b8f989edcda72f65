import { getMonthGridRange, type AgendaItem } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AgendaEventRow } from '../../components/agenda/AgendaEventRow';
import { AgendaTaskRow } from '../../components/agenda/AgendaTaskRow';
import { FLOATING_BUTTON_CLEARANCE, FloatingAddButton } from '../../components/controls/FloatingAddButton';
import { CalendarAccessBanner } from '../../components/deviceCalendars/CalendarAccessBanner';
import { QuickEventSheet } from '../../components/events/QuickEventSheet';
import { DayHeading } from '../../components/home/DayHeading';
import { DeadlineBanners } from '../../components/home/DeadlineBanners';
import { EmptyDay } from '../../components/home/EmptyDay';
import { MonthCard } from '../../components/home/MonthCard';
import { TimeZoneBanner } from '../../components/home/TimeZoneBanner';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { VirtualList } from '../../components/lists/VirtualList';
import { InboxButton } from '../../components/notifications/InboxButton';
import { SearchButton } from '../../components/search/SearchButton';
import { useAccountTime } from '../../context/TimeContext';
import { useAgendaDays } from '../../hooks/calendar/useAgendaDays';
import { useSelectedDate } from '../../hooks/calendar/useSelectedDate';
import { spacing } from '../../styles/tokens';

function renderAgendaItem({ item }: { item: AgendaItem }): ReactElement {
  return item.kind === 'deadline' ? <AgendaTaskRow agendaTask={item.deadline} /> : <AgendaEventRow item={item} />;
}

export function HomeScreen(): ReactElement {
  const { formatter, today } = useAccountTime();
  const selection = useSelectedDate();
  const { selectedDate, selectDate } = selection;
  const { days, areDeviceEventsUnavailable, pullToRefresh } = useAgendaDays(getMonthGridRange(selectedDate));
  const items = days.find((day) => day.date === selectedDate)?.items ?? [];
  const [isAddingEvent, setIsAddingEvent] = useState(false);

  const headerActions = (
    <>
      <SearchButton />
      <InboxButton />
    </>
  );

  return (
    <Screen header={<TabHeader title="Home" subtitle={formatter.formatLongDate(today)} actions={headerActions} />}>
      <VirtualList
        {...pullToRefresh}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={renderAgendaItem}
        isAnimated
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <TimeZoneBanner />
            {areDeviceEventsUnavailable && <CalendarAccessBanner />}
            <MonthCard days={days} selection={selection} />
            <DeadlineBanners />
            <DayHeading date={selectedDate} items={items} />
          </View>
        }
        ListEmptyComponent={<EmptyDay date={selectedDate} onAddEvent={() => setIsAddingEvent(true)} />}
      />
      <FloatingAddButton label="New event" onPress={() => setIsAddingEvent(true)} />
      {isAddingEvent && (
        <QuickEventSheet initialDate={selectedDate} onSubmit={selectDate} onClose={() => setIsAddingEvent(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  listHeader: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
