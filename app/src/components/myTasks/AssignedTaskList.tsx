import { buildAgendaTask, findLinkedTask } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountTime } from '../../context/TimeContext';
import { useData } from '../../hooks/data/useData';
import { usePullToRefresh } from '../../hooks/data/usePullToRefresh';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useBottomInset } from '../../hooks/device/useBottomInset';
import type { AssignedTaskRow } from '../../hooks/myTasks/useAssignedTaskRows';
import { spacing } from '../../styles/tokens';
import { AgendaTaskRow } from '../agenda/AgendaTaskRow';
import { FLOATING_BUTTON_CLEARANCE } from '../controls/FloatingAddButton';
import { Skeleton } from '../feedback/Skeleton';
import { VirtualList } from '../lists/VirtualList';
import { DuePeriodHeader } from './DuePeriodHeader';

interface AssignedTaskListProps {
  rows: AssignedTaskRow[];
  emptyState: ReactElement;
  header?: ReactElement;
}

/** Builds its own AgendaTask, so that only visible rows pay for the time zone conversion. */
function TaskRow({ taskId }: { taskId: string }): ReactElement | null {
  const { timeZone } = useAccountTime();
  const agendaTask = useData((data) => {
    const linkedTask = findLinkedTask(data, taskId);
    return linkedTask && buildAgendaTask(data, linkedTask.task, linkedTask.board, timeZone);
  });
  return agendaTask && <AgendaTaskRow agendaTask={agendaTask} isDateShown />;
}

function renderRow({ item: row }: { item: AssignedTaskRow }): ReactElement {
  return row.kind === 'task' ? (
    <TaskRow taskId={row.task.id} />
  ) : (
    <DuePeriodHeader period={row.period} taskCount={row.taskCount} />
  );
}

export function AssignedTaskList({ rows, emptyState, header }: AssignedTaskListProps): ReactElement {
  const hasCompleteCopy = useSyncStatus((status) => status.hasCompleteCopy);
  const pullToRefresh = usePullToRefresh();
  const paddingBottom = FLOATING_BUTTON_CLEARANCE + useBottomInset();

  return (
    <VirtualList
      {...pullToRefresh}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={renderRow}
      isAnimated
      contentContainerStyle={[styles.list, { paddingBottom }]}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.emptyState}>{hasCompleteCopy ? emptyState : <Skeleton />}</View>}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  emptyState: { paddingTop: spacing.md },
});
