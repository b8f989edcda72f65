import { screen } from '@testing-library/react-native';
import * as cardDetailsModule from '../../src/hooks/workspace/useCardDetails';
import { pressButton, pressControl, typeText } from '../support/actions';
import { dragCard, listCardTitles } from '../support/dragActions';
import { openLargeBoard, openNewWorkspace } from '../support/workspaceActions';

async function addTask(title: string) {
  await typeText('New task title', title);
  await pressButton('Add task');
}

test('the composer stays open for the next task', async () => {
  await openNewWorkspace([]);
  await pressButton('New task in Review');

  await addTask('First');
  await addTask('Second');

  expect(listCardTitles('review')).toEqual(['First', 'Second']);
});

test('the composer keeps its draft when it is closed', async () => {
  await openNewWorkspace([]);
  await pressButton('New task in To Do');
  await typeText('New task title', 'Call the pri');

  await pressButton('Stop adding tasks');
  await pressButton('New task in To Do');

  expect(screen.getByLabelText('New task title')).toHaveDisplayValue('Call the pri');
});

test('the composer offers to show a new task that the filter hides', async () => {
  await openNewWorkspace([]);
  await pressControl('checkbox', 'Overdue');
  await pressButton('New task in To Do');
  await addTask('Send draft');

  await pressButton('Show the new task');

  expect(screen.getByRole('button', { name: 'Send draft, Medium priority, assigned to Mira K.' })).toBeVisible();
});

describe('an archived board', () => {
  beforeEach(async () => {
    const { user, boardId } = await openNewWorkspace([{ title: 'A' }, { title: 'B' }]);
    await user.applyMutations({ type: 'updateBoard', args: { boardId, archived: true } });
    await screen.findByText('Archived, read-only');
  });

  test('ignores a drag', async () => {
    await dragCard('A', { rowCount: 1 });

    expect(listCardTitles('todo')).toEqual(['A', 'B']);
  });

  test('has no button to add a task', () => {
    expect(screen.queryByRole('button', { name: 'New task in To Do' })).not.toBeOnTheScreen();
  });

  test('is writable again after its owner presses Unarchive', async () => {
    await pressButton('Unarchive');

    expect(screen.getByRole('button', { name: 'New task in To Do' })).toBeOnTheScreen();
  });
});

test('a board that is deleted while it is open shows the reason', async () => {
  const { user, boardId } = await openNewWorkspace([{ title: 'A' }]);

  await user.applyMutations({ type: 'deleteBoard', args: { boardId } });

  expect(await screen.findByText('This board is no longer available')).toBeVisible();
});

test('a change to one of 2,000 cards re-renders only that card', async () => {
  // Every render of a card calls useCardDetails once.
  const cardRenderSpy = jest.spyOn(cardDetailsModule, 'useCardDetails');
  const { user, boardId } = await openLargeBoard(2000);
  const taskId = cardRenderSpy.mock.calls.find(([task]) => task.title === 'Task 0')?.[0].id ?? '';
  cardRenderSpy.mockClear();

  await user.applyMutations({ type: 'updateTask', args: { boardId, taskId, title: 'Renamed' } });
  await screen.findByText('Renamed');

  expect(new Set(cardRenderSpy.mock.calls.map(([task]) => task.title))).toEqual(new Set(['Renamed']));
});
