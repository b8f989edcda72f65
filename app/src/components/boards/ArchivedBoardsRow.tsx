import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';

export function ArchivedBoardsRow({ boardCount }: { boardCount: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="archive-outline"
        label="Archived"
        value={String(boardCount)}
        onPress={() => navigation.navigate('ArchivedBoards')}
      />
    </RowGroup>
  );
}
