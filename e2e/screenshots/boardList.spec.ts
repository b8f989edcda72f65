import { expect } from '@playwright/test';
import { getButton, getField, openApp, openTab, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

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
});

test('archived boards', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openTab(page, 'Boards');
  await getButton(page, /^Archived, \d+$/).click();
  await captureScreen(page, 'boards-archived');
});
