import { screen, waitFor } from '@testing-library/react-native';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import type { CalendarEvent } from '@weeklane/domain';
import { pickDateOrTime, pressButton, pressControl, typeText } from '../support/actions';
import { startFakeClock, stopFakeClock } from '../support/fakeClock';
import { API_URL, createDevice, renderApp } from '../support/renderApp';
import { openTeamTask } from '../support/taskActions';

const EVENT_ROW_NAME = /^Dentist, 15:00/;

beforeEach(() => startFakeClock('2027-01-12T09:41:00+01:00'));
afterEach(stopFakeClock);

/** Opens today's occurrence of a series that began a week ago, or a single event if `rule` is omitted. */
async function openEventEditor(rule?: string, exceptions: CalendarEvent['exceptions'] = {}): Promise<TestUser> {
  const user = await TestUser.signUp(API_URL);
  const seriesTimes = { start: '2027-01-05T14:00:00Z', end: '2027-01-05T15:00:00Z' };
  await user.createEvent(
    rule ? { ...seriesTimes, exceptions, recurrence: { rule, timeZone: 'Europe/Berlin', extraStarts: [] } } : {},
  );
  await renderApp(createDevice(user));
  await pressButton(EVENT_ROW_NAME);
  return user;
}

async function expectSyncedEvent(user: TestUser, expectedFields: object): Promise<void> {
  await waitFor(async () => expect((await user.downloadData()).events.listAll()).toMatchObject([expectedFields]));
}

test('the picker saves an interval, weekdays and an end date as one rule', async () => {
  const user = await openEventEditor();

  await pressButton('Repeat, Never');
  await pressControl('radio', 'Weekly');
  await pressButton('More weeks');
  await pressControl('checkbox', 'Thursday');
  await pressControl('radio', 'On a date');
  await pressButton(/^Last day/);
  await pickDateOrTime('2027-02-28');
  await pressButton('OK');
  await pressButton('Save');

  await expectSyncedEvent(user, { recurrence: { rule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,TH;UNTIL=20270228T225959Z' } });
});

test('an interval of 0 shows an error', async () => {
  await openEventEditor('FREQ=DAILY');
  await pressButton('Repeat, Every day');

  await typeText('Number of days', '0');

  expect(screen.getByText('Enter a number from 1 to 999.')).toBeVisible();
});

test('renaming this event stores an exception', async () => {
  const user = await openEventEditor('FREQ=WEEKLY');

  await typeText('Title', 'Hygienist');
  await pressButton('Save');
  await pressButton('Save changes');

  await expectSyncedEvent(user, { title: 'Dentist', exceptions: { '2027-01-12': { title: 'Hygienist' } } });
});

test('renaming all events keeps a rule that the picker cannot express', async () => {
  const user = await openEventEditor('FREQ=MONTHLY;BYMONTHDAY=5,12');

  await typeText('Title', 'Hygienist');
  await pressButton('Save');
  await pressControl('radio', 'All events');
  await pressButton('Save changes');

  await expectSyncedEvent(user, { title: 'Hygienist', recurrence: { rule: 'FREQ=MONTHLY;BYMONTHDAY=5,12' } });
});

test('moving all events to another day warns that a changed occurrence is reset', async () => {
  await openEventEditor('FREQ=WEEKLY', { '2027-01-19': { title: 'Hygienist' } });
  await pressButton(/^Start date/);
  await pickDateOrTime('2027-01-13');
  await pressButton('Save');

  await pressControl('radio', 'All events');

  expect(screen.getByText('This resets 1 event that you changed or deleted separately.')).toBeVisible();
});

test('Undo reverts a change to this and following', async () => {
  await openEventEditor('FREQ=WEEKLY');
  await typeText('Title', 'Hygienist');
  await pressButton('Save');
  await pressControl('radio', 'This and following');
  await pressButton('Save changes');
  await screen.findByRole('button', { name: /^Hygienist, 15:00/ });

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: EVENT_ROW_NAME })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Hygienist/ })).toBeNull();
});

test('deleting this and following ends the series on the previous day', async () => {
  const user = await openEventEditor('FREQ=WEEKLY');

  await pressButton('Delete event');
  await pressControl('radio', 'This and following');
  await pressButton('Delete');

  await expectSyncedEvent(user, { recurrence: { rule: 'FREQ=WEEKLY;UNTIL=20270111T225959Z' } });
});

test('completing a recurring task in Task detail adds the next one', async () => {
  await openTeamTask(await createTeam(API_URL));
  await pressButton('Repeat, Never');
  await pressControl('radio', 'Weekly');

  await pressControl('radio', 'Done');

  expect(await screen.findByLabelText('Repeat, Weekly, The next one was added')).toBeVisible();
});
