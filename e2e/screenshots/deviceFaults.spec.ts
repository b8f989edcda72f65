import { test as baseTest, expect } from '@playwright/test';
import { FAKE_TOKEN_KEY } from '../../dev/app/fakes/createFakeTokenStorage';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('an unreadable queue entry and full storage', async ({ page, context }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  await openApp(page, user);
  await page.evaluate((key) => localStorage.setItem(key, '{'), `user:${user.id}:queue:corrupt-entry`);
  await page.reload();
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('switch', { name: 'Due soon' })).toBeVisible();

  await context.setOffline(true);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Simulated full storage');
    };
  });
  await page.getByRole('switch', { name: 'Due soon' }).click();
  await getButton(page, 'Can’t save on this phone').click();
  await captureScreen(page, 'unsent-storage-warnings');
});

// React logs the error that the boundary catches, so this test runs without the console check.
baseTest('the error boundary', async ({ page }) => {
  await page.addInitScript((tokenKey) => {
    Storage.prototype.getItem = (key) => {
      if (key === tokenKey) {
        throw new Error('Simulated read failure');
      }
      return null;
    };
  }, FAKE_TOKEN_KEY);
  await openApp(page);
  await expect(getButton(page, 'Restart Weeklane')).toBeVisible();
  await captureScreen(page, 'error-boundary');
});
