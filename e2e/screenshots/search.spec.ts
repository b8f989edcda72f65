import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { addChecklistItems } from '../../dev/testing/addChecklistItems';
import { createTeam } from '../../dev/testing/createTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TEST_TIME_ZONE } from '../../dev/testing/testTimeZone';
import type { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp, openTab, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

async function openSearch(page: Page, user: TestUser): Promise<void> {
  await openApp(page, user);
  await openTab(page, 'Boards');
  await expect(getButton(page, /^My tasks/)).toBeVisible();
  await getButton(page, 'Search').click();
}

test('search', async ({ page }) => {
  await openSearch(page, await signInSeededUser('mira'));
  await captureScreen(page, 'search-empty');

  await getField(page, 'Search Weeklane').fill('zeppelin');
  await captureScreen(page, 'search-no-results');

  await getField(page, 'Search Weeklane').fill('the');
  await captureScreen(page, 'search-many-results');

  await getField(page, 'Search Weeklane').fill('homepage draft');
  await getButton(page, /^Send homepage draft, Client A, In Progress/).click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();
  await captureScreen(page, 'search-recent');
});

test('search with a result of every kind', async ({ page, context }) => {
  const { owner, member, boardId, task } = await createTeam(getTestApiUrl());
  const recurrence = { rule: 'FREQ=WEEKLY', timeZone: TEST_TIME_ZONE, extraStarts: [] };
  const text = `<@${owner.id}> the café wants a warmer green for the sign.`;
  await owner.createBoard({ name: 'Harbour Café website, brand refresh and spring campaign', color: 'orange' });
  await owner.createTask(boardId, {
    title: 'Photo shoot',
    description: 'Portraits in the morning and products after lunch.\nWe meet outside the cafe on Dock Street at nine.',
  });
  await owner.createEvent({ title: 'Call with Harbour Café', color: 'blue', recurrence });
  await addChecklistItems(owner, task, ['CAFÉ opening hours']);
  await member.applyMutations({ type: 'createComment', args: { ...task, commentId: randomUUID(), text } });
  await openSearch(page, owner);

  await getField(page, 'Search Weeklane').fill('cafe');
  await captureScreen(page, 'search');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Tasks' }).click();
  await captureScreen(page, 'search-offline');
});
