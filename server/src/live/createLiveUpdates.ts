import type { Server as HttpServer } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import { Server as SocketServer, type Socket } from 'socket.io';
import { findSession } from '../auth/sessions';
import { createAdapterPool } from './createAdapterPool';
import { EventRelay } from './EventRelay';

/** Reaches sockets on every server process. */
export interface LiveUpdates {
  emitToUsers(userIds: readonly string[], eventName: 'scopeChanged' | 'push', payload: object): void;
  disconnectSessions(sessionIds: readonly string[]): void;
  close(): Promise<void>;
}

interface LiveUpdatesOptions {
  httpServer: HttpServer;
  databaseUrl: string;
  pool: pg.Pool;
  logger: FastifyBaseLogger;
}

/** A device sends nothing but its handshake. */
const MAX_INCOMING_MESSAGE_BYTES = 4096;

/** The adapter reconnects within three seconds. */
const ADAPTER_RECONNECT_MS = 4000;
const POOL_END_TIMEOUT_MS = 1000;

/** A socket joins one room named by its user's id and one named by its session's id. */
async function joinSessionRooms(pool: pg.Pool, socket: Socket): Promise<boolean> {
  const token: unknown = socket.handshake.auth.token;
  const session = typeof token === 'string' && (await findSession(pool, token));
  if (!session) {
    return false;
  }
  await socket.join([session.userId, session.id]);
  return true;
}

export function createLiveUpdates({ httpServer, databaseUrl, pool, logger }: LiveUpdatesOptions): LiveUpdates {
  const adapterPool = createAdapterPool(databaseUrl, {
    onConnectionError: (error) => logger.warn(error, 'socket.io adapter connection lost'),
    // Signals from other processes are lost until the adapter listens again, so every device then pulls once.
    onListenerLost: () => void delay(ADAPTER_RECONNECT_MS).then(() => socketServer.local.emit('scopeChanged', {})),
  });
  const socketServer = new SocketServer(httpServer, {
    adapter: createAdapter(adapterPool, {
      errorHandler: (error) => logger.warn(error, 'socket.io adapter query failed'),
    }),
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_INCOMING_MESSAGE_BYTES,
  });

  socketServer.use((socket, next) => {
    joinSessionRooms(pool, socket).then(
      (hasJoined) => next(hasJoined ? undefined : new Error('session_invalid')),
      (error: unknown) => {
        logger.warn(error, 'Socket authentication failed');
        next(new Error('database_unavailable'));
      },
    );
  });

  const relay = new EventRelay(socketServer);

  // socket.io treats an empty room list as every socket, hence the length checks.
  return {
    emitToUsers: (userIds, eventName, payload) => {
      if (userIds.length > 0) {
        relay.emitEvent({ userIds: [...userIds], eventName, payload });
      }
    },
    disconnectSessions: (sessionIds) => {
      if (sessionIds.length > 0) {
        socketServer.in([...sessionIds]).disconnectSockets(true);
      }
    },
    close: async () => {
      relay.sendBatch();
      await socketServer.close();
      // The adapter never releases a LISTEN connection that was still opening when it closed.
      await Promise.race([adapterPool.end(), delay(POOL_END_TIMEOUT_MS, undefined, { ref: false })]);
    },
  };
}
