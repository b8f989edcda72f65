import type { ReactElement } from 'react';
import { formatCount } from '../../services/formatting/formatCount';
import { Banner } from '../feedback/Banner';
import { Dialog } from '../overlays/Dialog';

interface DeletionConfirmDialogProps {
  ownedBoardCount: number;
  erasureDateText: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function DeletionConfirmDialog({
  ownedBoardCount,
  erasureDateText,
  onConfirm,
  onClose,
}: DeletionConfirmDialogProps): ReactElement {
  return (
    <Dialog
      title="Delete your account?"
      message={`You’ll be signed out now, and your account will be erased for good on ${erasureDateText}.`}
      actions={[{ label: 'Delete and sign out', variant: 'destructive', onPress: onConfirm }]}
      onClose={onClose}
    >
      {ownedBoardCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={`${formatCount(ownedBoardCount, 'board')} will be deleted with it`}
        />
      )}
    </Dialog>
  );
}
