import { expect, type Page } from '@playwright/test';
import { createTeam } from '../../dev/testing/createTeam';
import { addNewMembers, createTestInvite } from '../../dev/testing/invites';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp, openBoard, openTab, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { keepInViewport } from '../support/keepInViewport';

async function openBoardSettings(page: Page, user: TestUser): Promise<void> {
  await openApp(page, user);
  await openBoard(page, 'Client A');
  await getButton(page, 'Board settings').click();
}

test('board settings of the owner', async ({ page }) => {
  await openBoardSettings(page, await signInSeededUser('mira'));
  await captureScreen(page, 'board-settings');

  await getButton(page, 'Leave board').click();
  await captureScreen(page, 'board-settings-owner-leave');

  await getButton(page, /^Transfer ownership, /).click();
  await captureScreen(page, 'board-settings-transfer');

  await getButton(page, 'Jon O.').click();
  await captureScreen(page, 'board-settings-transfer-confirmation');
});

test('board settings with the longest names', async ({ page }) => {
  const team = await createTeam(getTestApiUrl());
  const name = 'Client A and the international relaunch of all their brands';
  await team.owner.applyMutations({ type: 'updateBoard', args: { boardId: team.boardId, name } });
  await createTestInvite(team, 'maximiliane.wolfeschlegelsteinhausen@international-studio.example.com');
  await addNewMembers(team, ['Maximiliane Wolfeschlegelsteinhausen Jr.', 'Ada L.', 'Teo S.']);
  await openBoardSettings(page, team.owner);
  await getButton(page, 'Invite people').click();
  await expect(getButton(page, /^Revoke invite/)).toBeVisible();
  await captureScreen(page, 'invite-full');

  await getButton(page, 'Back').click();
  await getButton(page, /^Maximiliane/).click();
  await captureScreen(page, 'board-settings-member-actions');

  await getButton(page, 'Remove from board').click();
  await captureScreen(page, 'board-settings-remove-member');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Delete board').click();
  await captureScreen(page, 'board-settings-delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, /^Rename /).click();
  await captureScreen(page, 'board-settings-rename');
});

test('settings of an archived board with one member', async ({ page }) => {
  const user = await TestUser.signUp(getTestApiUrl());
  await user.createBoard();
  await openBoardSettings(page, user);
  await getButton(page, 'Archive board').click();
  await captureScreen(page, 'board-settings-archived');

  await getButton(page, 'Leave board').click();
  await captureScreen(page, 'board-settings-only-member-leave');
});

test('board settings of a member', async ({ page }) => {
  const { owner, member, boardId } = await createTeam(getTestApiUrl());
  await openBoardSettings(page, member);
  await owner.applyMutations({ type: 'updateBoard', args: { boardId, archived: true } });
  await expect(page.getByText(/^Members can read this board/)).toBeVisible();
  await captureScreen(page, 'board-settings-read-only');

  await getButton(page, 'Leave board').click();
  await captureScreen(page, 'board-settings-leave');

  await owner.applyMutations({ type: 'removeMember', args: { boardId, userId: member.id } });
  await expect(getButton(page, 'Go to Boards')).toBeVisible();
  await captureScreen(page, 'board-settings-removed');
});

test('invite', async ({ page, context }) => {
  const { owner, boardId } = await createTeam(getTestApiUrl());
  await openBoardSettings(page, owner);
  await context.setOffline(true);
  await getButton(page, 'Invite people').click();
  await getButton(page, 'Create invite').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'invite-offline');

  await context.setOffline(false);
  await getButton(page, 'Back').click();
  await getButton(page, 'Invite people').click();
  await expect(page.getByText('No open invites')).toBeVisible();
  await captureScreen(page, 'invite-empty');

  await getButton(page, 'Create invite').click();
  await getField(page, 'E-mail addresses').fill('lea@example.com, max');
  await getButton(page, 'Send invites').click();
  await keepInViewport(getField(page, 'E-mail addresses'));
  await captureScreen(page, 'invite-invalid-address');

  await getField(page, 'E-mail addresses').fill('lea@example.com, max@example.com');
  await getButton(page, 'Send invites').click();
  await expect(getButton(page, /^Revoke invite/)).toHaveCount(3);
  await keepInViewport(page.getByText(/^Works for one person/));
  await captureScreen(page, 'invite');

  await keepInViewport(page.getByText('lea@example.com'));
  await captureScreen(page, 'invite-list');

  await getButton(page, 'Revoke invite max@example.com').click();
  await captureScreen(page, 'invite-revoke');

  await owner.applyMutations({ type: 'updateBoard', args: { boardId, archived: true } });
  await expect(page.getByText('You can’t invite people here')).toBeVisible();
  await captureScreen(page, 'invite-archived');
});

test('join with a code', async ({ page }) => {
  await openApp(page, await signInSeededUser('sam'));
  await openTab(page, 'Boards');
  await getButton(page, 'Enter code').click();
  await captureScreen(page, 'join');

  await getField(page, 'Invite code').fill('WMWM-2345');
  await getButton(page, 'Join board').click();
  await expect(page.getByText('Invite no longer valid')).toBeVisible();
  await captureScreen(page, 'join-invalid');

  await page.route(/\/invites\//, () => undefined);
  await getButton(page, 'Join board').click();
  await captureScreen(page, 'join-busy');
});

test('join with a link', async ({ page }) => {
  await openApp(page);
  await page.goto(`${page.url()}#weeklane://join/ABCD2345`);
  await expect(page.getByText('You’re invited to a board')).toBeVisible();
  await captureScreen(page, 'join-signed-out');

  await page.goto(`${getTestApiUrl()}/join/ABCD2345`);
  await captureScreen(page, 'join-web-page');
});

test('join a full board with a link', async ({ page }) => {
  const team = await createTeam(getTestApiUrl());
  const { code } = await createTestInvite(team);
  await addNewMembers(team, ['Ada L.', 'Teo S.', 'Lea B.']);
  await openApp(page, await signInSeededUser('sam'));
  await page.goto(`${page.url()}#weeklane://join/${code}`);
  await expect(getButton(page, 'Join board')).toBeVisible();
  await captureScreen(page, 'join-link');

  await getButton(page, 'Join board').click();
  await expect(page.getByText(/^This board is full/)).toBeVisible();
  await captureScreen(page, 'join-full');
});
