import { expect } from '@playwright/test';
import { addChecklistItems } from '../../dev/testing/addChecklistItems';
import { addComment } from '../../dev/testing/addComment';
import { createTeam, type TestTeam } from '../../dev/testing/createTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { getButton, getField, openApp } from '../support/app';
import { test } from '../support/fixtures';
import { openTask } from '../support/taskDetail';

/** The task's checklist pushes its comments below the viewport. */
async function createTeamWithLongTask(): Promise<TestTeam> {
  const team = await createTeam(getTestApiUrl());
  const itemTexts = Array.from({ length: 20 }, (_, index) => `Step ${index + 1}`);
  await addChecklistItems(team.owner, team.task, itemTexts);
  return team;
}

test('a sent comment scrolls into view', async ({ page }) => {
  const { owner } = await createTeamWithLongTask();
  await openTask(page, owner);

  await getField(page, 'Comment').fill('Looks good');
  await getButton(page, 'Send comment').click();

  await expect(getButton(page, 'Options for your comment')).toBeInViewport({ ratio: 1 });
});

test('the inbox entry of a mention scrolls to its comment', async ({ page }) => {
  const { owner, member, task } = await createTeamWithLongTask();
  await addComment(owner, task, `<@${member.id}> ready?`);
  await openApp(page, member);
  await getButton(page, 'Inbox, 1 unread').click();

  await getButton(page, /^Send draft, Mira K. mentioned you/).click();

  await expect(getButton(page, 'Options for the comment by Mira K.')).toBeInViewport({ ratio: 1 });
});

test('typing continues after a mention that was inserted before other text', async ({ page }) => {
  const { owner } = await createTeam(getTestApiUrl());
  await openTask(page, owner);
  await getField(page, 'Comment').fill('look?');
  await page.keyboard.press('Home');
  await page.keyboard.type('@j');

  await getButton(page, 'Mention Jon O.').click();
  await page.keyboard.type('can you ');

  await expect(getField(page, 'Comment')).toHaveValue('@Jon O. can you look?');
});
