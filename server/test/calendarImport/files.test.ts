import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { MAX_IMPORT_BYTES } from '@weeklane/domain';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { buildCalendar, buildEvent, importCalendar, importFile, listOccurrences } from './calendarFiles';

const CALENDAR = buildCalendar(buildEvent('SUMMARY:会議 Café'));

const server = await startServerForFile();

function foldInsideCharacter(text: string): Buffer {
  const bytes = Buffer.from(text);
  const foldIndex = bytes.indexOf('会') + 1;
  return Buffer.concat([bytes.subarray(0, foldIndex), Buffer.from('\r\n '), bytes.subarray(foldIndex)]);
}

test.each([
  { form: 'CRLF', content: CALENDAR },
  { form: 'LF', content: CALENDAR.replaceAll('\r\n', '\n') },
  { form: 'a BOM', content: `\uFEFF${CALENDAR}` },
  { form: 'empty lines', content: CALENDAR.replaceAll('\r\n', '\r\n\r\n') },
  { form: 'a fold inside a UTF-8 sequence', content: foldInsideCharacter(CALENDAR) },
])('a file with $form is imported', async ({ content }) => {
  const user = await TestUser.signUp(server.url);

  await importFile(user, content);

  expect(await listOccurrences(user)).toMatchObject([{ title: '会議 Café' }]);
});

test('every calendar of a zip is imported', async () => {
  const archive = zipSync({
    'work@example.com.ics': strToU8(CALENDAR),
    'Takeout/Home.ICS': strToU8(buildCalendar(buildEvent('UID:event-2'))),
    '__MACOSX/._work@example.com.ics': strToU8('metadata'),
  });

  expect(await importFile(await TestUser.signUp(server.url), archive)).toEqual({ importedCount: 2, warnings: [] });
});

test.each([
  { content: '{"name":"Board"}', expected: 'This is a JSON file. Choose a calendar file (.ics)' },
  { content: Buffer.from(CALENDAR, 'latin1'), expected: 'This file isn’t UTF-8 text.' },
  { content: Buffer.from(`\uFEFF${CALENDAR}`, 'utf16le'), expected: 'This file isn’t UTF-8 text.' },
  { content: zipSync({ 'notes.txt': strToU8('text') }), expected: 'This zip has no calendar in it.' },
  { content: zipSync({ 'a.ics': strToU8(CALENDAR) }).subarray(0, 80), expected: 'This zip is damaged' },
])('a wrong file is rejected with "$expected"', async ({ content, expected }) => {
  await expect(importFile(await TestUser.signUp(server.url), content)).rejects.toThrow(expected);
});

test('a zip that unpacks to more than the size limit is rejected', async () => {
  const archive = zipSync({ 'large.ics': new Uint8Array(MAX_IMPORT_BYTES + 1) }, { level: 1 });

  await expect(importFile(await TestUser.signUp(server.url), archive)).rejects.toMatchObject({ statusCode: 413 });
});

test.each(['DTSTART:tomorrow', 'DTSTART:20270230T090000Z', 'DURATION:P99999W', 'RRULE:FREQ=OFTEN', 'no separator'])(
  'an event with the line "%s" is reported, and the rest is imported',
  async (line) => {
    const user = await TestUser.signUp(server.url);

    const result = await importCalendar(user, buildEvent('SUMMARY:Broken', line), buildEvent('UID:event-2'));

    expect(result).toEqual({
      importedCount: 1,
      warnings: ['Left out “Broken”: the dates or other details couldn’t be read.'],
    });
  },
);

test('a malformed property that the import does not use is ignored', async () => {
  const event = buildEvent('X-APPLE-STRUCTURED-LOCATION;X-TITLE="Room 4', 'Main Street":geo:52.5,13.4');

  expect(await importCalendar(await TestUser.signUp(server.url), event)).toEqual({ importedCount: 1, warnings: [] });
});

test('a truncated file is reported', async () => {
  const result = await importFile(await TestUser.signUp(server.url), CALENDAR.replace('END:VCALENDAR', ''));

  expect(result.warnings).toEqual(['The file stops early, so some events may be missing. Export your calendar again.']);
});

test('a VTODO is reported', async () => {
  const result = await importCalendar(await TestUser.signUp(server.url), 'BEGIN:VTODO', 'SUMMARY:Call', 'END:VTODO');

  expect(result.warnings).toEqual(['Left out the file’s to-dos and journal entries: only events are imported.']);
});

test('one warning names ten events and counts the rest', async () => {
  const events = Array.from('ABCDEFGHIJKL', (title) =>
    buildEvent(`UID:${title}`, `SUMMARY:${title}`, 'STATUS:CANCELLED'),
  );

  const result = await importCalendar(await TestUser.signUp(server.url), ...events);

  expect(result.warnings).toEqual([
    'Left out “A”, “B”, “C”, “D”, “E”, “F”, “G”, “H”, “I”, “J” and 2 more: marked as cancelled in the file.',
  ]);
});

test('a file with 10,000 events is imported', async () => {
  const user = await TestUser.signUp(server.url);

  await importCalendar(user, ...Array.from({ length: 10_000 }, (_, index) => buildEvent(`UID:event-${index}`)));

  expect(await listOccurrences(user)).toHaveLength(10_000);
});
