import { RESTORE_PERIOD_DAYS, type Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import { useDeletedTasks } from '../../hooks/tasks/useDeletedTasks';
import { spacing } from '../../styles/tokens';
import { Button } from '../controls/Button';
import { EmptyState } from '../feedback/EmptyState';
import { Skeleton } from '../feedback/Skeleton';
import { ScrollContent } from '../layout/ScrollContent';
import { VirtualList } from '../lists/VirtualList';
import { Text } from '../primitives/Text';
import { DeletedTaskCard } from './DeletedTaskCard';

const RETENTION_MESSAGE = `Deleted tasks stay here for ${RESTORE_PERIOD_DAYS} days with their checklists and files, and are then erased.`;

export function DeletedTaskList({ board }: { board: Board }): ReactElement {
  const bottomInset = useBottomInset();
  const { tasks, errorMessage, loadTasks, restoreTask } = useDeletedTasks(board.id);

  if (!tasks) {
    return (
      <ScrollContent>
        {errorMessage ? (
          <EmptyState
            icon="cloud-off-outline"
            tone="warning"
            title="This list needs a connection"
            message={errorMessage}
          >
            <Button label="Try again" isCompact onPress={loadTasks} />
          </EmptyState>
        ) : (
          <Skeleton />
        )}
      </ScrollContent>
    );
  }
  if (tasks.length === 0) {
    return (
      <ScrollContent>
        <EmptyState icon="delete-empty-outline" title="Nothing to restore" message={RETENTION_MESSAGE} />
      </ScrollContent>
    );
  }
  return (
    <VirtualList
      data={tasks}
      keyExtractor={(task) => task.id}
      contentContainerStyle={{ padding: spacing.gutter, paddingBottom: spacing.gutter + bottomInset }}
      renderItem={({ item }) => (
        <DeletedTaskCard task={item} isReadOnly={board.archived} onRestore={() => restoreTask(item)} />
      )}
      isAnimated
      ListHeaderComponent={
        <Text variant="detail" color="onSurfaceVariant" style={styles.header}>
          {board.archived
            ? `${RETENTION_MESSAGE} They can’t be restored while the board is archived.`
            : RETENTION_MESSAGE}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
});
