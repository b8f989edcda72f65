import type { TimelineRow } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/tokens';
import { MIN_ROW_HEIGHT } from '../agenda/agendaRowStyles';
import { Button } from '../controls/Button';
import { FLOATING_BUTTON_CLEARANCE } from '../controls/FloatingAddButton';

interface TimelineFooterProps {
  rows: TimelineRow[];
  listHeight: number;
  onNextWeekPress: () => void;
}

const MIN_FOOTER_HEIGHT = MIN_ROW_HEIGHT + FLOATING_BUTTON_CLEARANCE;

/** Is tall enough for the last day to scroll to the top. Otherwise FlashList pins the header of a day that cannot. */
export function TimelineFooter({ rows, listHeight, onNextWeekPress }: TimelineFooterProps): ReactElement {
  const lastDate = rows.at(-1)?.date;
  const lastDayItemCount = rows.filter((row) => row.kind === 'item' && row.date === lastDate).length;
  return (
    <View style={{ minHeight: Math.max(listHeight - lastDayItemCount * MIN_ROW_HEIGHT, MIN_FOOTER_HEIGHT) }}>
      <Button
        label="Show next week"
        icon="arrow-right"
        variant="link"
        onPress={onNextWeekPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginHorizontal: spacing.gutter },
});
