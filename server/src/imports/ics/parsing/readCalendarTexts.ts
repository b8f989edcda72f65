import { assertImportSize, ImportFileError } from '@weeklane/domain';
import { Unzip, UnzipInflate } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import { createWrongFileError, decodeImportFile } from '../../fileKinds';

/** Deflate expands by at most about 1,000 times, so one chunk cannot unpack far beyond the size limit. */
const ZIP_CHUNK_BYTES = 16_384;

/** The metadata that macOS adds for each file that it compresses, and the attachments in the app's own export. */
const IGNORED_PATH_PATTERN = /^(__MACOSX|files\/[\da-f-]{36})\//;

function isCalendarEntry(path: string): boolean {
  return path.toLowerCase().endsWith('.ics') && !IGNORED_PATH_PATTERN.test(path);
}

/** Counts the bytes as they are unpacked, because the sizes that a zip declares can be false. */
function unzipCalendarEntries(archive: Buffer): Buffer[] {
  const entries: Buffer[] = [];
  let unpackedBytes = 0;
  const unzip = new Unzip((entry) => {
    if (!isCalendarEntry(entry.name)) {
      return;
    }
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      unpackedBytes += chunk.length;
      assertImportSize(unpackedBytes);
      chunks.push(chunk);
      if (isFinal) {
        entries.push(Buffer.concat(chunks));
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length; offset += ZIP_CHUNK_BYTES) {
    const endOffset = offset + ZIP_CHUNK_BYTES;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
  }
  return entries;
}

function readZip(archive: Buffer): Buffer[] {
  try {
    return unzipCalendarEntries(archive);
  } catch (error) {
    // fflate reports malformed data with a plain Error.
    throw error instanceof ImportFileError
      ? error
      : new ImportFileError('This zip is damaged or has a password. Export your calendar again.');
  }
}

/** Joins continuation lines on the bytes, because a line may be folded inside a UTF-8 sequence (RFC 5545, 3.1). */
function unfoldLines(content: Buffer): Buffer {
  return Buffer.from(content.toString('binary').replace(/(?:\r\n|\r|\n)[ \t]/g, ''), 'binary');
}

async function readCalendarText(content: Buffer): Promise<string> {
  const text = await decodeImportFile(unfoldLines(content), 'calendar');
  if (!/^[ \t]*BEGIN:VCALENDAR/im.test(text)) {
    throw await createWrongFileError(content, 'calendar');
  }
  return text;
}

/** Returns the unfolded text of an .ics file, or of each one in a zip. Throws an ImportFileError for any other file. */
export async function readCalendarTexts(content: Buffer): Promise<string[]> {
  const fileType = await fileTypeFromBuffer(content);
  const files = fileType?.ext === 'zip' ? readZip(content) : [content];
  if (files.length === 0) {
    throw new ImportFileError(
      'This zip has no calendar in it. Choose a calendar file (.ics) or the zip that Google Calendar exports.',
    );
  }
  return Promise.all(files.map(readCalendarText));
}
