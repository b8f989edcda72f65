import { listArchivedBoards } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { BoardCardList } from '../../components/boards/BoardCardList';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { Text } from '../../components/primitives/Text';
import { useBoardSummaries } from '../../hooks/boards/useBoardSummaries';
import type { StackScreenProps } from '../../navigation/routes';

const explanation = (
  <Text variant="detail" color="onSurfaceVariant">
    Archived boards are read-only and don’t count towards the board limit. Open one that you own to unarchive it.
  </Text>
);

export function ArchivedBoardsScreen({ navigation }: StackScreenProps<'ArchivedBoards'>): ReactElement {
  const summaries = useBoardSummaries(listArchivedBoards);

  return (
    <Screen header={<StackHeader title="Archived boards" />}>
      <BoardCardList
        summaries={summaries}
        header={summaries.length > 0 ? explanation : null}
        emptyState={
          <EmptyState
            icon="archive-outline"
            title="Nothing archived"
            message="Archive a finished project to keep it here."
          >
            <Button label="Go to Boards" isCompact onPress={() => navigation.goBack()} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
