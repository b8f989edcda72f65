import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useThemedStyles } from '../../context/ThemeContext';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { useCompletionSummary } from '../../hooks/profile/useCompletionSummary';
import type { Theme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Text } from '../primitives/Text';
import { RowDivider } from '../rows/RowDivider';
import { CompletionChart } from './CompletionChart';

function PeriodCount({ label, taskCount }: { label: string; taskCount: number }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const style = useIsLargeFontScale() ? styles.periodRow : styles.periodColumn;
  return (
    <View accessible aria-label={`${label}, ${taskCount} completed`} style={style}>
      <Text variant="title" isCentered isTabular>
        {taskCount}
      </Text>
      <Text variant="detail" color="onSurfaceVariant" isCentered>
        {label}
      </Text>
    </View>
  );
}

export function CompletionStats(): ReactElement {
  const styles = useThemedStyles(createStyles);
  const summary = useCompletionSummary();
  const isLargeFontScale = useIsLargeFontScale();
  const divider = isLargeFontScale ? <RowDivider /> : <View style={styles.columnDivider} />;
  return (
    <View style={styles.stats}>
      <Text variant="label" color="onSurfaceVariant" role="heading" isCentered>
        Completed tasks
      </Text>
      <View style={[styles.periods, !isLargeFontScale && styles.periodColumns]}>
        <PeriodCount label="Last 7 days" taskCount={summary.last7DaysCount} />
        {divider}
        <PeriodCount label="Last 30 days" taskCount={summary.last30DaysCount} />
        {divider}
        <PeriodCount label="All time" taskCount={summary.allTimeCount} />
      </View>
      {summary.allTimeCount > 0 ? (
        <CompletionChart days={summary.days} />
      ) : (
        <Text variant="detail" color="onSurfaceVariant" isCentered>
          Move a task to Done to start your chart.
        </Text>
      )}
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    stats: { gap: spacing.xs },
    periods: { marginBottom: spacing.sm },
    periodColumns: { flexDirection: 'row' },
    periodRow: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between' },
    periodColumn: { flex: 1, paddingHorizontal: spacing.xs },
    columnDivider: { width: 1, marginVertical: spacing.xs, backgroundColor: colors.outline },
  });
}
