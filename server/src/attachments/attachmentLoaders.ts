import type { attachmentArgsSchemas } from '@weeklane/domain';
import { sql } from 'kysely';
import type { MutationLoaders } from '../sync/MutationLoaders';

export const attachmentLoaders: MutationLoaders<keyof typeof attachmentArgsSchemas> = {
  deleteAttachment: (transaction, _actorId, { boardId, attachmentId }) =>
    transaction.lockBoards([boardId], { attachments: sql`id = ${attachmentId}` }),
};
