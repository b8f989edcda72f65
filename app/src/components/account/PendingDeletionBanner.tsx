import type { ReactElement } from 'react';
import { useDeletionCancellation } from '../../hooks/account/useDeletionCancellation';
import { useErasureDateText } from '../../hooks/account/useErasureDateText';
import { Banner } from '../feedback/Banner';
import { FieldError } from '../forms/FieldError';

export function PendingDeletionBanner({ deletionRequestedAt }: { deletionRequestedAt: string }): ReactElement {
  const erasureDateText = useErasureDateText(deletionRequestedAt);
  const { isBusy, errorMessage, cancelDeletion } = useDeletionCancellation();
  return (
    <>
      <Banner
        tone="danger"
        icon="delete-clock-outline"
        title="Your account is being deleted"
        message={`It will be erased on ${erasureDateText}.`}
        actions={[{ label: isBusy ? 'Keeping your account…' : 'Keep my account', onPress: cancelDeletion }]}
      />
      <FieldError message={errorMessage} />
    </>
  );
}
