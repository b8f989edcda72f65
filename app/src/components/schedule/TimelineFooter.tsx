import type { TimelineRow } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MIN_ROW_HEIGHT } from '../agenda/agendaRowStyles';
import { Button } from '../controls/Button';

interface TimelineFooterProps {
  rows: TimelineRow[];
  listHeight: number;
  onNextWeekPress: () => void;
}

/** Is tall enough for the last day to scroll to the top. Otherwise FlashList pins the header of a day that cannot. */
export function TimelineFooter({ rows, listHeight, onNextWeekPress }: TimelineFooterProps): ReactElement {
  const lastDate = rows.at(-1)?.date;
  const lastDayItemCount = rows.filter((row) => row.kind === 'item' && row.date === lastDate).length;
  return (
    <View style={{ minHeight: Math.max(listHeight - lastDayItemCount * MIN_ROW_HEIGHT, MIN_ROW_HEIGHT) }}>
      <Button label="Show next week" icon="arrow-right" variant="link" onPress={onNextWeekPress} />
    </View>
  );
}
