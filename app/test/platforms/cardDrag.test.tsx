import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import * as cardDragModule from '../../src/hooks/workspace/drag/useCardDrag';
import { pressButton, pressControl } from '../support/actions';
import { dragCard, dragCardToColumn, holdFirstCard, listCardTitles } from '../support/dragActions';
import { startFakeClock, stopFakeClock } from '../support/fakeClock';
import { listServerTitles, openLargeBoard, openNewWorkspace } from '../support/workspaceActions';

const TASKS = [{ title: 'A' }, { title: 'B' }, { title: 'C' }];

afterEach(stopFakeClock);

async function performCardAction(title: string, actionName: string) {
  const card = screen.getByRole('button', { name: `${title}, Medium priority` });
  await fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName } });
}

test('dragging within a column saves the new order', async () => {
  const { user } = await openNewWorkspace(TASKS);

  await dragCard('A', { rowCount: 1 });

  expect(listCardTitles('todo')).toEqual(['B', 'A', 'C']);
  await waitFor(async () => expect(await listServerTitles(user, 'todo')).toEqual(['B', 'A', 'C']));
});

test('dragging to the adjacent column inserts the card at the pointer', async () => {
  const { user } = await openNewWorkspace([...TASKS, { title: 'D', status: 'in_progress' }]);

  await dragCardToColumn('A', 'in_progress');

  expect(screen.getByRole('radio', { name: 'In Progress 2' })).toBeChecked();
  await waitFor(async () => expect(await listServerTitles(user, 'in_progress')).toEqual(['A', 'D']));
});

test('a cancelled drag keeps the order', async () => {
  await openNewWorkspace(TASKS);

  await dragCard('A', { rowCount: 2 }, State.CANCELLED);

  expect(listCardTitles('todo')).toEqual(['A', 'B', 'C']);
});

test('a drop in a filtered column goes directly after the visible card above it', async () => {
  await openNewWorkspace([
    { title: 'A', priority: 'high' },
    { title: 'B' },
    { title: 'C', priority: 'high' },
    { title: 'D' },
    { title: 'E', priority: 'high' },
  ]);
  await pressButton('Priority filter');
  await pressControl('checkbox', 'High');
  await pressButton('Show tasks');

  await dragCard('E', { rowCount: -1 });

  await pressButton('Priority filter, 1 selected');
  await pressButton('Clear');
  await pressButton('Show tasks');
  expect(listCardTitles('todo')).toEqual(['A', 'E', 'B', 'C', 'D']);
});

test('a screen-reader action reorders a card', async () => {
  await openNewWorkspace(TASKS);

  await performCardAction('A', 'down');

  expect(listCardTitles('todo')).toEqual(['B', 'A', 'C']);
});

test('a screen-reader action moves a card to the adjacent column', async () => {
  await openNewWorkspace(TASKS);

  await performCardAction('B', 'in_progress');

  expect(listCardTitles('in_progress')).toEqual(['B']);
});

test('of 2,000 cards only those near the screen mount', async () => {
  await openLargeBoard(2000);

  expect(listCardTitles('todo').length).toBeLessThan(25);
});

test('on a board of 2,000 cards, a moving pointer causes no render until the drop index changes', async () => {
  // The board also renders when the minute changes.
  startFakeClock('2027-01-12T09:41:00+01:00');
  // Every render of the board calls useCardDrag once.
  const boardRenderSpy = jest.spyOn(cardDragModule, 'useCardDrag');
  await openLargeBoard(2000);
  const movePointer = await holdFirstCard();
  const renderCounts: number[] = [];

  for (const rowCount of [0.1, 0.2, 1, 1.1]) {
    boardRenderSpy.mockClear();
    await movePointer(rowCount);
    renderCounts.push(boardRenderSpy.mock.calls.length);
  }

  expect(renderCounts).toEqual([0, 0, 1, 0]);
});
