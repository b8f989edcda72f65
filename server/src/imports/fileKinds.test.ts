import { buildJpegHeader } from '@weeklane/dev/testing/buildJpegHeader';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createWrongFileError, decodeImportFile } from './fileKinds';

const ZIP_CONTENT = zipSync({ 'board.json': Buffer.from('{}') });

test.each([
  ['a PDF document', Buffer.from('%PDF-1.7\n')],
  ['an image', buildJpegHeader(64, 64)],
  ['a zip archive', ZIP_CONTENT],
  ['a calendar file (.ics)', Buffer.from('\uFEFFBEGIN:VCALENDAR\r\n')],
  ['a web page', Buffer.from('<!doctype html>')],
  ['a spreadsheet (CSV)', Buffer.from('Card ID,Card Name,Card URL\n')],
  ['a text file', Buffer.from('Hello, Mira, here it is')],
  ['an empty file', Buffer.alloc(0)],
])('createWrongFileError names %s', async (description, content) => {
  const error = await createWrongFileError(content, 'trello');

  expect(error.message).toBe(`This is ${description}. Choose the JSON export of a Trello board (.json).`);
});

test.each([4, 20, 35, 42])('createWrongFileError names a zip that is truncated to %i bytes', async (byteCount) => {
  const error = await createWrongFileError(ZIP_CONTENT.subarray(0, byteCount), 'trello');

  expect(error.message).toContain('This is a zip archive.');
});

test('decodeImportFile drops a BOM', async () => {
  expect(await decodeImportFile(Buffer.from('\uFEFF{}'), 'trello')).toBe('{}');
});

test.each([
  ['UTF-16', Buffer.from('\uFEFF{"name":"Café"}', 'utf16le')],
  ['Latin-1', Buffer.from('{"name":"Café"}', 'latin1')],
])('decodeImportFile names the encoding as the reason to reject %s', async (_encoding, content) => {
  await expect(decodeImportFile(content, 'trello')).rejects.toThrow('This file isn’t UTF-8 text.');
});
