import { formatInviteCode, type Invite } from '@weeklane/domain';
import type { ReactElement } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { useRequest } from '../../hooks/feedback/useRequest';
import { FieldError } from '../forms/FieldError';
import { Dialog } from '../overlays/Dialog';

interface RevokeInviteDialogProps {
  invite: Invite;
  onRevoke: () => Promise<void>;
  onClose: () => void;
}

export function RevokeInviteDialog({ invite, onRevoke, onClose }: RevokeInviteDialogProps): ReactElement {
  const showToast = useShowToast();
  const request = useRequest();
  const subject = invite.email ? `The code sent to ${invite.email}` : `The code ${formatInviteCode(invite.code)}`;

  function revokeInvite(): void {
    request.startRequest(async () => {
      await onRevoke();
      onClose();
      showToast({ message: 'Invite revoked' });
    });
  }

  return (
    <Dialog
      title="Revoke this invite?"
      message={`${subject} and its link will stop working.`}
      actions={[{ label: 'Revoke', variant: 'destructive', isBusy: request.isBusy, onPress: revokeInvite }]}
      onClose={onClose}
    >
      <FieldError message={request.errorMessage} />
    </Dialog>
  );
}
