import { expect, type Page } from '@playwright/test';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp, openTab, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LONG_TITLE =
  'Quarterly planning workshop with the Harbour Café owners, their accountant and the agency that runs their social media';

async function openAppInAugust(page: Page, user: TestUser): Promise<void> {
  await page.clock.install({ time: '2027-08-10T09:41:00+02:00' });
  await openApp(page, user);
}

test('home and schedule', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await expect(getButton(page, /^Dentist/)).toBeVisible();
  await captureScreen(page, 'home');

  await getButton(page, /^\w+ \d{4}$/).click();
  await getButton(page, 'Next week').click();
  await captureScreen(page, 'home-collapsed');

  await getButton(page, /^View \d+ overdue/).click();
  await captureScreen(page, 'home-overdue');
  await getButton(page, 'Back').click();

  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedule');

  await getButton(page, /^Dentist/).click();
  await captureScreen(page, 'event-editor');
  await getButton(page, 'Close').click();

  await getButton(page, 'Next week').click();
  await captureScreen(page, 'schedule-next-week');
});

test('first event', async ({ page }) => {
  await page.addInitScript(() => sessionStorage.setItem('notificationPermission', 'denied'));
  await openAppInAugust(page, await TestUser.signUp(getTestApiUrl(), 'Sam R.', 'America/New_York'));
  await expect(page.getByText('Nothing today')).toBeVisible();
  await captureScreen(page, 'home-time-zone-offer');

  await getButton(page, 'Keep New York').click();
  await captureScreen(page, 'home-empty');

  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedule-empty');

  await openTab(page, 'Home');
  await getButton(page, 'New event').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'event-quick-sheet-error');

  await getField(page, 'Title').fill('Dentist');
  await captureScreen(page, 'event-quick-sheet');

  await getButton(page, 'More').click();
  await getButton(page, /^Reminder/).click();
  await captureScreen(page, 'event-reminder-options');
  await page.getByRole('radio', { name: '15 min before' }).click();

  await getButton(page, /^End time/).click();
  await getField(page, 'Picked time').fill('02:00');
  await getButton(page, 'Done').click();
  await getField(page, 'Notes').fill('Bring the X-rays.');
  await getButton(page, 'Save').click();
  await expect(getField(page, 'Title')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'event-end-error');

  await getButton(page, 'Close').click();
  await captureScreen(page, 'event-discard');
});

test('long text and deletion on another device', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  const boardId = await user.createBoard({ name: 'Harbour Café rebrand, website and autumn menu photography' });
  await user.createTask(boardId, { title: LONG_TITLE, priority: 'urgent', dueAt: '2027-08-10T08:00:00+02:00' });
  await user.createTask(boardId, { status: 'done', dueAt: '2027-08-10T12:00:00+02:00' });
  await user.createEvent({
    title: 'Night train',
    start: '2027-08-09T22:00:00+02:00',
    end: '2027-08-10T07:00:00+02:00',
  });
  const eventId = await user.createEvent({
    title: LONG_TITLE,
    allDay: true,
    start: '2027-08-10',
    end: '2027-08-12',
    reminderMin: 1440,
  });
  await openAppInAugust(page, user);
  await expect(getButton(page, /^Night train/)).toBeVisible();
  await getButton(page, /^Send draft/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'home-long-text');

  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedule-long-text');

  await getButton(page, /Day 1 of 3$/).click();
  await getField(page, 'Notes').fill('Bring the logo prints.');
  await captureScreen(page, 'event-all-day');

  await user.applyMutations({ type: 'deleteEvent', args: { eventId } });
  await expect(getButton(page, 'Save as a new event')).toBeVisible();
  await captureScreen(page, 'event-deleted-remotely');
});

test('event that is deleted while its editor has no changes', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  const eventId = await user.createEvent({ start: '2027-08-10T15:00:00+02:00', end: '2027-08-10T16:00:00+02:00' });
  await openAppInAugust(page, user);
  await getButton(page, /^Dentist/).click();

  await user.applyMutations({ type: 'deleteEvent', args: { eventId } });
  await expect(getButton(page, 'Save')).toBeHidden();
  await captureScreen(page, 'event-missing');
});

test('completion of the last overdue task', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  await user.createTask(await user.createBoard(), { title: LONG_TITLE, dueAt: '2027-08-09T17:00:00+02:00' });
  await openAppInAugust(page, user);
  await getButton(page, 'View 1 overdue task').click();

  await page.getByRole('checkbox').click();
  await captureScreen(page, 'home-overdue-empty');
});

test('week that "Only mine" empties', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  await user.createTask(await user.createBoard(), { assigneeId: null, dueAt: '2027-08-11T17:00:00+02:00' });
  await openAppInAugust(page, user);
  await openTab(page, 'Schedule');

  await page.getByRole('radio', { name: 'Only mine' }).click();
  await captureScreen(page, 'schedule-only-mine-empty');
});

test('first download', async ({ page }) => {
  await page.route(/\/sync\b/, () => undefined);
  await openApp(page, await signInSeededUser('mira'));
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'home-skeleton');

  await openTab(page, 'Schedule');
  await captureScreen(page, 'schedule-skeleton');

  await getButton(page, 'Plan my week').click();
  await captureScreen(page, 'planner-skeleton');
});

test.describe('on a device in the United States', () => {
  test.use({ locale: 'en-US' });

  test('12-hour clock while offline', async ({ page, context }) => {
    await openApp(page, await signInSeededUser('mira'));
    await expect(getButton(page, /^Dentist, 3:00 PM/)).toBeVisible();
    await context.setOffline(true);
    await captureScreen(page, 'home-12-hour-offline');

    await openTab(page, 'Schedule');
    await captureScreen(page, 'schedule-12-hour-offline');

    await getButton(page, /^Dentist/).click();
    await captureScreen(page, 'event-12-hour-offline');
  });
});
