import type { Task } from '@weeklane/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData } from '../../../hooks/data/useData';
import { spacing } from '../../../styles/tokens';
import { Pill } from '../../primitives/Pill';
import { Text } from '../../primitives/Text';

interface TaskSummaryProps {
  task: Task;
  detail: string;
  leading?: ReactNode;
  /** Replaces the board's pill. */
  trailing?: ReactNode;
}

export function TaskSummary({ task, detail, leading, trailing }: TaskSummaryProps): ReactElement {
  const board = useData((data) => data.boards.get(task.boardId));
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {task.title}
        </Text>
        <Text variant="detail" color="onSurfaceVariant" isTabular>
          {detail}
        </Text>
      </View>
      <View style={styles.trailing}>{trailing ?? (board && <Pill label={board.name} tone={board.color} />)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  labels: { flex: 1 },
  trailing: { flexDirection: 'row', maxWidth: '38%' },
});
