import { act, screen, waitFor } from '@testing-library/react-native';
import { createTeam, type TestTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { waitUntil } from '@weeklane/dev/testing/waitUntil';
import { addDaysToDate, countUnreadEntries, DAY_MS, getDatePart } from '@weeklane/domain';
import { runBackgroundSync } from '../../src/store/notifications/runBackgroundSync';
import { pressButton } from '../support/actions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

/** The device has the notification permission and has finished its first download. */
async function createSyncedDevice(user: TestUser) {
  const device = createDevice(user);
  device.localNotifications.permission = 'granted';
  await runBackgroundSync(device);
  return device;
}

async function waitForUnreadCount(user: TestUser, expectedCount: number): Promise<void> {
  await waitFor(async () => expect(countUnreadEntries(await user.downloadData())).toBe(expectedCount));
}

function assignTask({ owner, member, task }: TestTeam): Promise<void> {
  return owner.applyMutations({ type: 'updateTask', args: { ...task, assigneeId: member.id } });
}

async function openInboxWithTwoAssignments(): Promise<TestTeam> {
  const team = await createTeam(API_URL);
  await assignTask(team);
  await team.owner.createTask(team.boardId, { title: 'Price list', assigneeId: team.member.id });
  await renderApp(createDevice(team.member));
  await pressButton('Inbox, 2 unread');
  return team;
}

test('tapping an inbox entry opens its task', async () => {
  await openInboxWithTwoAssignments();

  await pressButton(/^Send draft, Mira K. assigned this to you/);

  expect(await screen.findByDisplayValue('Send draft')).toBeOnTheScreen();
});

test('marking one entry as read leaves the other unread', async () => {
  await openInboxWithTwoAssignments();

  await pressButton('Mark as read: Price list');

  expect(await screen.findByText('1 unread')).toBeOnTheScreen();
});

test('marking all entries as read is synced to the server', async () => {
  const { member } = await openInboxWithTwoAssignments();

  await pressButton('Mark all as read');

  await waitForUnreadCount(member, 0);
});

test('tapping a notification that arrives while the app runs opens its task', async () => {
  const team = await createTeam(API_URL);
  const { localNotifications } = await renderApp(await createSyncedDevice(team.member));
  await assignTask(team);
  const notification = await waitUntil(() => localNotifications.presentationLog[0]);

  await act(() => localNotifications.fireTap(notification));

  expect(await screen.findByDisplayValue('Send draft')).toBeOnTheScreen();
});

test('tapping a task notification opens the task from a cold start', async () => {
  const team = await createTeam(API_URL);
  const device = await createSyncedDevice(team.member);
  await assignTask(team);
  await waitForUnreadCount(team.member, 1);
  await runBackgroundSync(device);

  device.localNotifications.presentationLog.forEach((notification) => device.localNotifications.fireTap(notification));
  await renderApp(device);

  expect(await screen.findByDisplayValue('Send draft')).toBeOnTheScreen();
});

test('tapping a reminder opens the event from a cold start', async () => {
  const user = await TestUser.signUp(API_URL);
  const start = new Date(Date.now() + DAY_MS).toISOString();
  await user.createEvent({ title: 'Dentist', start, end: start, reminderMin: 15 });
  const device = await createSyncedDevice(user);

  device.localNotifications.scheduledById.forEach((notification) => device.localNotifications.fireTap(notification));
  await renderApp(device);

  expect(await screen.findByDisplayValue('Dentist')).toBeOnTheScreen();
});

test('tapping the reminder of a series opens that occurrence', async () => {
  const user = await TestUser.signUp(API_URL);
  const start = new Date(Date.now() - DAY_MS).toISOString();
  await user.createEvent({
    start,
    end: start,
    reminderMin: 15,
    recurrence: { rule: 'FREQ=WEEKLY;COUNT=3', timeZone: 'UTC', extraStarts: [] },
    exceptions: { [addDaysToDate(getDatePart(start), 14)]: { title: 'Hygienist' } },
  });
  const { localNotifications } = await renderApp(await createSyncedDevice(user));
  const reminder = await waitUntil(() =>
    [...localNotifications.scheduledById.values()].find(({ title }) => title === 'Hygienist'),
  );

  await act(() => localNotifications.fireTap(reminder));

  expect(await screen.findByDisplayValue('Hygienist')).toBeOnTheScreen();
});

test('after a denied prompt the banner opens the system settings', async () => {
  const device = await renderApp(createDevice(await TestUser.signUp(API_URL)));
  device.localNotifications.promptResponse = 'denied';
  await pressButton('Inbox');
  await pressButton('Turn on notifications');

  await pressButton('Open system settings');

  expect(device.sharingRecord.systemSettingsOpenCount).toBe(1);
});
