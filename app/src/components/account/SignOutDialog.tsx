import type { ReactElement } from 'react';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useUnsavedWork, type UnsavedWork } from '../../hooks/account/useUnsavedWork';
import { useRequest } from '../../hooks/feedback/useRequest';
import { useShowError } from '../../hooks/feedback/useShowError';
import { formatCount } from '../../services/formatting/formatCount';
import { Dialog } from '../overlays/Dialog';
import { RowGroup } from '../rows/RowGroup';
import { RowLayout } from '../rows/RowLayout';

function UnsavedWorkList({ unsentChangeCount, failedChangeCount, uploadCount }: UnsavedWork): ReactElement {
  return (
    <RowGroup>
      {unsentChangeCount > 0 && (
        <RowLayout
          icon="cloud-off-outline"
          isDestructive
          label={`${formatCount(unsentChangeCount, 'change')} not sent yet`}
        />
      )}
      {uploadCount > 0 && (
        <RowLayout icon="paperclip" isDestructive label={`${formatCount(uploadCount, 'file')} not uploaded yet`} />
      )}
      {failedChangeCount > 0 && (
        <RowLayout
          icon="alert-circle-outline"
          isDestructive
          label={`${formatCount(failedChangeCount, 'change')} couldn’t be saved`}
        />
      )}
    </RowGroup>
  );
}

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const signOut = useSignOut();
  const unsavedWork = useUnsavedWork();
  const { isBusy, startRequest } = useRequest(useShowError());
  const hasUnsavedWork = unsavedWork.unsentChangeCount + unsavedWork.failedChangeCount + unsavedWork.uploadCount > 0;

  return (
    <Dialog
      title={hasUnsavedWork ? 'Sign out and lose your changes?' : 'Sign out?'}
      message={
        hasUnsavedWork
          ? 'Some of your work is only on this phone. Signing out deletes it for good.'
          : 'Your events and boards are saved in your account. Drafts, downloads and reminders will be removed from this phone.'
      }
      actions={[
        {
          label: hasUnsavedWork ? 'Sign out anyway' : 'Sign out',
          variant: 'destructive',
          isBusy,
          onPress: () => startRequest(signOut),
        },
      ]}
      closeLabel="Stay signed in"
      onClose={onClose}
    >
      {hasUnsavedWork && <UnsavedWorkList {...unsavedWork} />}
    </Dialog>
  );
}
