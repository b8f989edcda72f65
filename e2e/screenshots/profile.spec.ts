import { join } from 'node:path';
import { expect } from '@playwright/test';
import { createTeam } from '../../dev/testing/createTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, openApp, openTab, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const PHOTO_PATH = join(import.meta.dirname, '../../app/assets/icon.png');

test('profile', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openTab(page, 'Profile');
  await expect(page.getByLabel(/^All time/)).toBeVisible();
  await captureScreen(page, 'profile');

  await getButton(page, /^Jon O\., .* in common$/).click();
  await captureScreen(page, 'profile-team-member');
});

test('profile with the longest names', async ({ page }) => {
  const { owner, member, boardId } = await createTeam(getTestApiUrl());
  for (const displayName of ['Ada L.', 'Chiara Lombardi', 'Teodor Sandstrom']) {
    await owner.addMember(boardId, await TestUser.signUp(getTestApiUrl(), displayName));
  }
  await member.applyMutations({
    type: 'updateUser',
    args: { displayName: 'Bartholomew Featherstonehaugh-Montgomery' },
  });
  await owner.applyMutations(
    { type: 'updateUser', args: { displayName: 'Maximiliana Wolfeschlegelstein-Hausenber' } },
    { type: 'updateBoard', args: { boardId, archived: true } },
  );
  await owner.createBoard({ name: 'Northwind Traders website, brand refresh and spring campaign' });
  await openApp(page, owner);
  await openTab(page, 'Profile');
  await expect(page.getByLabel(/^All time/)).toBeVisible();
  await captureScreen(page, 'profile-long-name');

  await getButton(page, /^Settings, /).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-long-board-name');
});

test('profile during the first download', async ({ page }) => {
  await page.route('**/sync*', () => undefined);
  await openApp(page, await signInSeededUser('mira'));
  await openTab(page, 'Profile');
  await captureScreen(page, 'profile-loading');
});

test('profile of a new account', async ({ page, context }) => {
  page.on('filechooser', (fileChooser) => void fileChooser.setFiles(PHOTO_PATH));
  await openApp(page, await TestUser.signUp(getTestApiUrl()));
  await openTab(page, 'Profile');
  await expect(page.getByText('Just you so far')).toBeVisible();
  await captureScreen(page, 'profile-empty');

  await getButton(page, 'Add profile photo').click();
  await getButton(page, 'Choose from library').click();
  await expect(page.getByText('Photo updated')).toBeVisible();
  await captureScreen(page, 'profile-photo');

  await getButton(page, 'Change profile photo').click();
  await captureScreen(page, 'profile-photo-sheet');

  await getButton(page, 'Remove photo').click();
  await captureScreen(page, 'profile-photo-remove');
  await getButton(page, 'Cancel').click();

  await context.grantPermissions([]);
  await getButton(page, 'Take a photo').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'profile-photo-camera-denied');

  await context.setOffline(true);
  await getButton(page, 'Choose from library').click();
  await expect(page.getByText(/^We can’t reach Weeklane/)).toBeVisible();
  await captureScreen(page, 'profile-photo-offline');
});
