import type { Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { BoardBadge } from '../boards/BoardBadge';
import { RolePill } from '../boards/RolePill';
import { ListRow } from '../rows/ListRow';

interface MembershipRowProps {
  board: Board;
  /** The member whose role the row shows. */
  userId: string;
  onPress: () => void;
}

export function MembershipRow({ board, userId, onPress }: MembershipRowProps): ReactElement {
  const isOwner = board.ownerId === userId;
  return (
    <ListRow
      label={board.name}
      detail={board.archived ? 'Archived' : undefined}
      value={isOwner ? 'Owner' : 'Member'}
      leading={<BoardBadge board={board} />}
      trailing={<RolePill isOwner={isOwner} />}
      onPress={onPress}
    />
  );
}
