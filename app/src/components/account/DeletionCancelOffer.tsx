import { useState, type ReactElement } from 'react';
import { useCurrentUser } from '../../hooks/data/useCurrentUser';
import { DeletionCancelDialog } from './DeletionCancelDialog';

/** Asks after each sign-in and app start for as long as the account is waiting for erasure. */
export function DeletionCancelOffer(): ReactElement | null {
  const { deletionRequestedAt } = useCurrentUser();
  const [isDismissed, setIsDismissed] = useState(false);
  if (deletionRequestedAt === null || isDismissed) {
    return null;
  }
  return <DeletionCancelDialog deletionRequestedAt={deletionRequestedAt} onClose={() => setIsDismissed(true)} />;
}
