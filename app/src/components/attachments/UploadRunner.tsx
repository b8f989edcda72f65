import { isPlanLimitCode, type DomainError } from '@weeklane/domain';
import { useEffect, useEffectEvent } from 'react';
import { useShowToast } from '../../context/ToastContext';
import { useShowUploadError } from '../../hooks/attachments/useShowUploadError';
import { useUploadQueue } from '../../hooks/attachments/useUploadQueue';
import { quoteTitle } from '../../services/formatting/quoteTitle';
import type { Upload } from '../../sync/uploads/Upload';

/** Runs the upload queue while a user is signed in, and reports a failure on whichever screen is open. */
export function UploadRunner(): null {
  const queue = useUploadQueue();
  const showToast = useShowToast();
  const showUploadError = useShowUploadError();

  const reportFailure = useEffectEvent((upload: Upload, { code }: DomainError) => {
    if (isPlanLimitCode(code)) {
      showUploadError(upload.boardId, code);
    } else {
      showToast({
        message: `Couldn’t upload ${quoteTitle(upload.fileName)}`,
        action: { label: 'Retry', onPress: () => void queue.retryUpload(upload) },
      });
    }
  });

  useEffect(() => queue.start((upload, error) => reportFailure(upload, error)), [queue]);
  return null;
}
