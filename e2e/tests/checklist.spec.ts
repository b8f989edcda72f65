import { expect, type Page } from '@playwright/test';
import { addChecklistItems } from '../../dev/testing/addChecklistItems';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField } from '../support/app';
import { test } from '../support/fixtures';
import { dragChecklistItem, openTask } from '../support/taskDetail';

const VIEWPORT = { width: 360, height: 640 };
const KEYBOARD_HEIGHT = 280;
const ABOVE_COMMENT_COMPOSER_Y = 540;

test.use({ viewport: VIEWPORT });

async function openChecklist(page: Page, itemCount: number): Promise<void> {
  const user = await TestUser.signUp(getTestApiUrl());
  const task = await user.createTask(await user.createBoard());
  const texts = Array.from({ length: itemCount }, (_, index) => `Item ${index + 1}`);
  await addChecklistItems(user, task, texts);
  await openTask(page, user);
}

test('a touch drag on the handle reorders a checklist item', async ({ page }) => {
  await openChecklist(page, 3);

  const pointer = await dragChecklistItem(page, 'Item 2', -70);
  await pointer.release();

  await expect(getButton(page, /^Edit Item/)).toHaveText(['Item 2', 'Item 1', 'Item 3']);
});

test('holding a checklist item at the bottom edge scrolls the screen', async ({ page }) => {
  await openChecklist(page, 15);
  const pointer = await dragChecklistItem(page, 'Item 1', 20);

  await pointer.moveTo({ y: ABOVE_COMMENT_COMPOSER_Y });

  await expect(getButton(page, 'Edit Item 15')).toBeInViewport();
});

// Chromium has no on-screen keyboard, so the viewport shrinks by the height of one.
test('the last of 15 checklist items stays above the keyboard while it is edited', async ({ page }) => {
  await openChecklist(page, 15);
  await getButton(page, 'Edit Item 15').click();

  await page.setViewportSize({ ...VIEWPORT, height: VIEWPORT.height - KEYBOARD_HEIGHT });
  await page.keyboard.type('x');

  await expect(getField(page, 'Checklist item')).toBeInViewport({ ratio: 0.5 });
});
