import { getMonthKey, getMonthStart, type AgendaDay, type LocalDate } from '@weeklane/domain';
import { createContext, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { useRequiredContext } from '../../context/useRequiredContext';
import { DayCell } from '../calendar/DayCell';

interface MonthGridProps {
  /** The whole weeks that cover the month of `selectedDate`. */
  days: AgendaDay[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

const MONDAY = 1;

/** Calendar reads its theme only on mount, so the theme holds no color that depends on the color scheme. */
const CALENDAR_THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** Calendar passes no custom props to its `dayComponent`. */
const MonthGridContext = createContext<MonthGridProps | null>(null);

function MonthGridDay({ date }: { date?: DateData }): ReactElement | null {
  const { days, selectedDate, onSelect } = useRequiredContext(MonthGridContext, 'MonthGridContext');
  const day = days.find((candidate) => candidate.date === date?.dateString);
  if (!day) {
    return null;
  }
  return (
    <DayCell
      day={day}
      isSelected={day.date === selectedDate}
      isOutsideMonth={getMonthKey(day.date) !== getMonthKey(selectedDate)}
      onSelect={onSelect}
    />
  );
}

function EmptyHeader(): null {
  return null;
}

/** The days read MonthGridContext, so the calendar around them renders only for a new month. */
const MonthCalendar = memo(function MonthCalendar({ monthStart }: { monthStart: LocalDate }): ReactElement {
  // Without the key, Calendar would change its month one render after `days`.
  return (
    <Calendar
      key={monthStart}
      current={monthStart}
      firstDay={MONDAY}
      theme={CALENDAR_THEME}
      customHeader={EmptyHeader}
      dayComponent={MonthGridDay}
      style={styles.calendar}
    />
  );
});

export function MonthGrid(props: MonthGridProps): ReactElement {
  return (
    <MonthGridContext value={props}>
      <MonthCalendar monthStart={getMonthStart(props.selectedDate)} />
    </MonthGridContext>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
