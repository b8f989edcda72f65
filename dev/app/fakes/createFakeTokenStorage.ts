import { readValue, type KeyValueStorage } from '@weeklane/app/src/services/storage/KeyValueStorage';
import type { TokenStorage } from '@weeklane/app/src/services/storage/TokenStorage';

export const FAKE_TOKEN_KEY = 'sessionToken';

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    readToken: () => readValue(storage, FAKE_TOKEN_KEY),
    writeToken: (token) => storage.multiSet([[FAKE_TOKEN_KEY, token]]),
    deleteToken: () => storage.multiRemove([FAKE_TOKEN_KEY]),
  };
}
