import type { ReactElement } from 'react';
import { formatCount } from '../../services/formatting/formatCount';
import { Dialog } from '../overlays/Dialog';
import { RowGroup } from '../rows/RowGroup';
import { RowLayout } from '../rows/RowLayout';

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
        <RowGroup>
          <RowLayout
            icon="view-column-outline"
            isDestructive
            label={`${formatCount(ownedBoardCount, 'board')} will be deleted too`}
          />
        </RowGroup>
      )}
    </Dialog>
  );
}
