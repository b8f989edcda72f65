import { boardReferenceSchema, deletedTaskListSchema, DomainError } from '@weeklane/domain';
import type { Database } from '../database/schema';
import type { Api } from '../http/createApi';
import type { ServerContext } from '../ServerContext';
import { isRestorable } from '../sync/restorePeriod';

async function assertCurrentMember(database: Database, boardId: string, userId: string): Promise<void> {
  const member = await database
    .selectFrom('members')
    .select('id')
    .where('boardId', '=', boardId)
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .executeTakeFirst();
  if (!member) {
    throw new DomainError(404, 'board_not_found', `boardId=${boardId} does not exist for userId=${userId}`);
  }
}

export function registerDeletedTaskRoutes(api: Api, { database }: ServerContext): void {
  api.get(
    '/boards/:boardId/deleted-tasks',
    {
      schema: {
        summary: 'List the restorable tasks of a board, most recently deleted first',
        params: boardReferenceSchema,
        response: { 200: deletedTaskListSchema },
      },
    },
    async ({ session, params }) => {
      await assertCurrentMember(database, params.boardId, session.userId);
      return database
        .selectFrom('tasks')
        .selectAll()
        .where('boardId', '=', params.boardId)
        .where(isRestorable)
        .orderBy('deletedAt', 'desc')
        .$narrowType<{ deletedAt: string }>()
        .execute();
    },
  );
}
