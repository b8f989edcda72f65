import { formatCount } from '../../services/formatting/formatCount';
import type { IconName } from '../../styles/icons';
import { useSyncStatus } from '../data/useSyncStatus';
import { useStorageWarnings } from './useStorageWarnings';

interface SyncWarning {
  tone: 'warning' | 'danger';
  icon: IconName;
  message: string;
  detail?: string;
}

/** Returns the most important warning about sync, or null if there is none. */
export function useSyncWarning(): SyncWarning | null {
  const { hasStorageError, unreadableEntryCount } = useStorageWarnings();
  const isOffline = useSyncStatus((status) => status.connection === 'offline');
  const pendingCount = useSyncStatus((status) => status.pendingEntries.length);
  const failedCount = useSyncStatus((status) => status.failedChanges.length);

  if (hasStorageError) {
    return { tone: 'danger', icon: 'database-alert-outline', message: 'Can’t save on this phone' };
  }
  if (isOffline) {
    const unsentCount = pendingCount + failedCount;
    const detail = unsentCount > 0 ? `${unsentCount} unsent` : undefined;
    return { tone: 'warning', icon: 'cloud-off-outline', message: 'Offline – changes will sync', detail };
  }
  if (failedCount > 0) {
    return { tone: 'danger', icon: 'alert-circle-outline', message: `${formatCount(failedCount, 'change')} not saved` };
  }
  if (unreadableEntryCount > 0) {
    return {
      tone: 'warning',
      icon: 'file-alert-outline',
      message: `${formatCount(unreadableEntryCount, 'change')} couldn’t be read`,
    };
  }
  return null;
}
