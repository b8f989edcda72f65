import type { BoardSummary } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_COLORS } from '../../config/taskLabels';
import { useTheme } from '../../context/ThemeContext';
import { radius } from '../../styles/tokens';

const STATUSES_BY_PROGRESS = ['done', 'review', 'in_progress', 'todo'] as const;

export function BoardProgressBar({ taskCounts }: Pick<BoardSummary, 'taskCounts'>): ReactElement {
  const { colors } = useTheme();
  const usedStatuses = STATUSES_BY_PROGRESS.filter((status) => taskCounts[status] > 0);
  return (
    <View style={[styles.bar, usedStatuses.length === 0 && { backgroundColor: colors.outline }]}>
      {usedStatuses.map((status) => (
        <View
          key={status}
          style={{
            flex: taskCounts[status],
            backgroundColor: colors[status === 'todo' ? 'outline' : STATUS_COLORS[status]],
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 6, borderRadius: radius.full, overflow: 'hidden' },
});
