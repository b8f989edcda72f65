import type { ReactElement } from 'react';
import { useFailureToasts } from '../../hooks/feedback/useFailureToasts';
import { DeletionCancelOffer } from '../account/DeletionCancelOffer';
import { UploadRunner } from '../attachments/UploadRunner';
import { PendingInviteOpener } from '../invites/PendingInviteOpener';
import { NotificationEffects } from '../notifications/NotificationEffects';

/** What runs for as long as a user is signed in and the main screens can be navigated to. */
export function SessionEffects(): ReactElement {
  useFailureToasts();
  return (
    <>
      <NotificationEffects />
      <PendingInviteOpener />
      <UploadRunner />
      <DeletionCancelOffer />
    </>
  );
}
