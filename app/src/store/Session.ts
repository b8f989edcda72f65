import type { AuthResponse } from '@weeklane/domain';
import type { Socket } from 'socket.io-client';
import { createApiClient, type ApiClient } from '../services/api/apiClient';
import { createPrefixedStorage, type KeyValueStorage } from '../services/storage/KeyValueStorage';
import type { TokenStorage } from '../services/storage/TokenStorage';
import { createSocket } from '../sync/liveConnection';
import { SyncEngine } from '../sync/SyncEngine';
import { createHttpTransport } from '../sync/SyncTransport';
import { PreferenceStore } from './PreferenceStore';

/** The services that a session needs. None of them involves React Native. */
export interface SessionServices {
  apiUrl: string;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  createId: () => string;
}

/** Everything that belongs to the signed-in user on this device. */
export interface Session {
  userId: string;
  token: string;
  api: ApiClient;
  engine: SyncEngine;
  socket: Socket;
  /** Only this user's keys. Signing out clears them. */
  storage: KeyValueStorage;
  preferences: PreferenceStore;
}

/** Reads only local storage, so a session opens offline. */
export async function openSession(
  services: SessionServices,
  { token, user }: AuthResponse,
  onSessionInvalid: () => void,
): Promise<Session> {
  const api = createApiClient(services.apiUrl, token);
  const storage = createPrefixedStorage(services.storage, `user:${user.id}:`);
  const preferences = new PreferenceStore(createPrefixedStorage(storage, 'preference:'));
  await preferences.load();
  const engine = await SyncEngine.open({
    user,
    storage,
    transport: createHttpTransport(api),
    createId: services.createId,
    getDeviceTimeMs: () => Date.now(),
    onSessionInvalid,
  });
  return { userId: user.id, token, api, engine, socket: createSocket(services.apiUrl, token), storage, preferences };
}
