import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { ignoreApiError } from '../../services/api/apiClient';
import { useSyncStatus } from '../data/useSyncStatus';

/** Registers the push token once the server is reachable. A payload holds only ids, so receiving one starts a sync. */
export function usePushService(): void {
  const { createPushService } = useServices();
  const { api, socket, engine } = useSession();
  const pushService = useMemo(() => createPushService({ api, socket }), [createPushService, api, socket]);
  const isOnline = useSyncStatus((status) => status.connection === 'online');
  const [isRegistered, setIsRegistered] = useState(false);

  useEffect(() => pushService.onReceive(() => void engine.sync()), [pushService, engine]);

  useEffect(() => {
    if (isOnline && !isRegistered) {
      // A failed request is retried after the next reconnect.
      pushService.registerToken().then(() => setIsRegistered(true), ignoreApiError);
    }
  }, [pushService, isOnline, isRegistered]);
}
