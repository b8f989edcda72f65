import { expect, type Page } from '@playwright/test';
import { createTeam } from '../../dev/testing/createTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import type { TestUser } from '../../dev/testing/TestUser';
import { getButton, openApp, openTab, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openBoardsWithPermission(page: Page, user: TestUser, permission: string): Promise<void> {
  await page.addInitScript((value) => sessionStorage.setItem('notificationPermission', value), permission);
  await openApp(page, user);
  await openTab(page, 'Boards');
}

test('inbox', async ({ page }) => {
  await openBoardsWithPermission(page, await signInSeededUser('mira'), 'granted');
  await expect(getButton(page, /^Inbox, \d+ unread/)).toBeVisible();
  await captureScreen(page, 'inbox-badge');

  await getButton(page, /^Inbox, \d+ unread/).click();
  await expect(getButton(page, 'Mark all as read')).toBeVisible();
  await captureScreen(page, 'inbox');
});

test('inbox during the first download', async ({ page }) => {
  await page.route('**/sync*', () => undefined);
  await openBoardsWithPermission(page, await signInSeededUser('mira'), 'granted');
  await getButton(page, 'Inbox').click();
  await captureScreen(page, 'inbox-loading');
});

test('empty inbox before the permission prompt', async ({ page }) => {
  await openBoardsWithPermission(page, await signInSeededUser('sam'), 'undetermined');
  await getButton(page, 'Inbox').click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreen(page, 'inbox-empty');
});

test('inbox with the longest text, offline and with the permission denied', async ({ page, context }) => {
  const { owner, member, boardId, task } = await createTeam(getTestApiUrl());
  const title =
    'Rewrite the onboarding e-mails for every customer segment, then check them against the new tone of voice';
  await owner.applyMutations(
    { type: 'updateUser', args: { displayName: 'Maximiliane Oberhauser-Wittgenstein' } },
    { type: 'updateBoard', args: { boardId, name: 'Harbour Café website relaunch and spring marketing campaign' } },
    { type: 'updateTask', args: { ...task, title, assigneeId: member.id } },
    { type: 'moveTask', args: { ...task, status: 'done' } },
  );
  await openBoardsWithPermission(page, member, 'denied');
  await getButton(page, 'Inbox, 2 unread').click();
  await context.setOffline(true);
  await expect(getButton(page, 'Open system settings')).toBeVisible();
  await captureScreen(page, 'inbox-denied');
});

test('notification settings with the permission denied', async ({ page }) => {
  await openBoardsWithPermission(page, await signInSeededUser('mira'), 'denied');
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'Missed assignments' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'inbox-settings-denied');
});
