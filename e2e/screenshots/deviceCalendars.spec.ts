import { expect, type Page } from '@playwright/test';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function signUpWithBlocks(): Promise<TestUser> {
  const user = await TestUser.signUp(getTestApiUrl());
  const draft = await user.createTask(await user.createBoard(), { assigneeId: user.id });
  const boardId = await user.createBoard({ name: 'Harbour Café rebrand, website and autumn menu', color: 'teal' });
  const title = 'Photograph the whole autumn menu, the terrace and the new signs for the website';
  const photos = await user.createTask(boardId, {
    title,
    assigneeId: user.id,
    dueAt: '2027-08-10T17:00:00+02:00',
    recurrence: { frequency: 'yearly', timeZone: 'Europe/Berlin' },
  });
  await user.createEvent({
    taskId: draft.taskId,
    start: '2027-08-10T10:00:00+02:00',
    end: '2027-08-10T11:00:00+02:00',
  });
  await user.createEvent({
    taskId: photos.taskId,
    reminderMin: 5,
    start: '2027-08-10T13:00:00+02:00',
    end: '2027-08-10T15:00:00+02:00',
  });
  await user.createEvent({
    title: 'Stand-up',
    start: '2027-08-10T09:00:00+02:00',
    end: '2027-08-10T09:15:00+02:00',
    recurrence: { rule: 'FREQ=DAILY', timeZone: 'Europe/Berlin', extraStarts: [] },
  });
  return user;
}

async function openPicker(page: Page, user: TestUser): Promise<void> {
  await page.clock.install({ time: '2027-08-10T07:41:00+02:00' });
  await openApp(page, user);
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Phone calendars, Off').click();
}

async function grantPermission(page: Page): Promise<void> {
  page.once('dialog', (dialog) => void dialog.accept());
  await getButton(page, 'Choose calendars').click();
}

test('device events and time blocks', async ({ page }) => {
  await openPicker(page, await signUpWithBlocks());
  await captureScreen(page, 'device-calendars-intro');

  await grantPermission(page);
  for (const name of ['Personal', 'Work', 'Birthdays']) {
    await page.getByRole('switch', { name }).click();
  }
  await captureScreen(page, 'device-calendars');

  await page.reload();
  await getButton(page, 'August 2027').click();
  await expect(getButton(page, /^Sprint review/)).toBeVisible();
  await captureScreen(page, 'device-calendars-home');

  await getButton(page, 'Move or remove time block for Send draft').click();
  await captureScreen(page, 'time-block-editor');
  await getButton(page, 'Close').click();

  await openTab(page, 'Schedule');
  await captureScreen(page, 'device-calendars-schedule');

  await getButton(page, /^Sprint review/).click();
  await captureScreen(page, 'device-calendars-event');

  await page.evaluate(() => localStorage.removeItem('dev:calendarPermission'));
  await page.reload();
  await expect(getButton(page, 'Check access')).toBeVisible();
  await captureScreen(page, 'device-calendars-revoked');
});

test('denied calendar permission', async ({ page }) => {
  await openPicker(page, await TestUser.signUp(getTestApiUrl()));
  page.once('dialog', (dialog) => void dialog.dismiss());
  await getButton(page, 'Choose calendars').click();
  await expect(page.getByText('Calendar access is off')).toBeVisible();
  await captureScreen(page, 'device-calendars-denied');
});

for (const { scenario, buttonName } of [
  { scenario: 'empty', buttonName: 'Check again' },
  { scenario: 'error', buttonName: 'Try again' },
]) {
  test(`calendar picker in the ${scenario} state`, async ({ page }) => {
    await page.addInitScript((value) => sessionStorage.setItem('calendarScenario', value), scenario);
    await openPicker(page, await TestUser.signUp(getTestApiUrl()));
    await grantPermission(page);
    await expect(getButton(page, buttonName)).toBeVisible();
    await captureScreen(page, `device-calendars-${scenario}`);
  });
}
