import { randomUUID } from 'node:crypto';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { expect, test } from 'vitest';

const server = await startServerForFile();
const [owner, otherUser] = await Promise.all([TestUser.signUp(server.url), TestUser.signUp(server.url)]);

async function downloadEvent(user: TestUser, eventId: string) {
  const data = await user.downloadData();
  return data.events.get(eventId);
}

test.each([
  { start: '2027-01-12T14:00:00Z', end: '2027-01-12T13:00:00Z', allDay: false, expected: 'end_before_start' },
  { start: '2027-01-12', end: '2027-01-11', allDay: true, expected: 'end_before_start' },
  { start: '2027-01-12', end: '2027-01-12', allDay: false, expected: 'invalid_input' },
  { start: '2027-01-12T14:00:00Z', end: '2027-01-12T15:00:00Z', allDay: true, expected: 'invalid_input' },
])('createEvent from $start to $end with allDay=$allDay is rejected with $expected', async ({ expected, ...times }) => {
  const [result] = await owner.pushMutations({
    type: 'createEvent',
    args: { eventId: randomUUID(), title: 'Dentist', color: 'green', ...times },
  });

  expect(result?.error?.code).toBe(expected);
});

test('updateEvent rejects an end before the stored start', async () => {
  const eventId = await owner.createEvent({ start: '2027-01-12T14:00:00.000Z' });

  const [result] = await owner.pushMutations({ type: 'updateEvent', args: { eventId, end: '2027-01-12T13:00:00Z' } });

  expect(result?.error?.code).toBe('end_before_start');
});

test('another user does not download an event', async () => {
  const eventId = await owner.createEvent();

  expect(await downloadEvent(otherUser, eventId)).toBeUndefined();
});

test.each(['updateEvent', 'deleteEvent', 'restoreEvent'] as const)('%s by another user is rejected', async (type) => {
  const eventId = await owner.createEvent();

  const [result] = await otherUser.pushMutations({ type, args: { eventId } });

  expect(result?.error?.code).toBe('event_not_found');
});

test('restoreEvent restores a deleted event with its fields', async () => {
  const eventId = await owner.createEvent({ notes: 'Bring the card', reminderMin: 15 });
  await owner.applyMutations({ type: 'deleteEvent', args: { eventId } });

  await owner.applyMutations({ type: 'restoreEvent', args: { eventId } });

  expect(await downloadEvent(owner, eventId)).toMatchObject({ notes: 'Bring the card', reminderMin: 15 });
});
