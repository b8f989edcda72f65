import { join } from 'node:path';
import type { ServerConfig } from '../config';

/** `storageKey` must come from the server or its database, never from a request. */
export function getStoragePath(config: ServerConfig, storageKey: string): string {
  return join(config.STORAGE_DIRECTORY, storageKey);
}
