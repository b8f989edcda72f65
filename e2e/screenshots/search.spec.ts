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
  await expect(page.getByText('Nothing found')).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await getField(page, 'Search Weeklane').fill('the');
  await expect(getButton(page, 'Show more tasks')).toBeVisible();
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
  await expect(getButton(page, /^Photo shoot/)).toBeVisible();
  await captureScreen(page, 'search');

  await context.setOffline(true);
  await page.getByRole('radio', { name: 'Tasks' }).click();
  await captureScreen(page, 'search-offline');
});

test('search with more matches than the list holds', async ({ page }) => {
  const { owner, boardId } = await createTeam(getTestApiUrl());
  await Promise.all(
    Array.from({ length: 51 }, (_, index) => owner.createTask(boardId, { title: `Invoice ${index + 1}` })),
  );
  await openSearch(page, owner);
  await getField(page, 'Search Weeklane').fill('invoice');

  await getButton(page, /^Invoice/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Showing 50 of 51')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'search-limit');
});
