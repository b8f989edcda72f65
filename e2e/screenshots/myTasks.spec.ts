import { expect, type Page } from '@playwright/test';
import { createTeam } from '../../dev/testing/createTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp, openTab, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openMyTasks(page: Page, user: TestUser): Promise<void> {
  await openApp(page, user);
  await openTab(page, 'Boards');
  await getButton(page, /^My tasks/).click();
}

test('my tasks', async ({ page }) => {
  await openMyTasks(page, await signInSeededUser('mira'));
  await captureScreen(page, 'my-tasks');

  await getButton(page, 'New task').click();
  await getField(page, 'Task title').fill('Send draft fri !high');
  await captureScreen(page, 'my-tasks-new');

  await getButton(page, /^Board, /).click();
  await captureScreen(page, 'my-tasks-new-boards');
});

test('my tasks without a task', async ({ page, context }) => {
  const { owner } = await createTeam(getTestApiUrl());
  await openMyTasks(page, owner);
  await captureScreen(page, 'my-tasks-empty');

  await context.setOffline(true);
  await getButton(page, 'Add a task').click();
  await getField(page, 'Task title').fill(
    'Write copy for the pricing page, the three case studies and the newsletter tomorrow',
  );
  await getButton(page, 'Add task').click();
  await captureScreen(page, 'my-tasks-added-offline');
});

test('my tasks with an overdue task on a board with the longest name', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  const boardId = await user.createBoard({ name: 'Northwind Traders website, brand refresh and spring campaign' });
  await user.createTask(boardId, { assigneeId: user.id, dueAt: '2025-12-15T16:00:00.000Z' });
  await openMyTasks(page, user);
  await getButton(page, 'New task').click();
  await getField(page, 'Task title').fill('Check every page. '.repeat(8));
  await captureScreen(page, 'my-tasks-overdue-too-long');

  await getField(page, 'Task title').fill('Price list');
  await getButton(page, 'Add task').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'my-tasks-overdue-card');
});

test('tasks of a member', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openTab(page, 'Profile');
  await getButton(page, /^Jon O\., .* in common/).click();
  await captureScreen(page, 'member-tasks');
});

test('a member without a task', async ({ page }) => {
  const { owner, member, boardId } = await createTeam(getTestApiUrl());
  await openApp(page, owner);
  await openTab(page, 'Profile');
  await getButton(page, 'Jon O., 1 board in common').click();
  await captureScreen(page, 'member-tasks-empty');

  await member.applyMutations({ type: 'leaveBoard', args: { boardId } });
  await expect(page.getByText('You no longer share a board')).toBeVisible();
  await captureScreen(page, 'member-tasks-left');
});
