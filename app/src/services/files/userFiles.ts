import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { runFileOperation } from './FileError';
import type { LocalFile, StoredFileKey } from './FileServices';

function getStoredFileDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'uploads', userId);
}

export function getDownloadDirectory(userId: string): Directory {
  return new Directory(Paths.cache, 'downloads', userId);
}

function deleteIfExists(entry: File | Directory): Promise<void> {
  return runFileOperation('file_unwritable', () => {
    if (entry.exists) {
      entry.delete();
    }
  });
}

export function getStoredFileUri({ userId, fileId }: StoredFileKey): string {
  return new File(getStoredFileDirectory(userId), fileId).uri;
}

export function storeFile(key: StoredFileKey, file: LocalFile): Promise<void> {
  return runFileOperation('file_unwritable', () => {
    getStoredFileDirectory(key.userId).create({ intermediates: true, idempotent: true });
    return new File(file.uri).move(new File(getStoredFileUri(key)));
  });
}

export function deleteStoredFile(key: StoredFileKey): Promise<void> {
  return deleteIfExists(new File(getStoredFileUri(key)));
}

export async function deleteUserFiles(userId: string): Promise<void> {
  await Promise.all([
    deleteIfExists(getStoredFileDirectory(userId)),
    deleteIfExists(getDownloadDirectory(userId)),
    Image.clearDiskCache(),
    Image.clearMemoryCache(),
  ]);
}
