import type { AgendaDay } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountTime } from '../../context/TimeContext';
import { listItemCounts } from '../../services/formatting/agendaText';
import { spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';

export function DayHeading({ date, items }: AgendaDay): ReactElement {
  const { formatter } = useAccountTime();
  return (
    <View style={styles.row}>
      <Text variant="section" role="heading">
        {formatter.findRelativeDayName(date) ?? formatter.formatLongDate(date)}
      </Text>
      <Text variant="detail" color="onSurfaceVariant">
        {listItemCounts(items).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
