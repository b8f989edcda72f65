import { DomainError, type MutationInput } from '@weeklane/domain';
import { useCallback } from 'react';
import { useSession } from '../../context/SessionContext';
import { useShowError } from '../feedback/useShowError';

/** The row was deleted or became read-only while the user was editing it. */
const STALE_ROW_STATUS_CODES = [403, 404];

/**
 * Returns a stable function that applies a mutation at once and queues it for the server.
 * That function returns false, after telling the user why, if the device's own check rejects the mutation.
 */
export function useMutate(): (mutation: MutationInput) => boolean {
  const { engine } = useSession();
  const showError = useShowError();

  return useCallback(
    (mutation) => {
      try {
        engine.mutate(mutation);
        return true;
      } catch (error) {
        if (!(error instanceof DomainError)) {
          throw error;
        }
        if (STALE_ROW_STATUS_CODES.includes(error.statusCode)) {
          engine.database.addRejectedMutation(mutation, error);
        } else if (error.code !== 'id_conflict') {
          // An id conflict on the device is a second tap on a button that has already created the row.
          showError(error);
        }
        return false;
      }
    },
    [engine, showError],
  );
}
