import { createTeam } from '../../dev/testing/createTeam';
import { getTestApiUrl } from '../../dev/testing/spawnTestServer';
import { getButton, getField, openApp, openBoard } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('duplicate board', async ({ page }) => {
  const { owner, boardId } = await createTeam(getTestApiUrl());
  await owner.createTask(boardId, { title: 'Hand over the files', status: 'done', priority: 'high' });
  await openApp(page, owner);
  await openBoard(page, 'Client A');
  await getButton(page, 'Board settings').click();
  await getButton(page, 'Duplicate board').click();
  await captureScreen(page, 'duplicate-board');

  await getField(page, 'New board name').fill('');
  await captureScreen(page, 'duplicate-board-error');

  await getField(page, 'New board name').fill('Client B');
  await getButton(page, 'Duplicate').click();
  await captureScreen(page, 'duplicate-board-result');
});
