import type { ReactElement } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { useRequest } from '../../hooks/feedback/useRequest';
import { FieldError } from '../forms/FieldError';
import { Dialog } from '../overlays/Dialog';

interface RevokeFeedDialogProps {
  title: string;
  message: string;
  actionLabel: string;
  successMessage: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Confirms a request that invalidates the current URL. It stays open, with the error, if the request fails. */
export function RevokeFeedDialog(props: RevokeFeedDialogProps): ReactElement {
  const { actionLabel, successMessage, onConfirm, ...dialogProps } = props;
  const showToast = useShowToast();
  const { isBusy, errorMessage, startRequest } = useRequest();

  async function revokeUrl(): Promise<void> {
    await onConfirm();
    props.onClose();
    showToast({ message: successMessage });
  }

  return (
    <Dialog
      {...dialogProps}
      actions={[{ label: actionLabel, variant: 'destructive', isBusy, onPress: () => startRequest(revokeUrl) }]}
    >
      <FieldError message={errorMessage} />
    </Dialog>
  );
}
