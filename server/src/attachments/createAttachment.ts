import {
  assertPlanLimit,
  assertUploadLimits,
  DomainError,
  getEffectivePlan,
  PLAN_LIMITS,
  requireWritableTask,
  type Attachment,
  type Dataset,
  type Plan,
} from '@weeklane/domain';
import { sql } from 'kysely';
import { isTransientDatabaseError } from '../database/errors';
import { rejectUniqueViolation } from '../database/rejectUniqueViolation';
import type { Database } from '../database/schema';
import type { ServerContext } from '../ServerContext';
import { removeStoredFile } from '../storage/storedFiles';
import { selectDataset, type RowConditions } from '../sync/selectRows';
import { runSyncTransaction, type SyncTransaction } from '../sync/SyncTransaction';
import { writeRows } from '../sync/writeRows';
import { findTaskBoard, sumUsedBytes, type TaskBoard } from './attachmentQueries';
import { createAttachmentStorageKey } from './attachmentStorageKeys';
import type { FileDestination, ReceivedFile } from './receiveFile';

type Upload = Pick<Attachment, 'id' | 'taskId' | 'uploaderId' | 'fileName'>;

async function requireTaskBoard(database: Database, { taskId, uploaderId }: Upload): Promise<TaskBoard> {
  const taskBoard = await findTaskBoard(database, taskId, uploaderId);
  if (!taskBoard) {
    throw new DomainError(404, 'task_not_found', `taskId=${taskId} does not exist for userId=${uploaderId}`);
  }
  return taskBoard;
}

function buildRowConditions({ id, taskId, uploaderId }: Upload, { boardId, ownerId }: TaskBoard): RowConditions {
  return {
    users: sql`id in (${uploaderId}, ${ownerId})`,
    boards: sql`id = ${boardId}`,
    members: sql`"boardId" = ${boardId} and "leftAt" is null`,
    tasks: sql`id = ${taskId}`,
    attachments: sql`id = ${id}`,
  };
}

/** Returns the attachment that an earlier attempt of the same upload created. */
function findEarlierResult(data: Dataset, { id, taskId, uploaderId }: Upload): Attachment | undefined {
  const attachment = data.attachments.get(id);
  if (attachment && (attachment.taskId !== taskId || attachment.uploaderId !== uploaderId)) {
    throw new DomainError(409, 'id_conflict', `attachmentId=${id} belongs to another task or uploader`);
  }
  return attachment;
}

function getUploaderPlan(data: Dataset, uploaderId: string): Plan {
  const uploader = data.users.get(uploaderId);
  return uploader ? getEffectivePlan(uploader, new Date().toISOString()) : 'free';
}

/**
 * The owner's lock makes concurrent checks of the storage limit run one at a time.
 * Resolves to null when the board got another owner before it was locked.
 */
async function insertAttachment(
  transaction: SyncTransaction,
  upload: Upload & ReceivedFile,
): Promise<Attachment | null> {
  const { boardId, ownerId } = await requireTaskBoard(transaction.database, upload);
  await transaction.lockUsers([ownerId]);
  await transaction.lockBoards([boardId], buildRowConditions(upload, { boardId, ownerId }));
  const { database, data, now } = transaction;

  const earlierResult = findEarlierResult(data, upload);
  if (earlierResult) {
    return earlierResult;
  }
  requireWritableTask(data, { boardId, taskId: upload.taskId }, upload.uploaderId);
  if (data.boards.get(boardId)?.ownerId !== ownerId) {
    return null;
  }
  assertUploadLimits({
    uploader: data.users.get(upload.uploaderId),
    owner: data.users.get(ownerId),
    ownerUsedBytes: await sumUsedBytes(database, ownerId),
    sizeBytes: upload.sizeBytes,
    now,
  });

  const attachment: Attachment = { ...upload, boardId, status: 'ready', createdAt: now };
  writeRows(transaction, [{ operation: 'insert', collection: 'attachments', row: attachment }]);
  return attachment;
}

async function commitAttachment(context: ServerContext, upload: Upload & ReceivedFile): Promise<Attachment> {
  const attachment = await runSyncTransaction(context, (transaction) => insertAttachment(transaction, upload)).catch(
    rejectUniqueViolation('id_conflict', `attachmentId=${upload.id} is in use or was deleted`),
  );
  return attachment ?? commitAttachment(context, upload);
}

/** A failure must not replace the request's result; the orphan sweep removes the file later. */
function discardFile({ config, logger }: ServerContext, storageKey: string): Promise<void> {
  return removeStoredFile(config, storageKey).catch((error: unknown) =>
    logger.warn({ err: error, storageKey }, 'Removing an unused upload failed'),
  );
}

/** Checks access, receives the file while no transaction is open, then checks again under lock and commits the row. */
export async function createAttachment(
  context: ServerContext,
  upload: Upload,
  receiveFile: (destination: FileDestination) => Promise<ReceivedFile>,
): Promise<Attachment> {
  const taskBoard = await requireTaskBoard(context.database, upload);
  const data = await selectDataset(context.database, buildRowConditions(upload, taskBoard));
  const earlierResult = findEarlierResult(data, upload);
  if (earlierResult) {
    return earlierResult;
  }
  requireWritableTask(data, { boardId: taskBoard.boardId, taskId: upload.taskId }, upload.uploaderId);

  const uploaderPlan = getUploaderPlan(data, upload.uploaderId);
  const storageKey = createAttachmentStorageKey();
  try {
    const file = await receiveFile({ storageKey, maxBytes: PLAN_LIMITS[uploaderPlan].maxAttachmentBytes });
    // An oversized file is truncated, so it is rejected even if the uploader has upgraded meanwhile.
    assertPlanLimit('attachment_size_limit', uploaderPlan, file.sizeBytes);
    const attachment = await commitAttachment(context, { ...upload, ...file });
    if (attachment.storageKey !== storageKey) {
      await discardFile(context, storageKey);
    }
    return attachment;
  } catch (error) {
    // After a lost database connection the row may have been committed, so the file is left to the orphan sweep.
    if (!isTransientDatabaseError(error)) {
      await discardFile(context, storageKey);
    }
    throw error;
  }
}
