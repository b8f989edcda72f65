import { expect } from '@playwright/test';
import { addComment } from '../../dev/testing/addComment';
import { createTeam, type TestTeam } from '../../dev/testing/createTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp, openTab } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { keepInViewport } from '../support/keepInViewport';
import { openTask } from '../support/taskDetail';

async function createTeamWithComments(): Promise<TestTeam> {
  const team = await createTeam(getTestApiUrl());
  const { owner, member, boardId, task } = team;
  const longNameMember = await TestUser.signUp(getTestApiUrl(), 'Alexandria Wolfeschlegelstein-Hausenberg');
  await owner.addMember(boardId, longNameMember);
  await addComment(member, task, `<@${owner.id}> the second layout is ready: example.com/draft`);
  await member.applyMutations({ type: 'updateTask', args: { ...task, assigneeId: member.id } });
  await addComment(longNameMember, task, 'The bakery prefers the green header.\nCan we keep the old logo?');
  const comment = await addComment(owner, task, 'Yes');
  await owner.applyMutations({
    type: 'updateComment',
    args: { ...comment, text: `Yes. Over to you, <@${member.id}>` },
  });
  return team;
}

test('writing a comment', async ({ page }) => {
  await openTask(page, (await createTeamWithComments()).owner);
  await captureScreen(page, 'comments-task');

  await getField(page, 'Comment').fill('Thanks');
  await getButton(page, 'Add a mention').click();
  await keepInViewport(page.getByText('Over to you'));
  await captureScreen(page, 'comments-suggestions');

  await getField(page, 'Comment').fill('The museum sent its feedback. '.repeat(170));
  await captureScreen(page, 'comments-too-long');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'comments-card');
});

test('changing a comment', async ({ page }) => {
  await openTask(page, (await createTeamWithComments()).owner);
  await getButton(page, 'Options for your comment').click();
  await expect(page.getByRole('dialog')).toBeInViewport();
  await captureScreen(page, 'comments-menu');

  await getButton(page, 'Edit comment').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'comments-editing');

  await getField(page, 'Comment').fill('No');
  await getButton(page, 'Cancel editing').click();
  await captureScreen(page, 'comments-discard-edit');
  await getButton(page, 'Discard changes').click();

  await getButton(page, 'Options for your comment').click();
  await getButton(page, 'Delete comment').click();
  await captureScreen(page, 'comments-delete');
});

test('comment notifications and an archived board', async ({ page }) => {
  const { owner, boardId } = await createTeamWithComments();
  await openApp(page, owner);
  await getButton(page, 'Inbox, 2 unread').click();
  await captureScreen(page, 'comments-inbox');

  await getButton(page, /mentioned you/).click();
  await owner.applyMutations({ type: 'updateBoard', args: { boardId, archived: true } });
  await expect(getField(page, 'Comment')).toBeHidden();
  await captureScreen(page, 'comments-archived');
});

test('the comment toggle in Settings', async ({ page }) => {
  await openApp(page, await TestUser.signUp(getTestApiUrl()));
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await keepInViewport(page.getByRole('switch', { name: 'Comments and mentions' }));
  await captureScreen(page, 'comments-settings');
});
