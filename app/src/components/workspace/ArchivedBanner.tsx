import type { Board } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useSession } from '../../context/SessionContext';
import { useBoardActions } from '../../hooks/boardSettings/useBoardActions';
import { Banner } from '../feedback/Banner';

export function ArchivedBanner({ board }: { board: Board }): ReactElement {
  const isOwner = useSession().userId === board.ownerId;
  const { unarchiveBoard } = useBoardActions(board);
  return (
    <Banner
      tone="warning"
      icon="archive-outline"
      title="Archived, read-only"
      actions={isOwner ? [{ label: 'Unarchive', onPress: unarchiveBoard }] : []}
    />
  );
}
