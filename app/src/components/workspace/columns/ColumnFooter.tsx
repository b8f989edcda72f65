import { isFilterActive, RECENT_DONE_DAY_COUNT, type TaskStatus } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STATUS_LABELS } from '../../../config/taskLabels';
import type { BoardViewState } from '../../../hooks/workspace/useBoardView';
import { formatCount } from '../../../services/formatting/formatCount';
import { spacing } from '../../../styles/tokens';
import { Button } from '../../controls/Button';
import { Text } from '../../primitives/Text';
import { ColumnEmptyState } from './ColumnEmptyState';

interface ColumnFooterProps {
  status: TaskStatus;
  isEmpty: boolean;
  view: BoardViewState;
  /** Undefined on a read-only board. */
  onAddTask?: () => void;
}

export function ColumnFooter({ status, isEmpty, view, onAddTask }: ColumnFooterProps): ReactElement {
  const hasOlderTasks = status === 'done' && view.olderDoneCount > 0;
  const hasNoResults = isEmpty && isFilterActive(view.filter);

  return (
    <View style={styles.footer}>
      {isEmpty && <ColumnEmptyState status={status} hasNoResults={hasNoResults} isReadOnly={!onAddTask} />}
      {hasNoResults && <Button label="Clear filters" variant="link" onPress={view.clearFilter} />}
      {onAddTask && !hasNoResults && (
        <Button
          label="Add task"
          accessibilityLabel={`Add task to ${STATUS_LABELS[status]}`}
          icon="plus"
          variant="link"
          onPress={onAddTask}
          style={!isEmpty && styles.leadingButton}
        />
      )}
      {hasOlderTasks && (
        <View style={styles.olderTasks}>
          <Text variant="detail" color="onSurfaceVariant" isCentered>
            {`${formatCount(view.olderDoneCount, 'task')} finished more than ${RECENT_DONE_DAY_COUNT} days ago`}
          </Text>
          <Button label="Show older" icon="history" variant="link" onPress={view.showOlderDone} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  leadingButton: { justifyContent: 'flex-start', paddingHorizontal: spacing.sm },
  olderTasks: { paddingTop: spacing.md },
});
