import { Readable } from 'node:stream';
import type { Attachment, RowSet } from '@weeklane/domain';
import type { ServerContext } from '../ServerContext';
import { openStoredFile } from '../storage/storedFiles';
import type { ZipEntry } from './createZipStream';
import { selectBoardRows, selectReadableBoards, selectUserRows } from './exportQueries';
import { serializeEvents } from './serializeEvents';
import { toPathSegment } from './toPathSegment';

const INTERNAL_FIELDS = ['writeTimes', 'storageKey'];

function omitInternalField(fieldName: string, value: unknown): unknown {
  return INTERNAL_FIELDS.includes(fieldName) ? undefined : value;
}

function buildTextEntry(path: string, text: string): ZipEntry {
  return { path, content: Readable.from(Buffer.from(text)), isCompressible: true };
}

function buildJsonEntry(path: string, rows: RowSet): ZipEntry {
  return buildTextEntry(path, JSON.stringify(rows, omitInternalField, 2));
}

async function* generateFileEntries(context: ServerContext, attachments: Attachment[]): AsyncGenerator<ZipEntry> {
  for (const attachment of attachments) {
    const content = await openStoredFile(context.config, attachment.storageKey);
    if (content) {
      yield { path: `files/${attachment.id}/${toPathSegment(attachment.fileName)}`, content, isCompressible: false };
    } else {
      context.logger.warn({ attachmentId: attachment.id }, 'Export skipped an attachment without a stored file');
    }
  }
}

/** Reads only synced columns, so the export holds no secret and nothing that the user's devices cannot read. */
export async function* generateExportEntries(context: ServerContext, userId: string): AsyncGenerator<ZipEntry> {
  const { database } = context;
  const userRows = await selectUserRows(database, userId);
  yield buildJsonEntry('account.json', userRows);
  if (userRows.events?.length) {
    yield buildTextEntry('calendar.ics', serializeEvents(userRows.events));
  }

  const avatar = await database.selectFrom('avatars').select('content').where('userId', '=', userId).executeTakeFirst();
  if (avatar) {
    yield { path: 'avatar.jpg', content: Readable.from(avatar.content), isCompressible: false };
  }

  for (const board of await selectReadableBoards(database, userId)) {
    const rows = await selectBoardRows(database, board.id);
    yield buildJsonEntry(`boards/${toPathSegment(board.name)} (${board.id}).json`, rows);
    yield* generateFileEntries(context, rows.attachments?.filter(({ uploaderId }) => uploaderId === userId) ?? []);
  }
}
