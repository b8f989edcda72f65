import { randomUUID } from 'node:crypto';
import { createFakeTokenStorage } from '@weeklane/dev/app/fakes/createFakeTokenStorage';
import { MemoryStorage } from '@weeklane/dev/app/fakes/MemoryStorage';
import { FakeLocalNotifications } from '@weeklane/dev/app/notifications/FakeLocalNotifications';
import { createTeam, type TestTeam } from '@weeklane/dev/testing/createTeam';
import { runScheduledJobs, waitForDueJobs } from '@weeklane/dev/testing/jobQueue';
import { listSessionEntries } from '@weeklane/dev/testing/listSessionEntries';
import { TEST_TIME_ZONE } from '@weeklane/dev/testing/testTimeZone';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { startServerForFile } from '@weeklane/dev/testing/vitestFixtures';
import { addDaysToDate, MINUTES_PER_DAY, toInstant, toLocalDate, type MutationInput } from '@weeklane/domain';
import { expect, test } from 'vitest';
import { getSessionManager } from '../SessionManager';
import { getNotificationReconciler } from './NotificationReconciler';
import { runBackgroundSync } from './runBackgroundSync';

const WEEK_MINUTES = 7 * MINUTES_PER_DAY;

const server = await startServerForFile();
const { database } = server.context;

/** 15:00 in the account's time zone, `dayCount` days from today. */
function getAfternoonInDays(dayCount: number): string {
  const date = addDaysToDate(toLocalDate(new Date().toISOString(), TEST_TIME_ZONE), dayCount);
  return toInstant({ date, minuteOfDay: 900 }, TEST_TIME_ZONE);
}

async function createSyncedDevice(user: TestUser) {
  const storage = new MemoryStorage();
  await storage.multiSet(listSessionEntries(user));
  const device = {
    apiUrl: server.url,
    storage,
    tokenStorage: createFakeTokenStorage(storage),
    createId: randomUUID,
    localNotifications: new FakeLocalNotifications('granted'),
    readDeviceSettings: () => ({
      timeZone: 'Asia/Tokyo',
      uses24HourClock: true,
      isDayBeforeMonth: true,
      deviceName: null,
    }),
  };
  await runBackgroundSync(device);
  return device;
}

type Device = Awaited<ReturnType<typeof createSyncedDevice>>;

/** A copy of the services gets a new session manager and reconciler, as a new process does. */
function restartAndSync(device: Device): Promise<void> {
  return runBackgroundSync({ ...device });
}

async function createDeviceWithReminder() {
  const user = await TestUser.signUp(server.url);
  const start = getAfternoonInDays(3);
  const eventId = await user.createEvent({ start, end: start, reminderMin: 15 });
  return { user, eventId, device: await createSyncedDevice(user) };
}

async function assignTask({ owner, member, task }: TestTeam): Promise<void> {
  await owner.applyMutations({ type: 'updateTask', args: { ...task, assigneeId: member.id } });
  await waitForDueJobs(database);
}

/** Fires the device's triggers and the server's jobs of the next week, then syncs. */
async function advanceOneWeek(device: Device): Promise<void> {
  await device.localNotifications.fireTriggersUntil(getAfternoonInDays(7));
  await runScheduledJobs(database, WEEK_MINUTES);
  await restartAndSync(device);
}

test('a reminder’s text is in the account’s time zone, relative to its trigger time', async () => {
  const { device } = await createDeviceWithReminder();

  expect(await device.localNotifications.listScheduledNotifications()).toMatchObject([
    { title: 'Dentist', body: 'Today, 15:00' },
  ]);
});

test('an event that is edited and synced five times has one pending reminder after a restart', async () => {
  const { user, eventId, device } = await createDeviceWithReminder();

  for (const mutationNumber of [1, 2, 3, 4, 5]) {
    const start = getAfternoonInDays(3 + mutationNumber);
    await user.applyMutations({
      type: 'updateEvent',
      args: { eventId, title: `Title ${mutationNumber}`, start, end: start },
    });
    await runBackgroundSync(device);
  }
  await restartAndSync(device);

  expect(await device.localNotifications.listScheduledNotifications()).toMatchObject([{ title: 'Title 5' }]);
});

test.each<[string, (eventId: string) => MutationInput]>([
  ['deletes the event', (eventId) => ({ type: 'deleteEvent', args: { eventId } })],
  ['clears reminderMin', (eventId) => ({ type: 'updateEvent', args: { eventId, reminderMin: null } })],
  ['turns eventReminder off', () => ({ type: 'updateNotificationPrefs', args: { eventReminder: false } })],
])('a reminder is cancelled when another device %s', async (_action, buildMutation) => {
  const { user, eventId, device } = await createDeviceWithReminder();

  await user.applyMutations(buildMutation(eventId));
  await runBackgroundSync(device);

  expect(device.localNotifications.scheduledById.size).toBe(0);
});

