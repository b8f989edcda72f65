import { access, constants, mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { ServerConfig } from '../config';
import { getErrorCode } from '../getErrorCode';
import { StartupError } from '../StartupError';
import { getStoragePath } from './getStoragePath';

function ignoreMissingFile(error: unknown): undefined {
  if (getErrorCode(error) !== 'ENOENT') {
    throw error;
  }
}

/** Creates STORAGE_DIRECTORY if it is missing. Throws a StartupError unless this process can write to it. */
export async function prepareStorageDirectory({
  STORAGE_DIRECTORY,
}: Pick<ServerConfig, 'STORAGE_DIRECTORY'>): Promise<void> {
  try {
    await mkdir(STORAGE_DIRECTORY, { recursive: true });
    await access(STORAGE_DIRECTORY, constants.W_OK);
  } catch (error) {
    throw new StartupError(`Set STORAGE_DIRECTORY to a writable directory (${String(error)}).`);
  }
}

/** Resolves to the file's size in bytes after it is flushed to disk. After a failure a partial file may remain. */
export async function writeStoredFile(config: ServerConfig, storageKey: string, content: Readable): Promise<number> {
  const path = getStoragePath(config, storageKey);
  await writeFile(path, content, { flush: true });
  return (await stat(path)).size;
}

/** Resolves to undefined when the file does not exist, as after a removal since its row was read. */
export async function openStoredFile(config: ServerConfig, storageKey: string): Promise<Readable | undefined> {
  const fileHandle = await open(getStoragePath(config, storageKey)).catch(ignoreMissingFile);
  return fileHandle?.createReadStream();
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
