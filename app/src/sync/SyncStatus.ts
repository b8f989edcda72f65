import type { FailedChange, QueueEntry } from './queue/QueueEntry';

export interface SyncStatus {
  /** `offline` also covers a server that is slow or down. */
  connection: 'connecting' | 'online' | 'offline';
  /** False until the first download is complete; screens show skeletons instead of empty states. */
  hasCompleteCopy: boolean;
  pendingEntries: QueueEntry[];
  failedChanges: FailedChange[];
  /** True while the latest write of the queue or of the cache has failed. */
  hasStorageError: boolean;
  /** Stored queue entries that are corrupt or have an unknown format version. */
  unreadableEntryCount: number;
}
