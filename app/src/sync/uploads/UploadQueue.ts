import {
  attachmentSchema,
  DomainError,
  MAX_FILE_NAME_LENGTH,
  truncateText,
  type TaskReference,
} from '@weeklane/domain';
import { createStore } from 'zustand/vanilla';
import type { FileService, LocalFile, StoredFileKey } from '../../services/files/FileServices';
import { getRequestTarget } from '../../services/files/getRequestTarget';
import type { Session } from '../../store/Session';
import { STORED_UPLOADS, type Upload } from './Upload';
import { assertUploadAllowed, isExpired, isReadyToSend } from './uploadChecks';

type UploadSession = Pick<Session, 'userId' | 'token' | 'api' | 'engine' | 'preferences'>;
type FailureListener = (upload: Upload, error: DomainError) => void;

interface UploadQueueState {
  uploads: Upload[];
  /** `progress` is from 0 to 1. */
  transfer: { uploadId: string; progress: number } | null;
}

/** Sends attachments one at a time, independently of the mutation queue. Its uploads survive a restart. */
export class UploadQueue {
  readonly store = createStore<UploadQueueState>(() => ({ uploads: [], transfer: null }));

  private transferController: AbortController | null = null;
  private onFailure: FailureListener | null = null;
  private isStarted = false;

  constructor(
    private readonly session: UploadSession,
    private readonly services: { files: FileService; createId: () => string },
  ) {
    this.store.setState({ uploads: session.preferences.get(STORED_UPLOADS) });
  }

  /** Returns a function that stops the queue. An interrupted upload is sent again after the next start. */
  start(onFailure: FailureListener): () => void {
    const { database } = this.session.engine;
    const unsubscribe = database.statusStore.subscribe(() => void this.sendNextUpload());
    this.onFailure = onFailure;
    this.isStarted = true;
    const expiredUploads = this.listUploads().filter((upload) => isExpired(database, upload));
    expiredUploads.forEach((upload) => void this.removeUpload(upload));
    void this.sendNextUpload();

    return () => {
      unsubscribe();
      this.isStarted = false;
      this.transferController?.abort();
    };
  }

  /** Rejects with a DomainError if the device's own check fails or the file cannot be stored. */
  async addUpload({ boardId, taskId }: TaskReference, file: LocalFile): Promise<void> {
    const upload: Upload = {
      id: this.services.createId(),
      boardId,
      taskId,
      fileName: truncateText(file.name, MAX_FILE_NAME_LENGTH),
      mimeType: file.mimeType,
      sizeBytes: file.sizeBytes,
      createdAt: new Date().toISOString(),
      errorCode: null,
    };
    assertUploadAllowed(this.session.engine.database.data, this.session.userId, upload, this.listUploads());
    await this.services.files.storeFile(this.getFileKey(upload), file);
    await this.saveUploads([...this.listUploads(), upload]);
  }

  retryUpload(upload: Upload): Promise<void> {
    return this.setErrorCode(upload, null);
  }

  /** The server may already have every byte, so a mutation deletes the attachment or prevents its creation. */
  async cancelUpload(upload: Upload): Promise<void> {
    const { engine } = this.session;
    const { id: attachmentId, boardId } = upload;
    if (this.store.getState().transfer?.uploadId === attachmentId) {
      this.transferController?.abort();
    }
    const board = engine.database.data.boards.get(boardId);
    if (board && !board.archived) {
      engine.mutate({ type: 'deleteAttachment', args: { boardId, attachmentId, cancelsUpload: true } });
    }
    await this.removeUpload(upload);
  }

  getFileUri(upload: Upload): string {
    return this.services.files.getStoredFileUri(this.getFileKey(upload));
  }

  private async sendNextUpload(): Promise<void> {
    const { database } = this.session.engine;
    const upload = this.listUploads().find((candidate) => isReadyToSend(database, candidate));
    if (!upload || !this.isStarted || this.transferController) {
      return;
    }
    this.transferController = new AbortController();
    const { signal } = this.transferController;
    try {
      await this.sendUpload(upload, signal);
    } catch (error) {
      await this.handleFailure(upload, error, signal);
    } finally {
      this.transferController = null;
      this.store.setState({ transfer: null });
    }
    await this.sendNextUpload();
  }

  /** The upload stays queued until its attachment has synced, so that the task never shows neither. */
  private async sendUpload(upload: Upload, signal: AbortSignal): Promise<void> {
    if (!this.isSynced(upload)) {
      await this.transferFile(upload, signal);
      await this.session.engine.sync();
    }
    if (this.isSynced(upload) && !signal.aborted) {
      await this.removeUpload(upload);
    }
  }

  private async transferFile(upload: Upload, signal: AbortSignal): Promise<void> {
    const { id, taskId, fileName, mimeType } = upload;
    const path = `/tasks/${taskId}/attachments?attachmentId=${id}&fileName=${encodeURIComponent(fileName)}`;
    const setProgress = (progress: number): void => this.store.setState({ transfer: { uploadId: id, progress } });
    setProgress(0);
    await this.services.files.uploadFile({
      ...getRequestTarget(this.session, path),
      file: { uri: this.getFileUri(upload), mimeType },
      responseSchema: attachmentSchema,
      onProgress: setProgress,
      signal,
    });
  }

  private async handleFailure(upload: Upload, error: unknown, signal: AbortSignal): Promise<void> {
    if (!(error instanceof DomainError)) {
      throw error;
    }
    const isConnectionLost = error.code === 'server_unreachable' && !(await this.isServerReachable());
    if (isConnectionLost || signal.aborted) {
      return;
    }
    // An id conflict means that an earlier attempt succeeded, and that a member has deleted the attachment since.
    if (this.isSynced(upload) || error.code === 'id_conflict') {
      await this.removeUpload(upload);
    } else {
      await this.setErrorCode(upload, error.code);
      this.onFailure?.(upload, error);
    }
  }

  private async isServerReachable(): Promise<boolean> {
    const { engine } = this.session;
    await engine.sync();
    return engine.database.statusStore.getState().connection === 'online';
  }

  private isSynced({ id }: Upload): boolean {
    return this.session.engine.database.data.attachments.get(id) !== undefined;
  }

  private async removeUpload(upload: Upload): Promise<void> {
    await this.saveUploads(this.listUploads().filter(({ id }) => id !== upload.id));
    await this.services.files.deleteStoredFile(this.getFileKey(upload));
  }

  private setErrorCode({ id }: Upload, errorCode: string | null): Promise<void> {
    return this.saveUploads(this.listUploads().map((upload) => (upload.id === id ? { ...upload, errorCode } : upload)));
  }

  private async saveUploads(uploads: Upload[]): Promise<void> {
    this.store.setState({ uploads });
    await this.session.preferences.set(STORED_UPLOADS, uploads);
    void this.sendNextUpload();
  }

  private listUploads(): Upload[] {
    return this.store.getState().uploads;
  }

  private getFileKey({ id }: Upload): StoredFileKey {
    return { userId: this.session.userId, fileId: id };
  }
}
