import type { ReactElement } from 'react';
import { MissingContentScreen } from '../../components/feedback/MissingContentScreen';
import { Screen } from '../../components/layout/Screen';
import { KanbanBoard } from '../../components/workspace/KanbanBoard';
import { WorkspaceHeader } from '../../components/workspace/WorkspaceHeader';
import { useData } from '../../hooks/data/useData';
import type { StackScreenProps } from '../../navigation/routes';

export function WorkspaceScreen({ route }: StackScreenProps<'Workspace'>): ReactElement {
  const board = useData((data) => data.boards.get(route.params.boardId));
  if (!board) {
    return <MissingContentScreen kind="Board" />;
  }
  return (
    <Screen header={<WorkspaceHeader board={board} />}>
      <KanbanBoard board={board} />
    </Screen>
  );
}
