import type {
  FileServices,
  LocalFile,
  StoredFileKey,
  UploadRequest,
} from '@weeklane/app/src/services/files/FileServices';
import { createLocalFile, pickFile, pickPhoto } from './browserPickers';
import { downloadBytes, sendMultipartBody } from './httpTransfers';

function getCacheUrl({ fileId }: StoredFileKey): string {
  return `${location.origin}/stored-files/${fileId}`;
}

async function readBlob(uri: string): Promise<Blob> {
  const response = (await caches.match(uri)) ?? (await fetch(uri));
  return response.blob();
}

async function uploadFile<Body>(request: UploadRequest<Body>): Promise<Body> {
  const form = new FormData();
  form.append('file', new Blob([await readBlob(request.file.uri)], { type: request.file.mimeType }));
  return sendMultipartBody(request, form);
}

function saveToDownloads({ uri, name }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
}

/** Stored files are kept in one CacheStorage cache for each user. After a reload they upload, but have no thumbnail. */
export function createBrowserFileServices(): FileServices {
  const objectUrlsByFileId = new Map<string, string>();
  return {
    files: {
      pickPhoto,
      pickFile,
      uploadFile,
      openFile: saveToDownloads,
      shareFile: saveToDownloads,
      getStoredFileUri: (key) => objectUrlsByFileId.get(key.fileId) ?? getCacheUrl(key),

      async downloadFile(request) {
        return createLocalFile(new Blob([await downloadBytes(request)], { type: request.mimeType }), request.name);
      },

      async storeFile(key, { uri }) {
        const cache = await caches.open(key.userId);
        await cache.put(getCacheUrl(key), new Response(await readBlob(uri)));
        objectUrlsByFileId.set(key.fileId, uri);
      },

      async deleteStoredFile(key) {
        const cache = await caches.open(key.userId);
        await cache.delete(getCacheUrl(key));
      },

      async deleteUserFiles(userId) {
        await caches.delete(userId);
      },
    },
  };
}
