import { expect, type Page } from '@playwright/test';
import type { BillingErrorCode } from '../../app/src/services/billing/BillingServices';
import { createBoards } from '../../dev/testing/createBoards';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function purchasePro(page: Page, errorCode: BillingErrorCode | null, expectedText: string): Promise<void> {
  await page.evaluate(`fakeBilling.errorCode = ${JSON.stringify(errorCode)}`);
  await getButton(page, 'Get Pro').click();
  await expect(page.getByText(expectedText)).toBeVisible();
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
