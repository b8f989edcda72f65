import { useNavigation } from '@react-navigation/native';
import { listMemberBoards, type TeamMember } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useData } from '../../hooks/data/useData';
import { Section } from '../layout/Section';
import { Sheet } from '../overlays/Sheet';
import { Avatar } from '../primitives/Avatar';
import { Text } from '../primitives/Text';
import { RowGroup } from '../rows/RowGroup';
import { MembershipRow } from './MembershipRow';

interface TeamMemberSheetProps {
  member: TeamMember;
  onClose: () => void;
}

export function TeamMemberSheet({ member, onClose }: TeamMemberSheetProps): ReactElement {
  const navigation = useNavigation();
  const boards = useData((data) => listMemberBoards(data, member.userId));

  function openBoard(boardId: string): void {
    onClose();
    navigation.navigate('Workspace', { boardId });
  }

  return (
    <Sheet title={member.displayName} action={<Avatar person={member} size={36} />} onClose={onClose}>
      <Section label="Boards in common">
        {boards.length > 0 ? (
          <RowGroup>
            {boards.map((board) => (
              <MembershipRow key={board.id} board={board} userId={member.userId} onPress={() => openBoard(board.id)} />
            ))}
          </RowGroup>
        ) : (
          <Text color="onSurfaceVariant">You no longer share a board.</Text>
        )}
      </Section>
    </Sheet>
  );
}
