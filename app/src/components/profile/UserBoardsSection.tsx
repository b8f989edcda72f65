import { useNavigation } from '@react-navigation/native';
import { listMemberBoards } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useSession } from '../../context/SessionContext';
import { useData } from '../../hooks/data/useData';
import { Section } from '../layout/Section';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { MembershipRow } from './MembershipRow';

export function UserBoardsSection(): ReactElement {
  const navigation = useNavigation();
  const { userId } = useSession();
  const boards = useData((data) => listMemberBoards(data, userId));

  return (
    <Section label="Your boards">
      <RowGroup>
        {boards.map((board) => (
          <MembershipRow
            key={board.id}
            board={board}
            userId={userId}
            onPress={() => navigation.navigate('BoardSettings', { boardId: board.id })}
          />
        ))}
        {boards.length === 0 && (
          <ListRow
            icon="view-column-outline"
            label="Create or join a board"
            onPress={() => navigation.navigate('Tabs', { screen: 'Boards' })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
