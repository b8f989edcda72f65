import { z } from 'zod';
import { DomainError } from '../common/DomainError';
import { BYTES_PER_MEGABYTE } from '../plans/planLimits';
import { taskStatusSchema } from '../tasks/taskSchemas';

export const MAX_IMPORT_MEGABYTES = 25;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * BYTES_PER_MEGABYTE;

export const IMPORT_FILE_ERROR_CODE = 'invalid_import_file';

/** A rejected file. Unlike in other errors, `message` is in the user's words, and the app shows it as it is. */
export class ImportFileError extends DomainError {
  constructor(message: string, statusCode: 400 | 413 = 400) {
    super(statusCode, IMPORT_FILE_ERROR_CODE, message);
  }
}

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new ImportFileError(`This file is over ${MAX_IMPORT_MEGABYTES} MB, the most that can be imported.`, 413);
  }
}

/** Each warning is a sentence in the user's words that says what was left out or changed, and why. */
export const importResultSchema = z.object({ importedCount: z.number(), warnings: z.array(z.string()) });
export type ImportResult = z.output<typeof importResultSchema>;

export const trelloImportResultSchema = importResultSchema.extend({
  boardId: z.string(),
  checklistItemCount: z.number(),
  commentCount: z.number(),
});
export type TrelloImportResult = z.output<typeof trelloImportResultSchema>;

/** `lists` holds the open lists in board order, each with the status guessed for its cards. */
export const trelloPreviewSchema = z.object({
  boardName: z.string(),
  lists: z.array(z.object({ id: z.string(), name: z.string(), cardCount: z.number(), status: taskStatusSchema })),
});
export type TrelloPreview = z.output<typeof trelloPreviewSchema>;
export type TrelloPreviewList = TrelloPreview['lists'][number];

/** `url` is null while the feed is off. */
export const calendarFeedSchema = z.object({ url: z.string().nullable() });
export type CalendarFeed = z.output<typeof calendarFeedSchema>;
