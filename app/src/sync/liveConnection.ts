import { io, type Socket } from 'socket.io-client';
import type { SyncEngine } from './SyncEngine';

const REJECTED_CONNECTION_RETRY_MS = 5000;

export function createSocket(apiUrl: string, token: string): Socket {
  return io(apiUrl, { auth: { token }, transports: ['websocket'], autoConnect: false, forceNew: true });
}

/**
 * Pulls on `scopeChanged` and whenever the connection changes: after a disconnect, that pull is what finds out
 * whether the server is down or the session has ended. Returns a function that disconnects.
 */
export function connectLiveUpdates(socket: Socket, engine: SyncEngine): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function requestSync(): void {
    void engine.sync();
  }

  /** socket.io reconnects by itself, except after the server has rejected or closed the connection. */
  function scheduleReconnect(): void {
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REJECTED_CONNECTION_RETRY_MS);
    }
  }

  const syncEvents = ['connect', 'disconnect', 'scopeChanged'];
  const failureEvents = ['connect_error', 'disconnect'];
  syncEvents.forEach((eventName) => socket.on(eventName, requestSync));
  failureEvents.forEach((eventName) => socket.on(eventName, scheduleReconnect));
  socket.connect();

  return () => {
    syncEvents.forEach((eventName) => socket.off(eventName, requestSync));
    failureEvents.forEach((eventName) => socket.off(eventName, scheduleReconnect));
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}
