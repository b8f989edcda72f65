import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { connectLiveUpdates } from '../../sync/liveConnection';
import { useForegroundListener } from '../device/useForegroundListener';

/** Syncs on start, on a signal from the server, on reconnect and on foreground. */
export function useSyncTriggers(): void {
  const { connectivity } = useServices();
  const { engine, socket } = useSession();

  useEffect(() => connectLiveUpdates(socket, engine), [socket, engine]);
  useEffect(() => connectivity.subscribe((isOnline) => engine.setDeviceOnline(isOnline)), [connectivity, engine]);
  useForegroundListener(() => void engine.sync());
}
