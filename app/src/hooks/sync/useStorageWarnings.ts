import { z } from 'zod';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import type { Preference } from '../../store/PreferenceStore';
import { usePreference } from '../data/usePreference';
import { useSyncStatus } from '../data/useSyncStatus';

interface StorageWarnings {
  /** True while the latest write of the queue, the cache or a preference has failed. */
  hasStorageError: boolean;
  /** Excludes the entries whose warning the user has dismissed. They stay in storage for a later release. */
  unreadableEntryCount: number;
  dismissUnreadableEntries: () => void;
}

const DISMISSED_COUNT_PREFERENCE: Preference<number> = {
  key: 'dismissedUnreadableEntryCount',
  schema: z.number(),
  defaultValue: 0,
};

export function useStorageWarnings(): StorageWarnings {
  const hasDatabaseError = useSyncStatus((status) => status.hasStorageError);
  const hasPreferenceError = useStore(useSession().preferences.store, (state) => state.hasStorageError);
  const storedCount = useSyncStatus((status) => status.unreadableEntryCount);
  const [dismissedCount, setDismissedCount] = usePreference(DISMISSED_COUNT_PREFERENCE);
  return {
    hasStorageError: hasDatabaseError || hasPreferenceError,
    unreadableEntryCount: Math.max(0, storedCount - dismissedCount),
    dismissUnreadableEntries: () => setDismissedCount(storedCount),
  };
}
