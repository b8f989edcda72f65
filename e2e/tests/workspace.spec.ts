import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { sortByPosition } from '@weeklane/domain';
import { createTeam, type TestTeam } from '../../dev/testing/createTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { getButton, openApp, openBoard } from '../support/app';
import { test } from '../support/fixtures';
import { findTouchPoint, TouchPointer } from '../support/TouchPointer';
import { getCard, liftCard } from '../support/workspace';

/** Opens a shared board whose To Do column holds "Send draft", then "Task 2" to "Task `taskCount`". */
async function openTeamBoard(page: Page, taskCount: number): Promise<TestTeam> {
  const team = await createTeam(getTestApiUrl());
  await team.owner.applyMutations(
    ...Array.from({ length: taskCount - 1 }, (_, index) => ({
      type: 'createTask' as const,
      args: { boardId: team.boardId, taskId: randomUUID(), title: `Task ${index + 2}` },
    })),
  );
  await openApp(page, team.owner);
  await openBoard(page, 'Client A');
  return team;
}

async function listServerTitles({ owner }: TestTeam): Promise<string[]> {
  const { tasks } = await owner.downloadData();
  return sortByPosition(tasks.listAll()).map((task) => task.title);
}

test('a card that one member drags to the next column moves on another member’s open board', async ({
  page,
  browser,
}) => {
  const { member } = await openTeamBoard(page, 2);
  const memberPage = await browser.newPage();
  await openApp(memberPage, member);
  await openBoard(memberPage, 'Client A');

  const pointer = await liftCard(page, 'Send draft');
  await pointer.moveTo({ x: 380 });
  await expect(page.getByRole('group', { name: 'In Progress column' })).toBeInViewport({ ratio: 0.99 });
  await pointer.release();

  await expect(memberPage.getByRole('group', { name: 'In Progress column' })).toContainText('Send draft');
  await memberPage.close();
});

test('another member’s change during a drag does not change the drop target', async ({ page }) => {
  const team = await openTeamBoard(page, 4);
  const dropPoint = await findTouchPoint(getCard(page, 'Task 3'));
  const pointer = await liftCard(page, 'Task 4');

  await team.member.applyMutations(
    { type: 'deleteTask', args: team.task },
    { type: 'leaveBoard', args: { boardId: team.boardId } },
  );
  await expect(page.getByText('Up to date · 1 member')).toBeVisible();
  await pointer.moveTo(dropPoint);
  await pointer.release();

  await expect.poll(() => listServerTitles(team)).toEqual(['Task 2', 'Task 4', 'Task 3']);
});

test('holding a card at the bottom scrolls through recycled cells to the end of the column', async ({ page }) => {
  const team = await openTeamBoard(page, 25);

  const pointer = await liftCard(page, 'Send draft');
  await pointer.moveTo({ y: 820 });
  await expect(getButton(page, 'Add task to To Do')).toBeInViewport({ timeout: 60_000 });
  await pointer.release();

  await expect.poll(async () => (await listServerTitles(team)).slice(-2)).toEqual(['Task 25', 'Send draft']);
});

test('a swipe through 40 cards scrolls and moves no card', async ({ page }) => {
  const team = await openTeamBoard(page, 40);
  const initialTitles = await listServerTitles(team);

  await TouchPointer.swipeFrom(getCard(page, 'Task 5'), { y: 300 });

  await expect(getCard(page, 'Send draft')).not.toBeInViewport();
  await expect(page.getByText('Up to date')).toBeVisible();
  expect(await listServerTitles(team)).toEqual(initialTitles);
});
