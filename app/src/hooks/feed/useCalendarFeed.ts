import { DomainError, type CalendarFeed } from '@weeklane/domain';
import { useEffect, useState } from 'react';
import { getErrorMessage } from '../../config/errorMessages';
import { useSession } from '../../context/SessionContext';
import * as feedApi from '../../services/api/feedApi';
import { useSyncStatus } from '../data/useSyncStatus';

interface CalendarFeedState {
  /** Null until the first load succeeds. */
  feed: CalendarFeed | null;
  loadErrorMessage: string | null;
  reloadFeed: () => void;
  createFeed: () => Promise<void>;
  deleteFeed: () => Promise<void>;
}

/** The URL is a secret, so the device never stores it. A failed load is retried when the connection changes. */
export function useCalendarFeed(): CalendarFeedState {
  const { api } = useSession();
  const connection = useSyncStatus((status) => status.connection);
  const [feed, setFeed] = useState<CalendarFeed | null>(null);
  const [loadErrorMessage, setLoadErrorMessage] = useState<string | null>(null);
  const [reloadCount, setReloadCount] = useState(0);
  const isLoaded = feed !== null;

  useEffect(() => {
    if (isLoaded) {
      return;
    }
    void feedApi.getFeed(api).then(
      (loadedFeed) => setFeed((currentFeed) => currentFeed ?? loadedFeed),
      (error: unknown) => {
        if (!(error instanceof DomainError)) {
          throw error;
        }
        setLoadErrorMessage(getErrorMessage(error.code));
      },
    );
  }, [api, isLoaded, connection, reloadCount]);

  function reloadFeed(): void {
    setLoadErrorMessage(null);
    setReloadCount((count) => count + 1);
  }

  async function createFeed(): Promise<void> {
    setFeed(await feedApi.createFeed(api));
  }

  async function deleteFeed(): Promise<void> {
    await feedApi.deleteFeed(api);
    setFeed({ url: null });
  }

  return { feed, loadErrorMessage, reloadFeed, createFeed, deleteFeed };
}
