import type { AgendaDay, LocalDate } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayCell } from './DayCell';

interface WeekStripProps {
  days: AgendaDay[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function WeekStrip({ days, selectedDate, onSelect }: WeekStripProps): ReactElement {
  return (
    <View style={styles.row}>
      {days.map((day) => (
        <View key={day.date} style={styles.column}>
          <DayCell day={day} isSelected={day.date === selectedDate} onSelect={onSelect} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
