import type { DuePeriod } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';

const PERIOD_HEADINGS: Record<DuePeriod, { label: string; color: ColorName }> = {
  overdue: { label: 'Overdue', color: 'danger' },
  today: { label: 'Today', color: 'accent' },
  thisWeek: { label: 'This week', color: 'onSurfaceVariant' },
  later: { label: 'Later', color: 'onSurfaceVariant' },
  noDate: { label: 'No date', color: 'onSurfaceVariant' },
};

export function DuePeriodHeader({ period, taskCount }: { period: DuePeriod; taskCount: number }): ReactElement {
  const { label, color } = PERIOD_HEADINGS[period];
  return (
    <View style={styles.header}>
      <Text variant="label" color={color} role="heading">
        {label}
      </Text>
      <Text variant="label" color={color} isTabular>
        {taskCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: spacing.md, paddingBottom: spacing.sm },
});
