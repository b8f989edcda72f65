import { expect, type Page } from '@playwright/test';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp, openBoard, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { liftCard } from '../support/workspace';

const LONG_TITLE =
  'Collect the signed agreements from every supplier, check them against the budget and send one summary to the whole steering group';

async function showColumn(page: Page, columnName: string): Promise<void> {
  await page.getByRole('radio', { name: columnName }).click();
  await expect(page.getByRole('group', { name: `${columnName} column` })).toBeInViewport({ ratio: 0.99 });
}

test('workspace', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openBoard(page, 'Client A');
  await showColumn(page, 'In Progress');
  await captureScreen(page, 'workspace');

  await showColumn(page, 'Done');
  await captureScreen(page, 'workspace-done');

  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await captureScreen(page, 'workspace-no-results');

  await getButton(page, 'Assignee filter').click();
  await page.getByRole('checkbox', { name: 'Jon O.' }).click();
  await captureScreen(page, 'workspace-filter');
});

test('workspace during a drag', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openBoard(page, 'Client A');
  await showColumn(page, 'In Progress');

  const pointer = await liftCard(page, 'Fix checkout error on older phones');
  await pointer.moveTo({ x: 220, y: 415 });
  await captureScreen(page, 'workspace-drag');
});

test('new workspace', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  const boardId = await user.createBoard({ name: 'Annual conference for partners, suppliers and their families' });
  await openApp(page, user);
  await openBoard(page, 'Annual conference');
  await expect(page.getByText('Nothing to do yet')).toBeVisible();
  await captureScreen(page, 'workspace-empty');

  await getButton(page, 'New task in To Do').click();
  await getField(page, 'New task title').fill(LONG_TITLE);
  await getButton(page, 'Add task').click();
  await getField(page, 'New task title').fill('Book the venue');
  await captureScreen(page, 'workspace-composer');

  await page.getByRole('checkbox', { name: 'Overdue' }).click();
  await getButton(page, 'Add task').click();
  await captureScreen(page, 'workspace-composer-filtered');

  await getButton(page, 'Show the new task').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  await user.applyMutations({ type: 'updateBoard', args: { boardId, archived: true } });
  await expect(page.getByText('This board is archived and read-only')).toBeVisible();
  await captureScreen(page, 'workspace-archived');
});
