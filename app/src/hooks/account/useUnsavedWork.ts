import { useUnsentUploadCount } from '../attachments/useUnsentUploadCount';
import { useSyncStatus } from '../data/useSyncStatus';

/** What exists only on this device, and is therefore lost by signing out. */
export interface UnsavedWork {
  unsentChangeCount: number;
  failedChangeCount: number;
  uploadCount: number;
}

export function useUnsavedWork(): UnsavedWork {
  const unsentChangeCount = useSyncStatus((status) => status.pendingEntries.length);
  const failedChangeCount = useSyncStatus((status) => status.failedChanges.length);
  const uploadCount = useUnsentUploadCount();
  return { unsentChangeCount, failedChangeCount, uploadCount };
}
