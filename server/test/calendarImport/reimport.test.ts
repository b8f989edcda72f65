import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { deriveId } from '@weeklane/domain';
import { expect, test } from 'vitest';
import { buildEvent, importCalendar, listOccurrences, listStarts } from './calendarFiles';

const SERIES = buildEvent('RRULE:FREQ=DAILY;COUNT=2');
const OVERRIDE = buildEvent('RECURRENCE-ID:20270302T090000Z', 'DTSTART:20270302T110000Z');

const server = await startServerForFile();

async function signUpWithImport(...events: string[]) {
  const user = await TestUser.signUp(server.url);
  await importCalendar(user, ...events);
  return { user, eventId: deriveId(user.id, 'event-1') };
}

test('a second import updates the event with the same UID', async () => {
  const { user } = await signUpWithImport(buildEvent());

  await importCalendar(user, buildEvent('SUMMARY:Planning'));

  expect(await listOccurrences(user)).toMatchObject([{ title: 'Planning' }]);
});

test('a second import of the same file changes no row', async () => {
  const events = [SERIES, OVERRIDE, buildEvent('UID:')];
  const { user } = await signUpWithImport(...events);
  const { cursor } = await user.pullPage();

  await importCalendar(user, ...events);

  expect((await user.pullPage(cursor)).changes.events ?? []).toEqual([]);
});

test('an import does not change the event of another user with the same UID', async () => {
  const { user } = await signUpWithImport(buildEvent());

  await signUpWithImport(buildEvent('SUMMARY:Planning'));

  expect(await listOccurrences(user)).toMatchObject([{ title: 'Stand-up' }]);
});

test('a second import keeps the color that the user chose', async () => {
  const { user, eventId } = await signUpWithImport(buildEvent());
  await user.applyMutations({ type: 'updateEvent', args: { eventId, color: 'pink' } });

  await importCalendar(user, buildEvent());

  expect(await listOccurrences(user)).toMatchObject([{ color: 'pink' }]);
});

test('a second import restores and reports a deleted event', async () => {
  const { user, eventId } = await signUpWithImport(buildEvent());
  await user.applyMutations({ type: 'deleteEvent', args: { eventId } });

  const { warnings } = await importCalendar(user, buildEvent());

  expect(await listOccurrences(user)).toMatchObject([{ id: eventId }]);
  expect(warnings).toEqual(['Brought back “Stand-up”, which you had deleted.']);
});

test('a second import recreates an event that was erased after its restore period', async () => {
  const { user, eventId } = await signUpWithImport(buildEvent());
  await user.applyMutations({ type: 'deleteEvent', args: { eventId } });
  await server.context.database.deleteFrom('events').where('id', '=', eventId).execute();

  await importCalendar(user, buildEvent());

  expect(await listOccurrences(user)).toMatchObject([{ id: eventId }]);
});

test('a second import deletes an event that is now cancelled', async () => {
  const { user } = await signUpWithImport(buildEvent());

  await importCalendar(user, buildEvent('STATUS:CANCELLED'));

  expect(await listOccurrences(user)).toEqual([]);
});

test.each([
  { order: 'after', firstFile: [SERIES], secondFile: [OVERRIDE] },
  { order: 'before', firstFile: [OVERRIDE], secondFile: [SERIES, OVERRIDE] },
])('an override that is imported $order its series is not duplicated', async ({ firstFile, secondFile }) => {
  const { user } = await signUpWithImport(...firstFile);

  await importCalendar(user, ...secondFile);

  expect(await listStarts(user)).toEqual(['2027-03-01T09:00:00.000Z', '2027-03-02T11:00:00.000Z']);
});

test('the highest SEQUENCE of one UID in a file is imported', async () => {
  const { user } = await signUpWithImport(buildEvent('SUMMARY:Planning', 'SEQUENCE:2'), buildEvent('SEQUENCE:1'));

  expect(await listOccurrences(user)).toMatchObject([{ title: 'Planning' }]);
});
