import { findMember, isTaskOverdue, TASK_STATUSES, type Member } from '@weeklane/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PRIORITY_BADGES, STATUS_LABELS } from '../../config/taskLabels';
import { useAccountTime, useNow } from '../../context/TimeContext';
import { useData } from '../../hooks/data/useData';
import { useIsLargeFontScale } from '../../hooks/layout/useIsLargeFontScale';
import { useTaskActions } from '../../hooks/tasks/useTaskActions';
import { spacing } from '../../styles/tokens';
import { SegmentedControl } from '../controls/SegmentedControl';
import { TaskRiskCard } from '../planner/task/TaskRiskCard';
import { TaskTimeRows } from '../planner/task/TaskTimeRows';
import { Avatar } from '../primitives/Avatar';
import { Text } from '../primitives/Text';
import { TaskRecurrenceRow } from '../recurrence/TaskRecurrenceRow';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { PriorityPill } from '../tasks/PriorityPill';
import { TaskSheet, type TaskSheetName } from '../tasks/TaskSheet';
import type { TaskSectionProps } from './TaskSectionProps';

const STATUS_OPTIONS = TASK_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] }));

function AssigneeValue({ assignee }: { assignee: Member }): ReactElement {
  return (
    <>
      <Avatar person={assignee} />
      <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
        {assignee.displayName}
      </Text>
    </>
  );
}

function DueValue({ text, isOverdue }: { text: string; isOverdue: boolean }): ReactElement {
  const isStacked = useIsLargeFontScale();
  return (
    <View style={[styles.dueValue, !isStacked && styles.trailingDueValue]}>
      <Text variant="bodyStrong" color={isOverdue ? 'danger' : 'onSurface'} isTabular>
        {text}
      </Text>
      {isOverdue && (
        <Text variant="caption" color="danger">
          Overdue
        </Text>
      )}
    </View>
  );
}

export function TaskFields({ task, isReadOnly }: TaskSectionProps): ReactElement {
  const { formatter } = useAccountTime();
  const { setStatus } = useTaskActions(task);
  const assignee = useData((data) => findMember(data, task.boardId, task.assigneeId));
  const [openSheetName, setOpenSheetName] = useState<TaskSheetName | null>(null);
  const isOverdue = isTaskOverdue(task, useNow());
  const dueText = task.dueAt ? formatter.formatRelativeDateTime(task.dueAt) : 'No date';

  function createPressHandler(sheetName: TaskSheetName): (() => void) | undefined {
    return isReadOnly ? undefined : () => setOpenSheetName(sheetName);
  }

  return (
    <View style={styles.fields}>
      {!isReadOnly && (
        <SegmentedControl label="Status" options={STATUS_OPTIONS} value={task.status} onChange={setStatus} />
      )}
      <RowGroup>
        {isReadOnly && <ListRow label="Status" icon="view-column-outline" value={STATUS_LABELS[task.status]} />}
        <ListRow
          label="Assignee"
          icon="account-outline"
          value={assignee?.displayName ?? 'Unassigned'}
          trailing={assignee && <AssigneeValue assignee={assignee} />}
          onPress={createPressHandler('assignee')}
        />
        <ListRow
          label="Due"
          icon="calendar"
          value={isOverdue ? `${dueText}, overdue` : dueText}
          trailing={task.dueAt && <DueValue text={dueText} isOverdue={isOverdue} />}
          onPress={createPressHandler('dueDate')}
        />
        <TaskRecurrenceRow task={task} isReadOnly={isReadOnly} />
        <ListRow
          label="Priority"
          icon="flag-outline"
          value={PRIORITY_BADGES[task.priority].label}
          trailing={<PriorityPill priority={task.priority} />}
          onPress={createPressHandler('priority')}
        />
        {task.completedAt && (
          <ListRow
            label="Completed"
            icon="check-circle-outline"
            value={formatter.formatRelativeDateTime(task.completedAt)}
          />
        )}
      </RowGroup>
      <TaskTimeRows task={task} isReadOnly={isReadOnly} onOpenSheet={setOpenSheetName} />
      <TaskRiskCard taskId={task.id} onOpenSheet={setOpenSheetName} />
      {openSheetName && <TaskSheet name={openSheetName} task={task} onClose={() => setOpenSheetName(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, marginTop: spacing.sm },
  name: { flexShrink: 1 },
  dueValue: { flexShrink: 1 },
  trailingDueValue: { alignItems: 'flex-end' },
});
