import { TestUser } from '@weeklane/dev/testing/TestUser';
import { openDevice, startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import {
  addDaysToDate,
  buildSeriesUpdate,
  getSeriesPosition,
  isEventSeries,
  MAX_EVENT_EXCEPTION_COUNT,
} from '@weeklane/domain';
import { assert, describe, expect, test } from 'vitest';

const DAILY = { rule: 'FREQ=DAILY', timeZone: 'Europe/Berlin', extraStarts: [] };

const server = await startServerForFile();
const owner = await TestUser.signUp(server.url);

test('a series syncs with its recurrence and its exceptions', async () => {
  const eventId = await owner.createEvent({ recurrence: DAILY, exceptions: { '2027-03-01': { notes: null } } });

  await owner.applyMutations({
    type: 'updateEventOccurrence',
    args: { eventId, occurrenceKey: '2027-03-02', isCancelled: true },
  });

  expect((await owner.downloadData()).events.get(eventId)).toMatchObject({
    recurrence: DAILY,
    exceptions: { '2027-03-01': { notes: null }, '2027-03-02': { isCancelled: true } },
  });
});

test.each([{ rule: 'FREQ=SECONDLY' }, { rule: 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30' }, { timeZone: 'Mars/Olympus' }])(
  'a recurrence with %j is rejected with 400',
  async (fields) => {
    const eventId = await owner.createEvent();

    const [result] = await owner.pushMutations({
      type: 'updateEvent',
      args: { eventId, recurrence: { ...DAILY, ...fields } },
    });

    expect(result?.statusCode).toBe(400);
  },
);

test('an exception beyond MAX_EVENT_EXCEPTION_COUNT is rejected', async () => {
  const dates = Array.from({ length: MAX_EVENT_EXCEPTION_COUNT }, (_, index) => addDaysToDate('2027-03-01', index));
  const exceptions = Object.fromEntries(dates.map((date) => [date, { isCancelled: true }]));
  const eventId = await owner.createEvent({ recurrence: DAILY, exceptions });

  const [result] = await owner.pushMutations({
    type: 'updateEventOccurrence',
    args: { eventId, occurrenceKey: '2027-02-01', title: 'Demo' },
  });

  expect(result?.error?.code).toBe('exception_limit');
});

describe('a split whose second series is rejected by the server', () => {
  /** The second series gets the id of another user's event, which the device cannot know. */
  async function applyRejectedSplit() {
    const user = await TestUser.signUp(server.url);
    const eventId = await user.createEvent({ recurrence: DAILY });
    const device = await openDevice(user);
    const series = device.data.events.get(eventId);
    assert(series && isEventSeries(series));
    const position = getSeriesPosition(series, '2027-03-01');
    const { mutations } = buildSeriesUpdate(position, { title: 'Demo' }, 'following', await owner.createEvent());
    await device.applyMutations(...mutations);
    return { user, device, eventId };
  }

  test('does not end the first series', async () => {
    const { user, eventId } = await applyRejectedSplit();

    expect((await user.downloadData()).events.get(eventId)?.recurrence).toEqual(DAILY);
  });

  test('is one failed change', async () => {
    const { device } = await applyRejectedSplit();

    expect(device.getStatus().failedChanges).toMatchObject([
      { rootEntry: { subjectName: 'Demo' }, dependentEntries: [{ mutation: { type: 'updateEvent' } }] },
    ]);
  });
});
