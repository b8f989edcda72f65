import { expect } from '@playwright/test';
import { addChecklistItems } from '../../dev/testing/addChecklistItems';
import { addComment } from '../../dev/testing/addComment';
import { createTeam } from '../../dev/testing/createTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { TestUser } from '../../dev/testing/TestUser';
import { getButton, getField, openApp, openBoard, signInSeededUser } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { keepInViewport } from '../support/keepInViewport';
import { dragChecklistItem, openTask } from '../support/taskDetail';
import { getCard } from '../support/workspace';

const LONG_TEXT = 'Collect the feedback from the bakery, the bike shop and the museum before the workshop. ';

test('task detail and its sheets', async ({ page }) => {
  await openApp(page, await signInSeededUser('mira'));
  await openBoard(page, 'Client A');
  await page.getByRole('radio', { name: /^In Progress/ }).click();
  await getCard(page, 'Send homepage draft').click();
  await captureScreen(page, 'task');

  const buttonNamesBySheet = { assignee: /^Assignee, /, due: /^Due, /, priority: /^Priority, /, menu: 'Task options' };
  for (const [sheetName, buttonName] of Object.entries(buttonNamesBySheet)) {
    await getButton(page, buttonName).click();
    await expect(page.getByRole('dialog')).toBeInViewport();
    await captureScreen(page, `task-sheet-${sheetName}`);
    await page.touchscreen.tap(180, 120);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('checklist and activity', async ({ page }) => {
  const { owner, member, task } = await createTeam(getTestApiUrl());
  await addChecklistItems(owner, task, ['Hero section', LONG_TEXT, 'Footer']);
  await owner.applyMutations({
    type: 'updateTask',
    args: { ...task, assigneeId: member.id, dueAt: '2026-11-03T16:00:00.000Z' },
  });
  await openTask(page, owner);
  await captureScreen(page, 'task-overdue');

  await page.getByRole('radio', { name: 'Done', exact: true }).click();
  await getButton(page, 'Edit Footer').click();
  await keepInViewport(getButton(page, 'Reorder Footer'));
  await captureScreen(page, 'task-checklist-editing');

  await getButton(page, 'Add item').click();
  await getField(page, 'New checklist item').fill('Export as PDF');
  await captureScreen(page, 'task-checklist-adding');

  await getButton(page, 'Edit Hero section').click();
  await getButton(page, 'Delete Hero section').click();
  await expect(page.getByText('Item deleted')).toBeVisible();
  await captureScreen(page, 'task-checklist-deleted');

  await dragChecklistItem(page, 'Footer', -100);
  await captureScreen(page, 'task-checklist-dragging');
});

test('long text, archived board and deleted task', async ({ page }) => {
  const { owner, boardId, task } = await createTeam(getTestApiUrl());
  const description = `The brief is at example.com/brief. ${LONG_TEXT.repeat(8)}`;
  await owner.applyMutations({ type: 'updateTask', args: { ...task, description } });
  await addChecklistItems(owner, task, ['Hero section']);
  await openTask(page, owner);
  await getField(page, 'Title').fill(LONG_TEXT.repeat(2));
  await captureScreen(page, 'task-long-text');
  await keepInViewport(page.getByText('Shorten this to save it.'));
  await captureScreen(page, 'task-title-error');

  await getField(page, 'Title').fill('Send draft');
  await getField(page, 'Title').blur();
  await owner.applyMutations({ type: 'updateBoard', args: { boardId, archived: true } });
  await expect(page.getByText('Its tasks can be read, but not changed.')).toBeVisible();
  await captureScreen(page, 'task-archived');

  await owner.applyMutations(
    { type: 'updateBoard', args: { boardId, archived: false } },
    { type: 'deleteTask', args: task },
  );
  await expect(page.getByText('This task was deleted')).toBeVisible();
  await captureScreen(page, 'task-deleted');
});

test('a task with the longest values', async ({ page, context }) => {
  const { owner, boardId } = await createTeam(getTestApiUrl());
  const assignee = await TestUser.signUp(getTestApiUrl(), 'Maximiliane Wolfeschlegelsteinhausen Jr.');
  await owner.addMember(boardId, assignee);
  const title = LONG_TEXT.repeat(2).slice(0, 139) + '.';
  const task = await owner.createTask(boardId, { title, assigneeId: assignee.id, dueAt: '2025-11-23T16:00:00.000Z' });
  await Promise.all(Array.from({ length: 10 }, () => addComment(assignee, task, 'Any news?')));
  await openTask(page, owner, title);
  await context.setOffline(true);
  await expect(getButton(page, /^Offline/)).toBeVisible();
  await captureScreen(page, 'task-longest-offline');

  await keepInViewport(getButton(page, /^Show earlier activity/));
  await captureScreen(page, 'task-activity-collapsed');

  await getButton(page, 'Task options').click();
  await getButton(page, 'Delete task').click();
  await captureScreen(page, 'task-deleted-undo');
});

test('recently deleted', async ({ page, context }) => {
  const { owner, boardId, task } = await createTeam(getTestApiUrl());
  const longTask = await owner.createTask(boardId, { title: LONG_TEXT, status: 'review' });
  await owner.applyMutations({ type: 'deleteTask', args: longTask }, { type: 'deleteTask', args: task });
  await openApp(page, owner);
  await openBoard(page, 'Client A');
  await getButton(page, 'Board settings').click();
  await context.setOffline(true);
  await getButton(page, /^Recently deleted/).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'recently-deleted-offline');

  await context.setOffline(false);
  await expect(getButton(page, 'Restore Send draft')).toBeVisible();
  await captureScreen(page, 'recently-deleted');

  await getButton(page, 'Restore Send draft').click();
  await getButton(page, /^Restore Collect/).click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
  await captureScreen(page, 'recently-deleted-empty');
});

test('unsent changes', async ({ page, context }) => {
  const { owner, member, task } = await createTeam(getTestApiUrl());
  await openTask(page, owner);
  await context.setOffline(true);
  await getButton(page, /^Offline/).click();
  await captureScreen(page, 'unsent-empty');

  await getButton(page, 'Back').click();
  await getField(page, 'Description').fill(LONG_TEXT);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'New board').click();
  await getField(page, 'Board name').fill('Client D');
  await getButton(page, 'Create board').click();
  await getButton(page, /^Offline/).click();
  await captureScreen(page, 'unsent-pending');

  await Promise.all([
    owner.createBoard(),
    owner.createBoard(),
    member.applyMutations({ type: 'deleteTask', args: task }),
  ]);
  await context.setOffline(false);
  await expect(getButton(page, 'See Pro')).toBeVisible();
  await captureScreen(page, 'unsent-failed');

  await getButton(page, 'Discard').first().click();
  await captureScreen(page, 'unsent-discard');
});
