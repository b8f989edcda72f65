import { useState, type ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { FloatingAddButton } from '../../components/controls/FloatingAddButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { AssignedTaskList } from '../../components/myTasks/AssignedTaskList';
import { NewTaskSheet } from '../../components/myTasks/NewTaskSheet';
import { useSession } from '../../context/SessionContext';
import { useAssignedTaskRows } from '../../hooks/myTasks/useAssignedTaskRows';
import { useTargetBoard } from '../../hooks/myTasks/useTargetBoard';
import type { StackScreenProps } from '../../navigation/routes';
import { formatCount } from '../../services/formatting/formatCount';

export function MyTasksScreen({ navigation }: StackScreenProps<'MyTasks'>): ReactElement {
  const { userId } = useSession();
  const { rows, taskCount } = useAssignedTaskRows(userId);
  const { targetBoard } = useTargetBoard();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const emptyState = targetBoard ? (
    <EmptyState
      icon="check-all"
      title="Nothing to do"
      message="Open tasks that are assigned to you appear here, from all your boards."
    >
      <Button label="Add a task" icon="plus" variant="secondary" isCompact onPress={() => setIsSheetOpen(true)} />
    </EmptyState>
  ) : (
    <EmptyState icon="view-column-outline" title="No active boards" message="Create or join a board to add tasks.">
      <Button label="Go to Boards" isCompact onPress={() => navigation.goBack()} />
    </EmptyState>
  );

  return (
    <Screen
      header={
        <StackHeader title="My tasks" subtitle={taskCount > 0 ? formatCount(taskCount, 'open task') : undefined} />
      }
    >
      <AssignedTaskList rows={rows} emptyState={emptyState} />
      {targetBoard && <FloatingAddButton label="New task" onPress={() => setIsSheetOpen(true)} />}
      {targetBoard && isSheetOpen && <NewTaskSheet board={targetBoard} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
