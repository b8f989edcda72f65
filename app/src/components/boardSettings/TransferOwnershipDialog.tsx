import type { Member } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useMutate } from '../../hooks/data/useMutate';
import { Dialog } from '../overlays/Dialog';

interface TransferOwnershipDialogProps {
  nextOwner: Member;
  onCancel: () => void;
  onFinish: () => void;
}

export function TransferOwnershipDialog({ nextOwner, onCancel, onFinish }: TransferOwnershipDialogProps): ReactElement {
  const mutate = useMutate();
  const { boardId, userId, displayName } = nextOwner;

  function transferOwnership(): void {
    onFinish();
    mutate({ type: 'transferOwnership', args: { boardId, userId } });
  }

  return (
    <Dialog
      title={`Make ${displayName} the owner?`}
      message="They’ll manage the board, and their plan will set its limits. You stay on as a member, and only they can hand it back."
      actions={[{ label: 'Make owner', onPress: transferOwnership }]}
      onClose={onCancel}
    />
  );
}
