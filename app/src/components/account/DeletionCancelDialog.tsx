import type { ReactElement } from 'react';
import { useDeletionCancellation } from '../../hooks/account/useDeletionCancellation';
import { useErasureDateText } from '../../hooks/account/useErasureDateText';
import { FieldError } from '../forms/FieldError';
import { Dialog } from '../overlays/Dialog';

interface DeletionCancelDialogProps {
  deletionRequestedAt: string;
  onClose: () => void;
}

export function DeletionCancelDialog({ deletionRequestedAt, onClose }: DeletionCancelDialogProps): ReactElement {
  const erasureDateText = useErasureDateText(deletionRequestedAt);
  const { isBusy, errorMessage, cancelDeletion } = useDeletionCancellation();
  return (
    <Dialog
      title="Keep your account?"
      message={`You asked us to delete it. Unless you keep it, your account and the boards you own will be erased on ${erasureDateText}.`}
      actions={[{ label: 'Keep my account', isBusy, onPress: cancelDeletion }]}
      closeLabel="Continue with deletion"
      onClose={onClose}
    >
      <FieldError message={errorMessage} />
    </Dialog>
  );
}
