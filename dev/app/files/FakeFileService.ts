import { FileError } from '@weeklane/app/src/services/files/FileError';
import type {
  DownloadRequest,
  FileService,
  LocalFile,
  PhotoSource,
  StoredFileKey,
  UploadRequest,
} from '@weeklane/app/src/services/files/FileServices';
import { encodeMultipartFile, MULTIPART_HEADERS } from './encodeMultipartFile';
import { downloadBytes, sendMultipartBody } from './httpTransfers';

interface FakeFile {
  name: string;
  mimeType: string;
  content: Buffer;
}

/** An in-memory file system with scripted pickers. Uploads and downloads are real HTTP requests. */
export class FakeFileService implements FileService {
  readonly openedFiles: FakeFile[] = [];
  readonly sharedFiles: FakeFile[] = [];
  isCameraDenied = false;

  private readonly contentsByUri = new Map<string, Buffer>();
  private readonly pickerResults: LocalFile[] = [];
  private createdFileCount = 0;

  /** The next picker returns this file. Without one, a picker is cancelled. */
  queuePickedFile(file: FakeFile): void {
    this.pickerResults.push(this.createFile(file));
  }

  createFile({ name, mimeType, content }: FakeFile, directory = 'cache'): LocalFile {
    this.createdFileCount += 1;
    const uri = `file:///${directory}/${this.createdFileCount}`;
    this.contentsByUri.set(uri, content);
    return { uri, name, mimeType, sizeBytes: content.length };
  }

  listUserFileUris(userId: string): string[] {
    return [...this.contentsByUri.keys()].filter((uri) => uri.startsWith(`file:///${userId}/`));
  }

  pickPhoto(source: PhotoSource): Promise<LocalFile | null> {
    if (source === 'camera' && this.isCameraDenied) {
      return Promise.reject(new FileError('camera_denied', 'isCameraDenied=true'));
    }
    return this.pickFile();
  }

  pickFile(): Promise<LocalFile | null> {
    return Promise.resolve(this.pickerResults.shift() ?? null);
  }

  async uploadFile<Body>(request: UploadRequest<Body>): Promise<Body> {
    const body = encodeMultipartFile(await this.readContent(request.file.uri), request.file.mimeType);
    return sendMultipartBody({ ...request, headers: { ...request.headers, ...MULTIPART_HEADERS } }, body);
  }

  async downloadFile(request: DownloadRequest): Promise<LocalFile> {
    return this.createFile({ ...request, content: Buffer.from(await downloadBytes(request)) }, request.userId);
  }

  async openFile({ uri, name, mimeType }: LocalFile): Promise<void> {
    this.openedFiles.push({ name, mimeType, content: await this.readContent(uri) });
  }

  async shareFile({ uri, name, mimeType }: LocalFile): Promise<void> {
    this.sharedFiles.push({ name, mimeType, content: await this.readContent(uri) });
  }

  async storeFile(key: StoredFileKey, { uri }: LocalFile): Promise<void> {
    this.contentsByUri.set(this.getStoredFileUri(key), await this.readContent(uri));
    this.contentsByUri.delete(uri);
  }

  getStoredFileUri({ userId, fileId }: StoredFileKey): string {
    return `file:///${userId}/${fileId}`;
  }

  deleteStoredFile(key: StoredFileKey): Promise<void> {
    this.contentsByUri.delete(this.getStoredFileUri(key));
    return Promise.resolve();
  }

  deleteUserFiles(userId: string): Promise<void> {
    this.listUserFileUris(userId).forEach((uri) => this.contentsByUri.delete(uri));
    return Promise.resolve();
  }

  private readContent(uri: string): Promise<Buffer> {
    const content = this.contentsByUri.get(uri);
    if (!content) {
      return Promise.reject(new FileError('file_unreadable', `uri=${uri} does not exist`));
    }
    return Promise.resolve(content);
  }
}
