import type { ReactElement } from 'react';
import { BoardActionSection } from '../../components/boardSettings/BoardActionSection';
import { BoardIdentitySection } from '../../components/boardSettings/BoardIdentitySection';
import { MemberSection } from '../../components/boardSettings/MemberSection';
import { Banner } from '../../components/feedback/Banner';
import { MissingContentScreen } from '../../components/feedback/MissingContentScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBoardAccess } from '../../hooks/boards/useBoardAccess';
import type { StackScreenProps } from '../../navigation/routes';

export function BoardSettingsScreen({ route }: StackScreenProps<'BoardSettings'>): ReactElement {
  const access = useBoardAccess(route.params.boardId);
  if (!access) {
    return <MissingContentScreen kind="Board" />;
  }

  return (
    <Screen header={<StackHeader title="Board settings" />}>
      <ScrollContent>
        <BoardIdentitySection access={access} />
        {access.board.archived && (
          <Banner
            tone="warning"
            icon="archive-outline"
            title="Archived"
            message="Members can read this board, but nobody can change or join it."
          />
        )}
        <MemberSection access={access} />
        <BoardActionSection access={access} />
      </ScrollContent>
    </Screen>
  );
}
