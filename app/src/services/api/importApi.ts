import {
  importResultSchema,
  trelloImportResultSchema,
  trelloPreviewSchema,
  type ImportResult,
  type TaskStatus,
  type TrelloImportResult,
  type TrelloPreview,
} from '@weeklane/domain';
import type { z } from 'zod';

/** Posts one chosen file to `path`. */
export type FileUploader = <Body>(path: string, responseSchema: z.ZodType<Body>) => Promise<Body>;

export function importCalendar(uploadFile: FileUploader): Promise<ImportResult> {
  return uploadFile('/imports/ics', importResultSchema);
}

export function previewTrelloBoard(uploadFile: FileUploader): Promise<TrelloPreview> {
  return uploadFile('/imports/trello/preview', trelloPreviewSchema);
}

/** `listStatuses` follows the order of the preview's lists. A retry with the same `boardId` adds nothing. */
export function importTrelloBoard(
  uploadFile: FileUploader,
  boardId: string,
  listStatuses: TaskStatus[],
): Promise<TrelloImportResult> {
  const path = `/imports/trello?boardId=${boardId}&listStatuses=${listStatuses.join(',')}`;
  return uploadFile(path, trelloImportResultSchema);
}
