import { isUtf8 } from 'node:buffer';
import { ImportFileError } from '@weeklane/domain';
import { fileTypeFromBuffer, type FileTypeResult } from 'file-type';

const EXPECTED_FILE_DESCRIPTIONS = {
  calendar: 'a calendar file (.ics) or the zip that Google Calendar exports',
  trello: 'the JSON export of a Trello board (.json)',
};

export type ImportKind = keyof typeof EXPECTED_FILE_DESCRIPTIONS;

const SAMPLE_BYTES = 1024;

const DESCRIPTIONS_BY_EXTENSION: Record<string, string> = {
  cfb: 'an older Microsoft Office file',
  docx: 'a Word document',
  gz: 'a gzip archive',
  pdf: 'a PDF document',
  pptx: 'a PowerPoint presentation',
  pst: 'an Outlook data file (.pst)',
  rtf: 'a rich text document (.rtf)',
  vcf: 'a contacts file (.vcf)',
  xlsx: 'an Excel spreadsheet',
  xml: 'an XML file',
  zip: 'a zip archive',
};

const DESCRIPTIONS_BY_MEDIA_TYPE: Record<string, string> = {
  audio: 'an audio file',
  image: 'an image',
  video: 'a video',
};

/** Text formats have no signature that `file-type` detects, so they are told apart by their first line. */
const TEXT_FORMATS = [
  { pattern: /^BEGIN:VCALENDAR/i, description: 'a calendar file (.ics)' },
  { pattern: /^[{[]/, description: 'a JSON file' },
  { pattern: /^</, description: 'a web page' },
  { pattern: /^(?:[^,;\t\r\n]*[,;\t](?! )){2}/, description: 'a spreadsheet (CSV)' },
  { pattern: /^$/, description: 'an empty file' },
];

/** Returns undefined for text. `file-type` reports the BOM of UTF-16 text as `mp1` audio. */
async function detectFileType(content: Uint8Array): Promise<FileTypeResult | undefined> {
  const fileType = await fileTypeFromBuffer(content);
  return fileType?.ext === 'ics' || fileType?.ext === 'mp1' ? undefined : fileType;
}

async function describeFile(content: Uint8Array): Promise<string> {
  const fileType = await detectFileType(content);
  if (fileType) {
    const [mediaType = ''] = fileType.mime.split('/');
    return (
      DESCRIPTIONS_BY_EXTENSION[fileType.ext] ?? DESCRIPTIONS_BY_MEDIA_TYPE[mediaType] ?? `a .${fileType.ext} file`
    );
  }
  const sample = new TextDecoder().decode(content.subarray(0, SAMPLE_BYTES)).trim();
  return TEXT_FORMATS.find(({ pattern }) => pattern.test(sample))?.description ?? 'a text file';
}

/** The error's message names what `content` is and what an import of `importKind` expects. */
export async function createWrongFileError(content: Uint8Array, importKind: ImportKind): Promise<ImportFileError> {
  return new ImportFileError(
    `This is ${await describeFile(content)}. Choose ${EXPECTED_FILE_DESCRIPTIONS[importKind]}.`,
  );
}

/** Decodes UTF-8 and drops a BOM. For other bytes, throws an ImportFileError that names the file type or the encoding. */
export async function decodeImportFile(content: Uint8Array, importKind: ImportKind): Promise<string> {
  if (isUtf8(content)) {
    return new TextDecoder().decode(content);
  }
  if (await detectFileType(content)) {
    throw await createWrongFileError(content, importKind);
  }
  throw new ImportFileError(
    `This file isn’t UTF-8 text. Choose ${EXPECTED_FILE_DESCRIPTIONS[importKind]} as it was exported, or save it again as UTF-8.`,
  );
}
