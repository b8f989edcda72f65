import type { Dataset } from '@weeklane/domain';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { fetchUsedStorageBytes } from '../../services/api/accountApi';
import { ignoreApiError } from '../../services/api/apiClient';
import { useData } from '../data/useData';
import { useSyncStatus } from '../data/useSyncStatus';

function sumSyncedBytes(data: Dataset, ownerId: string): number {
  return data.attachments
    .listAll()
    .filter(({ boardId }) => data.boards.get(boardId)?.ownerId === ownerId)
    .reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/**
 * Returns the server's byte count, which also counts the files of deleted tasks that can still be restored.
 * Until that arrives, and offline, it returns the size of the attachments that the device knows.
 */
export function useUsedStorageBytes(): number {
  const { api, userId } = useSession();
  const syncedBytes = useData((data) => sumSyncedBytes(data, userId));
  const isOnline = useSyncStatus((status) => status.connection === 'online');
  const [serverBytes, setServerBytes] = useState<number | null>(null);

  useEffect(() => {
    if (isOnline) {
      fetchUsedStorageBytes(api).then(setServerBytes, ignoreApiError);
    }
  }, [api, isOnline, syncedBytes]);

  return serverBytes ?? syncedBytes;
}
