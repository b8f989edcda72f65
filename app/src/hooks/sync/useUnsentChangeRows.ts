import type { FailedChange, QueueEntry } from '../../sync/queue/QueueEntry';
import { useSyncStatus } from '../data/useSyncStatus';

export type UnsentChangeRow =
  | { kind: 'heading'; label: string; changeCount: number }
  | { kind: 'change'; entry: QueueEntry; failedChange?: FailedChange };

function prependHeading(label: string, rows: UnsentChangeRow[]): UnsentChangeRow[] {
  return rows.length === 0 ? [] : [{ kind: 'heading', label, changeCount: rows.length }, ...rows];
}

/** Lists the failed changes, then the pending ones, each in the order in which they were made. */
export function useUnsentChangeRows(): UnsentChangeRow[] {
  const failedChanges = useSyncStatus((status) => status.failedChanges);
  const pendingEntries = useSyncStatus((status) => status.pendingEntries);
  return [
    ...prependHeading(
      'Not saved',
      failedChanges.map((failedChange) => ({ kind: 'change', entry: failedChange.rootEntry, failedChange })),
    ),
    ...prependHeading(
      'Waiting to send',
      pendingEntries.map((entry) => ({ kind: 'change', entry })),
    ),
  ];
}
