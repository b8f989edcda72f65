import { expect } from '@playwright/test';
import { TEST_PASSWORD } from '../../dev/seed/testLogins';
import { waitForEmailCode } from '../../dev/testing/mailbox';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { createTestEmail, TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('sign in', async ({ page }) => {
  const { email } = await TestUser.signUp(getTestApiUrl());
  await openApp(page);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen(page, 'auth-sign-in');

  await getField(page, 'E-mail').fill(email);
  await getField(page, 'Password').fill('wrong password');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-rejected');

  await getButton(page, 'Forgot password?').click();
  await getField(page, '6-digit code').fill('000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreen(page, 'auth-code-rejected');

  await getField(page, '6-digit code').fill(await waitForEmailCode(getTestApiUrl(), email, 1));
  await expect(getField(page, 'New password')).toBeVisible();
  await captureScreen(page, 'auth-new-password');
});

test('sign-in while busy and offline', async ({ page, context }) => {
  await openApp(page);
  await getField(page, 'E-mail').fill('mira@example.com');
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await context.setOffline(true);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('We can’t reach Weeklane.')).toBeVisible();
  await captureScreen(page, 'auth-sign-in-offline');

  await context.setOffline(false);
  await page.route('**/auth/login', () => undefined);
  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'auth-sign-in-busy');
});

test('sign up and first run', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Create an account').click();
  await getButton(page, 'Sign up').click();
  await captureScreen(page, 'auth-sign-up-invalid');

  await getField(page, 'E-mail').fill(createTestEmail());
  await getField(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Sign up').click();
  await expect(getButton(page, 'Skip for now')).toBeVisible();
  await captureScreen(page, 'auth-first-run-code');

  await getButton(page, 'Skip for now').click();
  await getField(page, 'Your name').fill('Maximiliane Featherstonehaugh-Wolkenberger');
  await captureScreen(page, 'auth-first-run-name-too-long');

  await getField(page, 'Your name').fill('Mira K.');
  await captureScreen(page, 'auth-first-run-profile');

  await getButton(page, 'Berlin, Change').click();
  await captureScreen(page, 'auth-first-run-time-zone');

  await getField(page, 'Search time zones').fill('Atlantis City');
  await captureScreen(page, 'auth-first-run-time-zone-no-results');
});

test('expired session', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  await user.api.post('/auth/logout', {});
  await openApp(page, user);
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureScreen(page, 'auth-session-expired');
});
