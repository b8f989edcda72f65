import { idSchema, taskStatusSchema, trelloImportResultSchema, trelloPreviewSchema } from '@weeklane/domain';
import { z } from 'zod';
import type { Api } from '../../http/createApi';
import type { ServerContext } from '../../ServerContext';
import { readImportFile } from '../readImportFile';
import { convertBoard, previewBoard } from './convertBoard';
import { parseTrelloExport } from './parseTrelloExport';
import { storeBoard } from './storeBoard';

const importQuerySchema = z.object({
  boardId: idSchema,
  listStatuses: z
    .string()
    .transform((text) => (text ? text.split(',') : []))
    .pipe(z.array(taskStatusSchema))
    .optional()
    .describe('Comma-separated statuses, one for each list of the preview and in its order. Defaults to the guess.'),
});

export function registerTrelloImportRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/imports/trello/preview',
    {
      schema: {
        summary: 'List the open lists of the Trello export in the multipart field `file`, each with a guessed status',
        consumes: ['multipart/form-data'],
        response: { 200: trelloPreviewSchema },
      },
    },
    async (request) => previewBoard(await parseTrelloExport(await readImportFile(context.database, request))),
  );

  api.post(
    '/imports/trello',
    {
      schema: {
        summary: 'Import the Trello export in the multipart field `file`; a retry with the same boardId adds nothing',
        consumes: ['multipart/form-data'],
        querystring: importQuerySchema,
        response: { 200: trelloImportResultSchema },
      },
    },
    async (request) => {
      const { boardId, listStatuses } = request.query;
      const board = convertBoard(
        await parseTrelloExport(await readImportFile(context.database, request)),
        listStatuses,
      );
      await storeBoard(context, { boardId, ownerId: request.session.userId, board });
      return {
        boardId,
        importedCount: board.tasks.length,
        checklistItemCount: board.tasks.flatMap((task) => task.checklistItems).length,
        commentCount: board.tasks.flatMap((task) => task.comments).length,
        warnings: board.warnings,
      };
    },
  );
}
