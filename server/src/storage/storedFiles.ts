import { mkdir, readdir, rm, stat, writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { ServerConfig } from '../config';
import { getErrorCode } from '../http/getErrorCode';
import { getStoragePath } from './getStoragePath';

function ignoreMissingFile(error: unknown): undefined {
  if (getErrorCode(error) !== 'ENOENT') {
    throw error;
  }
}

/** Resolves to the file's size in bytes after it is flushed to disk. After a failure a partial file may remain. */
export async function writeStoredFile(config: ServerConfig, storageKey: string, content: Readable): Promise<number> {
  const path = getStoragePath(config, storageKey);
  await mkdir(config.STORAGE_DIRECTORY, { recursive: true });
  await writeFile(path, content, { flush: true });
  return (await stat(path)).size;
}

/** Succeeds when the file does not exist. */
export function removeStoredFile(config: ServerConfig, storageKey: string): Promise<void> {
  return rm(getStoragePath(config, storageKey), { force: true });
}

export async function listStorageKeys(config: ServerConfig, keyPrefix: string): Promise<string[]> {
  const storageKeys = await readdir(config.STORAGE_DIRECTORY).catch(ignoreMissingFile);
  return storageKeys?.filter((storageKey) => storageKey.startsWith(keyPrefix)) ?? [];
}

/** False when the file does not exist. */
export async function isModifiedBefore(config: ServerConfig, storageKey: string, timeMs: number): Promise<boolean> {
  const stats = await stat(getStoragePath(config, storageKey)).catch(ignoreMissingFile);
  return stats !== undefined && stats.mtimeMs < timeMs;
}
