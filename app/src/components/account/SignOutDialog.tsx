import type { ReactElement } from 'react';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useUnsavedWork, type UnsavedWork } from '../../hooks/account/useUnsavedWork';
import { useRequest } from '../../hooks/feedback/useRequest';
import { useShowError } from '../../hooks/feedback/useShowError';
import { formatCount } from '../../services/formatting/formatCount';
import { Banner } from '../feedback/Banner';
import { Dialog } from '../overlays/Dialog';

function UnsavedWorkWarnings({ unsentChangeCount, failedChangeCount, uploadCount }: UnsavedWork): ReactElement {
  return (
    <>
      {unsentChangeCount > 0 && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={`${formatCount(unsentChangeCount, 'change')} not sent yet`}
        />
      )}
      {uploadCount > 0 && (
        <Banner tone="warning" icon="paperclip" title={`${formatCount(uploadCount, 'file')} not uploaded yet`} />
      )}
      {failedChangeCount > 0 && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={`${formatCount(failedChangeCount, 'change')} not accepted`}
        />
      )}
    </>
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
          : 'Everything is saved in your account. Your data, files and reminders will be removed from this phone.'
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
      <UnsavedWorkWarnings {...unsavedWork} />
    </Dialog>
  );
}
