import { useEffect } from 'react';
import { getErrorMessage } from '../../config/errorMessages';
import { useSession } from '../../context/SessionContext';
import { useShowToast } from '../../context/ToastContext';
import type { Failure } from '../../sync/queue/QueueEntry';

function describeFailure(failure: Failure): string {
  return failure.kind === 'superseded'
    ? 'A newer edit replaced one of your changes.'
    : `A change wasn’t saved. ${getErrorMessage(failure.code)}`;
}

/** Shows one toast for each batch of mutations that were rejected or superseded. */
export function useFailureToasts(): void {
  const { statusStore } = useSession().engine.database;
  const showToast = useShowToast();

  useEffect(
    () =>
      statusStore.subscribe((status, previousStatus) => {
        const knownIds = new Set(previousStatus.failedChanges.map((change) => change.rootEntry.id));
        const newChange = status.failedChanges.find((change) => !knownIds.has(change.rootEntry.id));
        if (newChange) {
          showToast({ message: describeFailure(newChange.failure) });
        }
      }),
    [statusStore, showToast],
  );
}
