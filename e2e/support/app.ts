import type { Locator, Page } from '@playwright/test';
import { TEST_LOGINS, type LoginName } from '../../dev/seed/testLogins';
import { listSessionEntries } from '../../dev/testing/listSessionEntries';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';

const SAFE_AREA_INSETS = { top: 44, bottom: 24 };

/** Tests share the seeded accounts, so a test that changes data signs up its own user instead. */
export function signInSeededUser(loginName: LoginName): Promise<TestUser> {
  return TestUser.signIn(getTestApiUrl(), TEST_LOGINS[loginName].email);
}

/** Loads the preview with a device's safe areas, signed in as `user` if one is given. */
export async function openApp(page: Page, user?: TestUser): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.addInitScript(
    (entries) => {
      if (localStorage.length === 0) {
        entries.forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    user ? listSessionEntries(user) : [],
  );
  await page.goto(`${process.env.TEST_PREVIEW_URL}/?api=${getTestApiUrl()}`);
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function openTab(page: Page, tabName: string): Promise<void> {
  return page.getByLabel(`${tabName} tab`).click();
}

export async function openBoard(page: Page, boardName: string): Promise<void> {
  await openTab(page, 'Boards');
  await page
    .getByRole('button', { name: /open tasks?$/ })
    .filter({ hasText: boardName })
    .click();
}
