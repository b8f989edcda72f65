import {
  assertUploadLimits,
  DAY_MS,
  requireWritableBoard,
  requireWritableTask,
  RESTORE_PERIOD_DAYS,
  sumOwnedBytes,
  type Dataset,
} from '@weeklane/domain';
import type { LocalDatabase } from '../LocalDatabase';
import { getTargetId } from '../queue/mutationTargets';
import type { Upload } from './Upload';

/** Throws the DomainError that the server would answer with. `queuedUploads` count as used storage. */
export function assertUploadAllowed(data: Dataset, userId: string, upload: Upload, queuedUploads: Upload[]): void {
  requireWritableTask(data, upload, userId);
  const { ownerId } = requireWritableBoard(data, upload.boardId, userId);
  const waitingUploads = queuedUploads.filter(({ errorCode, taskId }) => errorCode === null && data.tasks.get(taskId));
  assertUploadLimits({
    uploader: data.users.get(userId),
    owner: data.users.get(ownerId),
    ownerUsedBytes: sumOwnedBytes(data, ownerId, [...data.attachments.listAll(), ...waitingUploads]),
    sizeBytes: upload.sizeBytes,
    now: upload.createdAt,
  });
}

/** An upload waits for a connection, and for the pending mutations of its task and board, which may create them. */
export function isReadyToSend({ data, statusStore }: LocalDatabase, { boardId, taskId, errorCode }: Upload): boolean {
  const { connection, pendingEntries } = statusStore.getState();
  if (connection !== 'online' || errorCode !== null || !data.tasks.get(taskId)) {
    return false;
  }
  const pendingTargetIds = pendingEntries.map((entry) => getTargetId(entry.mutation));
  return !pendingTargetIds.includes(taskId) && !pendingTargetIds.includes(boardId);
}

/** An upload outlives its task for the restore period, so that it continues if the task is restored. */
export function isExpired({ data, statusStore }: LocalDatabase, { taskId, createdAt }: Upload): boolean {
  const isTaskMissing = statusStore.getState().hasCompleteCopy && !data.tasks.get(taskId);
  return isTaskMissing && Date.now() - Date.parse(createdAt) > RESTORE_PERIOD_DAYS * DAY_MS;
}
