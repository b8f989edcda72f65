import type { Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { MissingContentScreen } from '../../components/feedback/MissingContentScreen';
import { EmailInviteSection } from '../../components/invites/EmailInviteSection';
import { InviteCodeSection } from '../../components/invites/InviteCodeSection';
import { MemberLimitBanner } from '../../components/invites/MemberLimitBanner';
import { OpenInviteSection } from '../../components/invites/OpenInviteSection';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { useBoardAccess } from '../../hooks/boards/useBoardAccess';
import { useOpenInvites } from '../../hooks/invites/useOpenInvites';
import type { StackScreenProps } from '../../navigation/routes';

function InviteSections({ board }: { board: Board }): ReactElement {
  const invites = useOpenInvites(board.id);
  return (
    <>
      <MemberLimitBanner boardId={board.id} />
      <InviteCodeSection invites={invites} boardName={board.name} />
      <EmailInviteSection invites={invites} boardId={board.id} />
      <OpenInviteSection invites={invites} boardName={board.name} />
    </>
  );
}

export function InviteScreen({ navigation, route }: StackScreenProps<'Invite'>): ReactElement {
  const access = useBoardAccess(route.params.boardId);
  if (!access) {
    return <MissingContentScreen kind="Board" />;
  }

  return (
    <Screen header={<StackHeader title="Invite people" subtitle={access.board.name} />}>
      <ScrollContent>
        {access.canEditBoard ? (
          <InviteSections board={access.board} />
        ) : (
          <EmptyState
            icon="lock-outline"
            title="You can’t invite people here"
            message={access.isOwner ? 'Unarchive the board first.' : 'Only the board’s owner can invite people.'}
          >
            <Button label="Go back" isCompact onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
