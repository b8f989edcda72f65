import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { BoardAccess } from '../../hooks/boards/useBoardAccess';
import { useNewBoardSheet } from '../../hooks/boards/useNewBoardSheet';
import { useBoardActions } from '../../hooks/boardSettings/useBoardActions';
import { Section } from '../layout/Section';
import { Dialog } from '../overlays/Dialog';
import { ListRow } from '../rows/ListRow';
import { RowGroup } from '../rows/RowGroup';
import { DeleteBoardDialog } from './DeleteBoardDialog';
import { DuplicateBoardSheet } from './DuplicateBoardSheet';
import { OwnerLeaveSheet } from './OwnerLeaveSheet';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

export function BoardActionSection({ access }: { access: BoardAccess }): ReactElement {
  const { board, members, isOwner } = access;
  const navigation = useNavigation();
  const actions = useBoardActions(board);
  const duplicateSheet = useNewBoardSheet();
  const [overlay, setOverlay] = useState<'transfer' | 'leave' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const hasOtherMembers = members.length > 1;

  return (
    <Section label="Board">
      <RowGroup>
        <ListRow
          icon="restore"
          label="Recently deleted"
          onPress={() => navigation.navigate('RecentlyDeleted', { boardId: board.id })}
        />
        <ListRow icon="content-copy" label="Duplicate board" onPress={duplicateSheet.openSheet} />
        {isOwner && hasOtherMembers && (
          <ListRow icon="crown-outline" label="Transfer ownership" onPress={() => setOverlay('transfer')} />
        )}
        {isOwner && !board.archived && (
          <ListRow
            icon="archive-arrow-down-outline"
            label="Archive board"
            hasChevron={false}
            onPress={actions.archiveBoard}
          />
        )}
        {isOwner && board.archived && (
          <ListRow
            icon="archive-arrow-up-outline"
            label="Unarchive board"
            hasChevron={false}
            onPress={actions.unarchiveBoard}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ListRow icon="logout" label="Leave board" isDestructive onPress={() => setOverlay('leave')} />
        {isOwner && (
          <ListRow icon="trash-can-outline" label="Delete board" isDestructive onPress={() => setOverlay('delete')} />
        )}
      </RowGroup>

      {duplicateSheet.isOpen && <DuplicateBoardSheet board={board} onClose={duplicateSheet.closeSheet} />}
      {overlay === 'transfer' && <TransferOwnershipSheet boardId={board.id} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <DeleteBoardDialog boardName={board.name} onDelete={actions.deleteBoard} onClose={closeOverlay} />
      )}
      {overlay === 'leave' && isOwner && (
        <OwnerLeaveSheet
          hasOtherMembers={hasOtherMembers}
          onTransfer={() => setOverlay('transfer')}
          onDelete={() => setOverlay('delete')}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'leave' && !isOwner && (
        <Dialog
          title={`Leave “${board.name}”?`}
          message="Your tasks on it will be unassigned, and you’ll need a new invite to come back."
          actions={[{ label: 'Leave', variant: 'destructive', onPress: actions.leaveBoard }]}
          onClose={closeOverlay}
        />
      )}
    </Section>
  );
}
