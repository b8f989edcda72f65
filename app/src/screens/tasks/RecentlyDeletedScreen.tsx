import type { ReactElement } from 'react';
import { DeletedTaskList } from '../../components/deletedTasks/DeletedTaskList';
import { MissingContentScreen } from '../../components/feedback/MissingContentScreen';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useData } from '../../hooks/data/useData';
import type { StackScreenProps } from '../../navigation/routes';

export function RecentlyDeletedScreen({ route }: StackScreenProps<'RecentlyDeleted'>): ReactElement {
  const board = useData((data) => data.boards.get(route.params.boardId));
  if (!board) {
    return <MissingContentScreen kind="Board" />;
  }
  return (
    <Screen header={<StackHeader title="Recently deleted" subtitle={board.name} />}>
      <DeletedTaskList board={board} />
    </Screen>
  );
}
