import { expect, type Page } from '@playwright/test';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { uploadAttachment } from '../../dev/testing/uploadAttachment';
import { getButton, getField, openApp, openTab, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: 'Assignments', exact: true })).toBeVisible();
}

test('settings', async ({ page, context }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openSettings(page);
  await captureScreen(page, 'settings');

  await page.getByRole('radio', { name: 'System' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-middle');

  await page.getByText('Weeklane 1.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await getButton(page, 'Privacy').click();
  await captureScreen(page, 'settings-privacy');
  await getButton(page, 'Back').click();

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out');
  await getButton(page, 'Stay signed in').click();

  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Due soon' }).click();
  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'settings-sign-out-unsent');
});

test('used storage and a running export', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  await uploadAttachment(user, await user.createTask(await user.createBoard()), { content: Buffer.alloc(9_400_000) });
  await page.route('**/me/export', () => undefined);
  await openApp(page, user);
  await openSettings(page);

  await getButton(page, /^Export my data/).click();
  await captureScreen(page, 'settings-exporting');
});

test('credential forms', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openSettings(page);

  await getButton(page, /^E-mail, /).click();
  await getField(page, 'New e-mail').fill('mira@studio');
  await getButton(page, 'Send code').click();
  await captureScreen(page, 'settings-change-email-error');
  await getButton(page, 'Back').click();

  await getButton(page, /^Password, /).click();
  await captureScreen(page, 'settings-password');

  await getButton(page, 'Save password').click();
  await captureScreen(page, 'settings-password-invalid');
});

test('unverified account with the longest name', async ({ page }) => {
  await openApp(page, await TestUser.signUp(getTestApiUrl(), 'Maximiliane Featherstonehaugh-Wolkenberg'));
  await openSettings(page);
  await captureScreen(page, 'settings-long-name');

  await getButton(page, /^Name, /).click();
  await captureScreen(page, 'settings-name');
  await getButton(page, 'Save name').click();

  await getButton(page, /^Verify e-mail, /).click();
  await captureScreen(page, 'settings-verify-email');
  await getButton(page, 'Send code').click();
  await getField(page, '6-digit code').fill('4821');
  await captureScreen(page, 'settings-verify-email-code');
});

test('account deletion', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'deletion');

  await getButton(page, 'Delete my account').click();
  await captureScreen(page, 'deletion-confirm');
});

test('account deletion offline and without boards', async ({ page, context }) => {
  await openApp(page, await TestUser.signUp(getTestApiUrl()));
  await openSettings(page);
  await getButton(page, 'Delete account').click();
  await context.setOffline(true);
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete and sign out').click();
  await expect(page.getByText('We can’t reach Weeklane.')).toBeVisible();
  await captureScreen(page, 'deletion-offline');
});

test('pending deletion', async ({ page }) => {
  const { api, apiUrl, email } = await TestUser.signUp(getTestApiUrl());
  await api.delete('/me');
  await openApp(page, await TestUser.signIn(apiUrl, email));
  await expect(getButton(page, 'Keep my account')).toBeVisible();
  await captureScreen(page, 'deletion-cancel-offer');

  await getButton(page, 'Continue with deletion').click();
  await openSettings(page);
  await captureScreen(page, 'deletion-pending');
});
