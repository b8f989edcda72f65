import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';
import { buildEvent, importCalendar, listOccurrences } from './calendarFiles';

const server = await startServerForFile();

async function importSingleEvent(...sections: string[]) {
  const user = await TestUser.signUp(server.url);
  const { warnings } = await importCalendar(user, ...sections);
  const [event] = await listOccurrences(user);
  return { ...event, warnings };
}

function buildAlarm(...lines: string[]): string {
  return ['BEGIN:VALARM', ...lines, 'END:VALARM'].join('\r\n');
}

test.each([
  { form: 'an exclusive DTEND', lines: ['DTSTART;VALUE=DATE:20270301', 'DTEND;VALUE=DATE:20270303'] },
  { form: 'a DURATION', lines: ['DTSTART;VALUE=DATE:20270301', 'DURATION:P2D'] },
  { form: 'no VALUE parameter', lines: ['DTSTART:20270301', 'DTEND:20270303'] },
  {
    form: "Outlook's all-day flag",
    lines: ['DTSTART:20270228T230000Z', 'DTEND:20270302T230000Z', 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE'],
  },
])('an all-day event with $form has an inclusive end', async ({ lines }) => {
  const event = await importSingleEvent(buildEvent(...lines));

  expect(event).toMatchObject({ allDay: true, start: '2027-03-01', end: '2027-03-02' });
});

test.each([
  { form: 'a date without an end', lines: ['DTSTART;VALUE=DATE:20270301'], end: '2027-03-01' },
  { form: 'a time without an end', lines: [], end: '2027-03-01T09:00:00.000Z' },
  { form: 'a DURATION', lines: ['DURATION:PT1H30M'], end: '2027-03-01T10:30:00.000Z' },
  { form: 'a time with VALUE=DATE', lines: ['DTEND;VALUE=DATE:20270301T100000Z'], end: '2027-03-01T10:00:00.000Z' },
  {
    form: 'a DURATION in days across a transition',
    lines: ['DTSTART;TZID=Europe/Berlin:20270327T120000', 'DURATION:P1D'],
    end: '2027-03-28T10:00:00.000Z',
  },
])('$form ends at $end', async ({ lines, end }) => {
  expect(await importSingleEvent(buildEvent(...lines))).toMatchObject({ end, warnings: [] });
});

test('an end before the start becomes the start and is reported', async () => {
  expect(await importSingleEvent(buildEvent('DTEND:20270301T080000Z'))).toMatchObject({
    end: '2027-03-01T09:00:00.000Z',
    warnings: ['Moved the end of “Stand-up” to the start: the file has it before the start.'],
  });
});

test('an event without a title gets a default title', async () => {
  expect(await importSingleEvent(buildEvent('SUMMARY:'))).toMatchObject({ title: 'Untitled event' });
});

test('the location and the URL precede the description in the notes', async () => {
  const lines = [String.raw`DESCRIPTION:One\nTwo`, String.raw`LOCATION:Room 4\, Berlin`, 'URL:https://example.com'];

  const event = await importSingleEvent(buildEvent(...lines));

  expect(event.notes).toBe('Location: Room 4, Berlin\n\nhttps://example.com\n\nOne\nTwo');
});

test('a description that was formatted in Google Calendar becomes plain text', async () => {
  const description = 'DESCRIPTION:<b>Q&amp;A</b><br><a href="https://example.com">Slides</a><ul><li>Demo</li></ul>';

  const event = await importSingleEvent('PRODID:-//Google Inc//Google Calendar//EN', buildEvent(description));

  expect(event.notes).toBe('Q&A\nSlides (https://example.com)\n• Demo');
});

test('a title over the limit is kept in the notes and reported', async () => {
  expect(await importSingleEvent(buildEvent(`SUMMARY:${'a'.repeat(121)}`))).toMatchObject({
    title: `${'a'.repeat(119)}…`,
    notes: 'a'.repeat(121),
    warnings: [`Shortened the title of “${'a'.repeat(39)}…”. The full title is in the notes.`],
  });
});

test('a description over the limit is shortened and reported', async () => {
  expect(await importSingleEvent(buildEvent(`DESCRIPTION:${'a'.repeat(2001)}`))).toMatchObject({
    notes: `${'a'.repeat(1999)}…`,
    warnings: ['Shortened the notes of “Stand-up” to 2,000 characters.'],
  });
});

test.each([
  { lines: ['TRIGGER:PT0S'], reminderMin: 5 },
  { lines: ['TRIGGER:-P0DT0H30M0S'], reminderMin: 15 },
  { lines: ['TRIGGER:-P1W'], reminderMin: 1440 },
  { lines: ['TRIGGER;RELATED=END:-PT75M'], reminderMin: 15 },
  { lines: ['TRIGGER;VALUE=DATE-TIME:20270301T080000Z'], reminderMin: 60 },
  { lines: ['TRIGGER;VALUE=DATE-TIME:19760401T005545Z', 'ACTION:NONE'], reminderMin: null },
])('the alarm $lines becomes reminderMin=$reminderMin', async ({ lines, reminderMin }) => {
  const event = await importSingleEvent(buildEvent('DURATION:PT1H', buildAlarm(...lines)));

  expect(event.reminderMin).toBe(reminderMin);
});

test('the alarm closest to the start becomes the reminder', async () => {
  const event = await importSingleEvent(buildEvent(buildAlarm('TRIGGER:-P1D'), buildAlarm('TRIGGER:-PT1H')));

  expect(event.reminderMin).toBe(60);
});
