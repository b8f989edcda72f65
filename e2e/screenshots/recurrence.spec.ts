import type { Page } from '@playwright/test';
import type { EventRecurrence } from '@weeklane/domain';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openTask } from '../support/taskDetail';

function selectRadio(page: Page, name: string): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function openEventEditor(page: Page, recurrence: EventRecurrence): Promise<void> {
  const user = await TestUser.signUp(getTestApiUrl());
  await user.createEvent({
    title: 'Team sync',
    start: '2027-01-12T09:00:00Z',
    end: '2027-01-12T10:00:00Z',
    recurrence,
    exceptions: { '2027-08-17': { isCancelled: true } },
  });
  await page.clock.install({ time: '2027-08-10T09:41:00+02:00' });
  await openApp(page, user);
  await getButton(page, /^Team sync/).click();
}

test('recurring event', async ({ page }) => {
  await openEventEditor(page, { rule: 'FREQ=WEEKLY;BYDAY=TU,TH', timeZone: 'Europe/Berlin', extraStarts: [] });
  await getButton(page, /^Repeat/).click();
  await selectRadio(page, 'On a date');
  await captureScreen(page, 'recurrence-weekly');

  await selectRadio(page, 'Monthly');
  await selectRadio(page, 'On the second Tuesday');
  await selectRadio(page, 'After');
  await getField(page, 'Number of months').fill('0');
  await captureScreen(page, 'recurrence-monthly-error');

  await getButton(page, 'OK').click();
  await getButton(page, 'Save').click();
  await captureScreen(page, 'recurrence-update-scope');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete event').click();
  await captureScreen(page, 'recurrence-delete-scope');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'recurrence-undo');
});

test('imported rule', async ({ page }) => {
  const rule = 'FREQ=MONTHLY;BYDAY=2TU,-1FR;UNTIL=20281231';
  await openEventEditor(page, { rule, timeZone: 'America/New_York', extraStarts: ['2027-08-12'] });
  await captureScreen(page, 'recurrence-imported');

  await getButton(page, /^Repeat/).click();
  await captureScreen(page, 'recurrence-imported-sheet');
});

test('recurring task', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  await user.createTask(await user.createBoard(), { recurrence: { frequency: 'weekly', timeZone: 'Europe/Berlin' } });
  await openTask(page, user);
  await getButton(page, /^Repeat/).click();
  await captureScreen(page, 'recurrence-task');
});
