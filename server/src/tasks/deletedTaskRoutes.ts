import { boardReferenceSchema, deletedTaskListSchema, requireReadableBoard } from '@weeklane/domain';
import { selectMembership } from '../boards/selectMembership';
import type { Api } from '../http/createApi';
import type { ServerContext } from '../ServerContext';
import { isRestorable } from '../sync/restorePeriod';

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
    async ({ session: { userId }, params: { boardId } }) => {
      requireReadableBoard(await selectMembership(database, boardId, userId), boardId, userId);
      return database
        .selectFrom('tasks')
        .selectAll()
        .where('boardId', '=', boardId)
        .where(isRestorable)
        .orderBy('deletedAt', 'desc')
        .$narrowType<{ deletedAt: string }>()
        .execute();
    },
  );
}
