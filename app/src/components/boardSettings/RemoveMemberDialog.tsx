import type { Member } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { useMutate } from '../../hooks/data/useMutate';
import { Dialog } from '../overlays/Dialog';

export function RemoveMemberDialog({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { boardId, userId, displayName } = member;
  const mutate = useMutate();
  const showToast = useShowToast();

  function removeMember(): void {
    onClose();
    if (mutate({ type: 'removeMember', args: { boardId, userId } })) {
      showToast({ message: `${displayName} was removed` });
    }
  }

  return (
    <Dialog
      title={`Remove ${displayName}?`}
      message="They’ll lose access to the board and their tasks will be unassigned. They need a new invite to come back."
      actions={[{ label: 'Remove', variant: 'destructive', onPress: removeMember }]}
      onClose={onClose}
    />
  );
}
