import { expect, type Page } from '@playwright/test';
import type { BillingErrorCode } from '../../app/src/services/billing/BillingServices';
import { createBoards } from '../../dev/testing/createBoards';
import { createTeam } from '../../dev/testing/createTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { uploadAttachment } from '../../dev/testing/uploadAttachment';
import { getButton, getField, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { openTask } from '../support/taskDetail';

async function purchasePro(page: Page, errorCode: BillingErrorCode | null, expectedText: string): Promise<void> {
  await page.evaluate(`fakeBilling.errorCode = ${JSON.stringify(errorCode)}`);
  await getButton(page, 'Get Pro').click();
  await expect(page.getByText(expectedText)).toBeVisible();
}

async function attachFile(page: Page, sizeBytes: number, expectedText: string): Promise<void> {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Add file').click()]);
  await fileChooser.setFiles({ name: 'Brief.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes) });
  await expect(page.getByRole('heading', { name: expectedText })).toBeVisible();
}

test('Paywall at the board limit', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  await createBoards(user, 3);
  await openApp(page, user);
  await openTab(page, 'Boards');
  await expect(page.getByText('Board 3')).toBeVisible();
  await getButton(page, 'New board').click();
  await captureScreen(page, 'paywall-board-limit');

  await purchasePro(page, 'purchase_cancelled', 'Purchase cancelled');
  await captureScreen(page, 'paywall-cancelled');

  await purchasePro(page, 'purchase_failed', 'We couldn’t finish your purchase');
  await captureScreen(page, 'paywall-failed');

  await purchasePro(page, null, 'Welcome to Pro');
  await captureScreen(page, 'paywall-purchased');
});

test('Paywall after the server rejects a board', async ({ page, context }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  await createBoards(user, 2);
  await openApp(page, user);
  await openTab(page, 'Boards');
  await expect(page.getByText('Board 2')).toBeVisible();
  await context.setOffline(true);
  await getButton(page, 'New board').click();
  await getField(page, 'Board name').fill('Client D');
  await getButton(page, 'Create board').click();
  await user.createBoard();
  await context.setOffline(false);
  await expect(getButton(page, 'Get Pro')).toBeVisible();
  await captureScreen(page, 'paywall-rejected-board');

  await purchasePro(page, null, 'Welcome to Pro');
  await getButton(page, '1 change not saved').click();
  await captureScreen(page, 'unsent-after-purchase');
});

test('Paywall at the member limit', async ({ page }) => {
  const { owner, boardId } = await createTeam(getTestApiUrl());
  for (const displayName of ['Ada L.', 'Teo S.', 'Noor H.']) {
    await owner.addMember(boardId, await TestUser.signUp(getTestApiUrl(), displayName));
  }
  await openApp(page, owner);
  await openTab(page, 'Profile');
  await getButton(page, 'Client A, Owner').click();
  await getButton(page, 'Invite people').click();
  await getButton(page, 'See Pro').click();
  await captureScreen(page, 'paywall-member-limit');
});

test('Paywall at the file limits', async ({ page }) => {
  const { owner, member, boardId, task } = await createTeam(getTestApiUrl());
  for (let index = 0; index < 10; index += 1) {
    await uploadAttachment(owner, task, { content: Buffer.alloc(10_000_000) });
  }
  await openTask(page, owner);
  await attachFile(page, 10_000_001, 'That file is too large');
  await captureScreen(page, 'paywall-file-size-limit');
  await getButton(page, 'Close').click();

  await attachFile(page, 1000, 'Room for every file');
  await captureScreen(page, 'paywall-storage-limit');

  await owner.applyMutations({ type: 'transferOwnership', args: { boardId, userId: member.id } });
  await openTask(page, owner);
  await attachFile(page, 1000, 'The board’s storage is full');
  await captureScreen(page, 'paywall-owner-storage-limit');
});

test('Paywall after Pro has expired', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  await user.api.post('/me/plan', { plan: 'pro', proExpiresAt: '2026-12-01T12:00:00.000Z' });
  await openApp(page, user);
  await openTab(page, 'Profile');
  await getButton(page, /^Get Pro, /).click();
  await getButton(page, 'Restore purchases').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');

  await purchasePro(page, 'store_unavailable', 'The store isn’t available');
  await captureScreen(page, 'paywall-store-unavailable');

  await page.evaluate('fakeBilling.delayMs = 600000');
  await getButton(page, 'Restore purchases').click();
  await captureScreen(page, 'paywall-busy');
});
