import { pushPayloadSchema, type PushPayload } from '@weeklane/domain';
import type { Socket } from 'socket.io-client';
import type { ApiClient } from '../api/apiClient';

export interface PushService {
  /** Stores this device's push token with its session on the server. Rejects with an ApiError. */
  registerToken(): Promise<void>;
  /** Returns an unsubscribe function. */
  onReceive(handler: (payload: PushPayload) => void): () => void;
}

export interface PushConnection {
  api: ApiClient;
  socket: Socket;
}

/** The server addresses a socket by its session, so the token only has to name the transport. */
const SOCKET_PUSH_TOKEN = 'socket.io';

export function createSocketPushService({ api, socket }: PushConnection): PushService {
  return {
    async registerToken() {
      await api.put('/me/push-token', { pushToken: SOCKET_PUSH_TOKEN });
    },
    onReceive(handler) {
      function handleMessage(message: unknown): void {
        const payload = pushPayloadSchema.safeParse(message).data;
        if (payload) {
          handler(payload);
        }
      }
      socket.on('push', handleMessage);
      return () => socket.off('push', handleMessage);
    },
  };
}