test('a reminder that the system is late to present is not cancelled', async () => {
  const { eventId, device } = await createDeviceWithReminder();
  await device.localNotifications.scheduleNotification({
    id: 'reminder:late',
    title: 'Late',
    body: '',
    triggerAt: new Date().toISOString(),
    target: { kind: 'event', eventId },
  });

  await runBackgroundSync(device);

  expect(device.localNotifications.scheduledById.has('reminder:late')).toBe(true);
});

test('sign-out leaves no reminder', async () => {
  const { device } = await createDeviceWithReminder();
  const sessionManager = getSessionManager(device);
  await sessionManager.acquire();

  await sessionManager.signOut();

  await getNotificationReconciler(device).waitUntilIdle();
  expect(device.localNotifications.scheduledById.size).toBe(0);
});

test('session expiry leaves no reminder', async () => {
  const { user, device } = await createDeviceWithReminder();
  await user.api.post('/auth/logout', {});

  await restartAndSync(device);

  expect(device.localNotifications.scheduledById.size).toBe(0);
});

test('a first download presents no notification', async () => {
  const team = await createTeam(server.url);
  await assignTask(team);

  const device = await createSyncedDevice(team.member);
  await restartAndSync(device);

  expect(device.localNotifications.presentationLog).toEqual([]);
});

test('a new inbox row is presented once across syncs and restarts', async () => {
  const team = await createTeam(server.url);
  const device = await createSyncedDevice(team.member);

  await assignTask(team);
  await runBackgroundSync(device);
  await restartAndSync(device);

  expect(device.localNotifications.presentationLog).toMatchObject([
    { title: 'Send draft', body: 'Mira K. assigned this to you · Client A' },
  ]);
});

test('granting the permission presents no backlog', async () => {
  const team = await createTeam(server.url);
  const device = await createSyncedDevice(team.member);
  device.localNotifications.permission = 'denied';
  await assignTask(team);
  await runBackgroundSync(device);

  device.localNotifications.permission = 'granted';
  await runBackgroundSync(device);

  expect(device.localNotifications.presentationLog).toEqual([]);
});

test('a presented notification is dismissed when it is read on another device', async () => {
  const team = await createTeam(server.url);
  const device = await createSyncedDevice(team.member);
  await assignTask(team);
  await runBackgroundSync(device);

  const notificationIds = device.localNotifications.presentationLog.map(({ id }) => id);
  await team.member.applyMutations({ type: 'markNotificationsRead', args: { notificationIds } });
  await runBackgroundSync(device);

  expect(device.localNotifications.presentedById.size).toBe(0);
});

test('a due-soon alert that the device triggered is not presented again from the inbox', async () => {
  const { member, boardId } = await createTeam(server.url);
  await member.createTask(boardId, { title: 'Price list', assigneeId: member.id, dueAt: getAfternoonInDays(3) });
  const device = await createSyncedDevice(member);

  await advanceOneWeek(device);

  const [inboxRow] = (await member.downloadData()).notifications.listAll();
  expect(device.localNotifications.presentationLog).toMatchObject([
    { id: inboxRow?.id, title: 'Price list', body: 'Due tomorrow at 15:00 · Client A' },
  ]);
});

test('moving dueAt after its notification causes one new notification', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  const task = await member.createTask(boardId, { assigneeId: member.id, dueAt: getAfternoonInDays(2) });
  const device = await createSyncedDevice(member);
  await advanceOneWeek(device);

  await owner.applyMutations({ type: 'updateTask', args: { ...task, dueAt: getAfternoonInDays(5) } });
  await runBackgroundSync(device);
  await advanceOneWeek(device);

  expect(device.localNotifications.presentationLog.map(({ title }) => title)).toEqual(['Send draft', 'Send draft']);
});

test('a task that is deleted after its alert was scheduled causes no notification', async () => {
  const { owner, member, boardId } = await createTeam(server.url);
  const task = await member.createTask(boardId, { assigneeId: member.id, dueAt: getAfternoonInDays(4) });
  const device = await createSyncedDevice(member);

  await owner.applyMutations({ type: 'deleteTask', args: task });
  await runBackgroundSync(device);
  await advanceOneWeek(device);

  expect(device.localNotifications.presentationLog).toEqual([]);
});
