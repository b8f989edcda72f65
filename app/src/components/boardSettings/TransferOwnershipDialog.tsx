import type { Member } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { useMutate } from '../../hooks/data/useMutate';
import { Dialog } from '../overlays/Dialog';

interface TransferOwnershipDialogProps {
  nextOwner: Member;
  onCancel: () => void;
  onFinish: () => void;
}

export function TransferOwnershipDialog({ nextOwner, onCancel, onFinish }: TransferOwnershipDialogProps): ReactElement {
  const mutate = useMutate();
  const showToast = useShowToast();
  const { boardId, userId, displayName } = nextOwner;

  function transferOwnership(): void {
    onFinish();
    if (mutate({ type: 'transferOwnership', args: { boardId, userId } })) {
      showToast({ message: `${displayName} is now the owner` });
    }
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
