import { TestUser } from '@weeklane/dev/testing/TestUser';
import { uploadAttachment } from '@weeklane/dev/testing/uploadAttachment';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { eventFieldsSchema } from '@weeklane/domain';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { buildCalendar, buildEvent, importFile, listOccurrences } from './calendarFiles';

const server = await startServerForFile();

async function signUpWithEvents(): Promise<TestUser> {
  const user = await TestUser.signUp(server.url);
  await user.createEvent({ notes: 'Bring: card, keys; <b>\nC:\\new', reminderMin: 1440, color: 'pink' });
  await user.createEvent({
    start: '2027-02-01',
    end: '2027-02-02',
    allDay: true,
    recurrence: { rule: 'FREQ=MONTHLY;UNTIL=20270401', timeZone: 'Pacific/Auckland', extraStarts: [] },
    exceptions: { '2027-03-01': { title: 'Offsite' } },
  });
  await user.createEvent({
    start: '2027-03-08T14:00:00.000Z',
    end: '2027-03-08T14:30:00.000Z',
    recurrence: {
      rule: 'FREQ=WEEKLY;UNTIL=20270405',
      timeZone: 'America/New_York',
      extraStarts: ['2027-05-01T18:00:00.000Z'],
    },
    exceptions: {
      '2027-03-15': { isCancelled: true },
      '2027-03-22': { start: '2027-03-23', end: '2027-03-23', allDay: true, color: 'blue', reminderMin: 5 },
    },
  });
  return user;
}

async function downloadArchive(user: TestUser): Promise<Buffer> {
  return (await user.api.get<Buffer>('/me/export', { responseType: 'arraybuffer' })).data;
}

async function downloadCalendar(user: TestUser): Promise<string> {
  return new TextDecoder().decode(unzipSync(await downloadArchive(user))['calendar.ics']);
}

async function listOccurrenceFields(user: TestUser): Promise<unknown[]> {
  return (await listOccurrences(user)).map((occurrence) => eventFieldsSchema.parse(occurrence));
}

test('the exported calendar imports into another account with the same occurrences', async () => {
  const [source, target] = await Promise.all([signUpWithEvents(), TestUser.signUp(server.url, 'Jon O.', 'Asia/Tokyo')]);

  await importFile(target, await downloadCalendar(source));

  expect(await listOccurrenceFields(target)).toEqual(await listOccurrenceFields(source));
});

test('the exported calendar imports into its own account without duplicates', async () => {
  const user = await signUpWithEvents();
  const expectedFields = await listOccurrenceFields(user);

  await importFile(user, await downloadCalendar(user));

  expect(await listOccurrenceFields(user)).toEqual(expectedFields);
});

test('an import of the whole export ignores a calendar that is an attachment', async () => {
  const user = await signUpWithEvents();
  const attachment = { fileName: 'invite.ics', content: Buffer.from(buildCalendar(buildEvent())) };
  await uploadAttachment(user, await user.createTask(await user.createBoard()), attachment);

  expect(await importFile(user, await downloadArchive(user))).toEqual({ importedCount: 3, warnings: [] });
});

test('the exported calendar defines the transitions of each zone that it uses', async () => {
  const calendar = await downloadCalendar(await signUpWithEvents());

  expect(calendar).toContain('BEGIN:DAYLIGHT\r\nDTSTART:20270314T020000\r\nTZOFFSETFROM:-0500\r\nTZOFFSETTO:-0400');
});

test('the exported UNTIL of a timed series is in UTC', async () => {
  expect(await downloadCalendar(await signUpWithEvents())).toContain('RRULE:FREQ=WEEKLY;UNTIL=20270406T035959Z');
});
