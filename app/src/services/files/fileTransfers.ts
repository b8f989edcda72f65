import { errorResponseSchema } from '@weeklane/domain';
import { randomUUID } from 'expo-crypto';
import { Directory, File, UploadType } from 'expo-file-system';
import { z } from 'zod';
import { ApiError, parseResponse } from '../api/apiClient';
import { parseStoredJson } from '../storage/parseStoredJson';
import { FileError, runFileOperation } from './FileError';
import type { DownloadRequest, LocalFile, UploadRequest } from './FileServices';
import { sanitizeFileName } from './sanitizeFileName';
import { getDownloadDirectory } from './userFiles';

/** expo-file-system reports the HTTP status of a rejected download only in its error message. */
const STATUS_CODE_PATTERN = /response has status:? (\d{3})/;

function throwTransferError(error: unknown): never {
  const message = String(error);
  const statusCode = Number(STATUS_CODE_PATTERN.exec(message)?.[1] ?? 0);
  throw new ApiError(statusCode, statusCode ? 'download_failed' : 'server_unreachable', message);
}

export async function uploadFile<Body>(request: UploadRequest<Body>): Promise<Body> {
  const file = new File(request.file.uri);
  if (!file.exists) {
    throw new FileError('file_unreadable', `uri=${file.uri} does not exist`);
  }
  const { status, body } = await file
    .upload(request.url, {
      httpMethod: request.method ?? 'POST',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: request.file.mimeType,
      headers: request.headers,
      signal: request.signal,
      // An iOS background session waits for days for a connection, so only an upload that can be aborted uses one.
      sessionType: request.signal ? 'background' : 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => request.onProgress?.(totalBytes > 0 ? bytesSent / totalBytes : 0),
    })
    .catch(throwTransferError);

  if (status >= 300) {
    const detail = parseStoredJson(errorResponseSchema, body)?.error;
    throw new ApiError(status, detail?.code ?? 'server_unreachable', detail?.message ?? `Upload has status=${status}`);
  }
  return parseResponse(request.responseSchema, { data: parseStoredJson(z.unknown(), body) });
}

export async function downloadFile(request: DownloadRequest): Promise<LocalFile> {
  const { url, headers, name, mimeType } = request;
  const directory = new Directory(getDownloadDirectory(request.userId), request.cacheKey ?? randomUUID());
  const file = new File(directory, sanitizeFileName(name));
  if (!file.exists) {
    // Android leaves a partial file after a failure, which must not count as a cached download.
    const partialFile = new File(directory, '.partial');
    await runFileOperation('file_unwritable', () => directory.create({ intermediates: true, idempotent: true }));
    await File.downloadFileAsync(url, partialFile, { headers, idempotent: true }).catch(throwTransferError);
    await runFileOperation('file_unwritable', () => partialFile.move(file));
  }
  return { uri: file.uri, name, mimeType, sizeBytes: file.size };
}
