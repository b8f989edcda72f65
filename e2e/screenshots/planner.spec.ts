import { expect, type Page } from '@playwright/test';
import { createPlannerTeam, createWednesdayEvent, PLANNER_NOW } from '../../dev/testing/createPlannerTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import type { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp, openTab, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openTask } from '../support/taskDetail';

const LONG_TITLE =
  'Collect the signed contracts, the insurance papers and last year’s receipts, and send them all to the accountant before the quarter closes';

async function openPlanner(page: Page, user: TestUser): Promise<void> {
  await page.clock.install({ time: PLANNER_NOW });
  await openApp(page, user);
  await openTab(page, 'Schedule');
  await getButton(page, 'Plan my week').click();
  await expect(page.getByRole('heading', { name: / free$/ })).toBeVisible();
}

test('seeded week', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await getButton(page, 'Review 1 task at risk').click();
  await captureScreen(page, 'planner');

  await getButton(page, 'Estimate 1 h, Choose photos for the team page').scrollIntoViewIfNeeded();
  await captureScreen(page, 'planner-estimates');
});

test('everything fits', async ({ page }) => {
  const { owner } = await createPlannerTeam(getTestApiUrl());
  await owner.createEvent({ title: 'Print fair', allDay: true, start: '2027-08-13', end: '2027-08-14' });
  await openPlanner(page, owner);
  await getButton(page, 'Leave out Friday').click();
  await captureScreen(page, 'planner-fits');

  await getButton(page, 'Add 1 block to my calendar').click();
  await captureScreen(page, 'planner-planned');
});

test('nothing to plan', async ({ page }) => {
  await openPlanner(page, await signInSeededUser('sam'));
  await captureScreen(page, 'planner-empty');

  await getButton(page, 'Working hours').click();
  await captureScreen(page, 'planner-working-hours');

  await getButton(page, /^End, /).click();
  await getField(page, 'Picked time').fill('08:00');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'planner-working-hours-error');
});

test('no estimates', async ({ page }) => {
  await openPlanner(page, await signInSeededUser('ada'));
  await captureScreen(page, 'planner-no-estimates');
});

test('no free time', async ({ page }) => {
  const { owner, boardId } = await createPlannerTeam(getTestApiUrl());
  const longTask = { title: LONG_TITLE, assigneeId: owner.id, estimateMinutes: 135 };
  await owner.createEvent({ start: '2027-08-09T07:00:00.000Z', end: '2027-08-20T15:00:00.000Z' });
  await owner.createTask(boardId, longTask);
  await owner.createTask(boardId, { ...longTask, dueAt: '2027-08-06T15:00:00.000Z' });
  await openPlanner(page, owner);
  await captureScreen(page, 'planner-no-free-time');

  await getButton(page, /still to plan$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'planner-overdue');
});

test('estimate and time blocks of a task', async ({ page }) => {
  const team = await createPlannerTeam(getTestApiUrl());
  await createWednesdayEvent(team);
  await page.clock.install({ time: PLANNER_NOW });
  await openTask(page, team.owner);

  await getButton(page, 'Block time').click();
  await page.getByRole('radio', { name: '1 h' }).click();
  await captureScreen(page, 'planner-block-time');

  await page.getByRole('radio', { name: '3 h' }).click();
  await getButton(page, /^Block Today/).click();
  await page.clock.fastForward('00:30');
  await captureScreen(page, 'planner-task');

  await getButton(page, /^Block time/).click();
  await captureScreen(page, 'planner-block-time-no-slot');
});

test('custom estimate', async ({ page }) => {
  await openTask(page, (await createPlannerTeam(getTestApiUrl())).owner);
  await getButton(page, 'Estimate, 4 h').click();
  await page.getByRole('radio', { name: 'Custom' }).click();
  await getField(page, 'Hours').fill('2000');
  await getButton(page, 'Save estimate').click();
  await captureScreen(page, 'planner-custom-estimate');
});

test('past block and block after the deadline', async ({ page }) => {
  const { owner, task } = await createPlannerTeam(getTestApiUrl());
  await owner.createEvent({ taskId: task.taskId, start: '2027-08-09T07:00:00.000Z', end: '2027-08-09T08:00:00.000Z' });
  await owner.createEvent({ taskId: task.taskId, start: '2027-08-12T07:00:00.000Z', end: '2027-08-12T08:00:00.000Z' });
  await openPlanner(page, owner);
  await getButton(page, /^Remove, /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'planner-past-blocks');
});

test('unreadable device calendars', async ({ page }) => {
  const { owner } = await createPlannerTeam(getTestApiUrl());
  await openApp(page, owner);
  const preferenceKey = `user:${owner.id}:preference:selectedDeviceCalendarIds`;
  await page.evaluate((key) => localStorage.setItem(key, '["work"]'), preferenceKey);
  await openPlanner(page, owner);
  await captureScreen(page, 'planner-calendars-unreadable');
});
