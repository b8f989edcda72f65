import type { z } from 'zod';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export type PhotoSource = 'library' | 'camera';

export interface PhotoOptions {
  /** Lets the user crop a square, and scales it to this many pixels a side. */
  squareSize?: number;
}

export interface UploadRequest<Body> {
  file: Pick<LocalFile, 'uri' | 'mimeType'>;
  url: string;
  method?: 'POST' | 'PUT';
  headers: Record<string, string>;
  responseSchema: z.ZodType<Body>;
  /** `progress` is from 0 to 1. */
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

export interface DownloadRequest extends Pick<LocalFile, 'name' | 'mimeType'> {
  url: string;
  headers: Record<string, string>;
  /** `deleteUserFiles` with this id deletes the download. */
  userId: string;
  /** For immutable content: an earlier download with the same key is reused. */
  cacheKey?: string;
}

/** Names a file that outlives a restart. Persist this and never the URI, which changes when iOS updates the app. */
export interface StoredFileKey {
  userId: string;
  fileId: string;
}

/** Every expected failure is a DomainError: an ApiError for a request, and a FileError for the device. */
export interface FileService {
  /** Resolves to a compressed JPEG without metadata, or to null when the user cancels. */
  pickPhoto(source: PhotoSource, options?: PhotoOptions): Promise<LocalFile | null>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<LocalFile | null>;
  /** Sends the file as the multipart field `file`. */
  uploadFile<Body>(request: UploadRequest<Body>): Promise<Body>;
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  /** Shows the file in the system's viewer, or else in the share sheet. */
  openFile(file: LocalFile): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  /** Moves a picked file out of the cache, which the system may clear. */
  storeFile(key: StoredFileKey, file: LocalFile): Promise<void>;
  getStoredFileUri(key: StoredFileKey): string;
  deleteStoredFile(key: StoredFileKey): Promise<void>;
  /** Deletes the user's stored files, downloads and cached images. */
  deleteUserFiles(userId: string): Promise<void>;
}

export interface FileServices {
  files: FileService;
}
