import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import type { SyncStatus } from '../../sync/SyncStatus';

/** `selector` must return a primitive or one field of the status. */
export function useSyncStatus<Result>(selector: (status: SyncStatus) => Result): Result {
  return useStore(useSession().engine.database.statusStore, selector);
}
