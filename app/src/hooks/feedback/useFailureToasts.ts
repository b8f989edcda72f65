import { useNavigation } from '@react-navigation/native';
import { isPlanLimitCode } from '@weeklane/domain';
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

/** Shows one toast for each batch of mutations that were rejected or superseded. A plan limit also opens the Paywall. */
export function useFailureToasts(): void {
  const navigation = useNavigation();
  const { statusStore } = useSession().engine.database;
  const showToast = useShowToast();

  useEffect(
    () =>
      statusStore.subscribe((status, previousStatus) => {
        const knownIds = new Set(previousStatus.failedChanges.map((change) => change.rootEntry.id));
        const newChange = status.failedChanges.find((change) => !knownIds.has(change.rootEntry.id));
        if (!newChange) {
          return;
        }
        const { failure } = newChange;
        const isListOpen = navigation.getState()?.routes.at(-1)?.name === 'UnsentChanges';
        const openList = (): void => navigation.navigate('UnsentChanges', undefined, { pop: true });
        showToast({
          message: describeFailure(failure),
          action: isListOpen ? undefined : { label: 'View', onPress: openList },
        });
        if (failure.kind === 'rejected' && isPlanLimitCode(failure.code)) {
          navigation.navigate('Paywall', { limitCode: failure.code });
        }
      }),
    [navigation, statusStore, showToast],
  );
}
