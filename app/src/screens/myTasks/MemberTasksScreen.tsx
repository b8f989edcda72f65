import { listTeamMembers } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { AssignedTaskList } from '../../components/myTasks/AssignedTaskList';
import { SharedBoardsSection } from '../../components/myTasks/SharedBoardsSection';
import { Avatar } from '../../components/primitives/Avatar';
import { useSession } from '../../context/SessionContext';
import { useData } from '../../hooks/data/useData';
import { useAssignedTaskRows } from '../../hooks/myTasks/useAssignedTaskRows';
import type { StackScreenProps } from '../../navigation/routes';
import { formatCount } from '../../services/formatting/formatCount';

export function MemberTasksScreen({ navigation, route }: StackScreenProps<'MemberTasks'>): ReactElement {
  const { userId } = route.params;
  const session = useSession();
  const member = useData((data) =>
    listTeamMembers(data, session.userId).find((teamMember) => teamMember.userId === userId),
  );
  const { rows, taskCount } = useAssignedTaskRows(userId);

  if (!member) {
    return (
      <Screen header={<StackHeader title="Teammate" />}>
        <ScrollContent>
          <EmptyState
            icon="account-off-outline"
            title="You no longer share a board"
            message="You only see someone’s tasks on the boards you’re both on."
          >
            <Button label="Back to Profile" isCompact onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={member.displayName}
          subtitle={formatCount(taskCount, 'open task')}
          action={<Avatar person={member} size={34} />}
        />
      }
    >
      <AssignedTaskList
        rows={rows}
        header={<SharedBoardsSection userId={userId} />}
        emptyState={
          <EmptyState icon="check-all" title="No open tasks" message="Open a board above to assign them one." />
        }
      />
    </Screen>
  );
}
