import { DomainError, type Attachment } from '@weeklane/domain';
import { sql } from 'kysely';
import type { Database } from '../database/schema';

export interface TaskBoard {
  boardId: string;
  ownerId: string;
}

/** Resolves to undefined when the task is deleted or the user is not a current member of its board. */
export function findTaskBoard(database: Database, taskId: string, userId: string): Promise<TaskBoard | undefined> {
  return database
    .selectFrom('tasks')
    .innerJoin('boards', 'boards.id', 'tasks.boardId')
    .innerJoin('members', 'members.boardId', 'tasks.boardId')
    .select(['tasks.boardId', 'boards.ownerId'])
    .where('tasks.id', '=', taskId)
    .where('tasks.deletedAt', 'is', null)
    .where('members.userId', '=', userId)
    .where('members.leftAt', 'is', null)
    .executeTakeFirst();
}

export async function requireReadableAttachment(database: Database, id: string, userId: string): Promise<Attachment> {
  const attachment = await database.selectFrom('attachments').selectAll().where('id', '=', id).executeTakeFirst();
  if (!attachment || !(await findTaskBoard(database, attachment.taskId, userId))) {
    throw new DomainError(404, 'attachment_not_found', `attachmentId=${id} does not exist for userId=${userId}`);
  }
  return attachment;
}

/** Includes the files of deleted tasks until they are erased, so that restoring a task cannot exceed the limit. */
export async function sumUsedBytes(database: Database, ownerId: string): Promise<number> {
  const { usedBytes } = await database
    .selectFrom('attachments')
    .innerJoin('boards', 'boards.id', 'attachments.boardId')
    .select(sql<number>`coalesce(sum("sizeBytes"), 0)::bigint`.as('usedBytes'))
    .where('boards.ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return usedBytes;
}
