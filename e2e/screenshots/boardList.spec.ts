import { expect } from '@playwright/test';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp, openTab, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const LONGEST_BOARD_NAME = 'Northwind Traders website, brand refresh and spring campaign';

test('board list', async ({ page, context }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openTab(page, 'Boards');
  await expect(getButton(page, /^Client A, \d+ open/)).toBeVisible();
  await captureScreen(page, 'boards');

  await context.setOffline(true);
  await captureScreen(page, 'boards-offline');
});

test('board list during the first download', async ({ page }) => {
  await page.route(/\/sync\b/, () => undefined);
  await openApp(page, await signInSeededUser('mira'));
  await openTab(page, 'Boards');
  await captureScreen(page, 'boards-skeleton');
});

test('first board', async ({ page }) => {
  await openApp(page, await signInSeededUser('sam'));
  await openTab(page, 'Boards');
  await expect(page.getByText('Create your first board')).toBeVisible();
  await captureScreen(page, 'boards-empty');

  await getButton(page, 'New board').click();
  await getField(page, 'Board name').fill('Client A');
  await captureScreen(page, 'boards-new-board');

  await getField(page, 'Board name').fill(`${LONGEST_BOARD_NAME} 2027`);
  await captureScreen(page, 'boards-new-board-too-long');
});

test('archived boards', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openTab(page, 'Boards');
  await getButton(page, /^Archived, \d+$/).click();
  await captureScreen(page, 'boards-archived');
});

test('the only board is archived, unarchived and deleted', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  const boardId = await user.createBoard({ name: LONGEST_BOARD_NAME });
  await user.applyMutations({ type: 'updateBoard', args: { boardId, archived: true } });
  await openApp(page, user);
  await openTab(page, 'Boards');
  await expect(page.getByText('No active boards')).toBeVisible();
  await captureScreen(page, 'boards-all-archived');

  await getButton(page, 'Archived, 1').click();
  await user.applyMutations({ type: 'updateBoard', args: { boardId, archived: false } });
  await expect(page.getByText('Nothing archived')).toBeVisible();
  await captureScreen(page, 'boards-archived-empty');

  await getButton(page, 'Go to Boards').click();
  await captureScreen(page, 'boards-longest-name');

  await getButton(page, /^My tasks/).click();
  await user.applyMutations({ type: 'deleteBoard', args: { boardId } });
  await expect(getButton(page, 'Go to Boards')).toBeVisible();
  await captureScreen(page, 'my-tasks-no-boards');
});
