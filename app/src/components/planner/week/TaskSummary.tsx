import type { Task } from '@weeklane/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData } from '../../../hooks/data/useData';
import { useIsLargeFontScale } from '../../../hooks/layout/useIsLargeFontScale';
import { useLineLimit } from '../../../hooks/layout/useLineLimit';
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
  const isLargeFontScale = useIsLargeFontScale();
  const titleLineLimit = useLineLimit(2);
  const accessory = trailing ?? (board && <Pill label={board.name} tone={board.color} />);

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.labels}>
        <Text variant="bodyStrong" numberOfLines={titleLineLimit}>
          {task.title}
        </Text>
        <Text variant="detail" color="onSurfaceVariant" isTabular>
          {detail}
        </Text>
        {isLargeFontScale && <View style={styles.footer}>{accessory}</View>}
      </View>
      {!isLargeFontScale && <View style={styles.trailing}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  labels: { flex: 1 },
  footer: { flexDirection: 'row', marginTop: spacing.xs },
  trailing: { flexDirection: 'row', maxWidth: '38%' },
});
