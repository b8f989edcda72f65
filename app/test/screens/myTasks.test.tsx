import { fireEvent, screen } from '@testing-library/react-native';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import type { TestUser } from '@weeklane/dev/testing/TestUser';
import { openTab, pressButton, pressControl, typeText } from '../support/actions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

async function openMyTasks(user: TestUser): Promise<void> {
  await renderApp(createDevice(user));
  await openTab('Boards');
  await pressButton(/^My tasks/);
}

async function openMemberTasks(user: TestUser): Promise<void> {
  await renderApp(createDevice(user));
  await openTab('Profile');
  await pressButton('Jon O., 1 board in common');
}

async function submitTask(text: string): Promise<void> {
  await typeText('Task title', text);
  await pressButton('Add task');
}

async function selectBoard(boardName: string): Promise<void> {
  await pressButton(/^Board, /);
  await pressControl('radio', boardName);
}

afterEach(() => {
  jest.useRealTimers();
});

test('a completed task shows its check mark before it leaves the list', async () => {
  const { owner, boardId } = await createTeam(API_URL);
  await owner.createTask(boardId, { title: 'Price list', assigneeId: owner.id });
  await openMyTasks(owner);
  const checkbox = await screen.findByRole('checkbox', { name: 'Complete Price list' });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

  await fireEvent.press(checkbox);

  expect(screen.getByRole('checkbox', { name: 'Complete Price list' })).toBeChecked();
});

test('Undo returns a completed task to the list', async () => {
  const { owner, boardId } = await createTeam(API_URL);
  await owner.createTask(boardId, { title: 'Price list', assigneeId: owner.id });
  await openMyTasks(owner);
  await pressControl('checkbox', 'Complete Price list');
  await screen.findByRole('heading', { name: 'Nothing to do' });

  await pressButton('Undo');

  expect(await screen.findByRole('checkbox', { name: 'Complete Price list' })).not.toBeChecked();
});

test('a new task on a shared board is assigned to the user', async () => {
  const { owner } = await createTeam(API_URL);
  await openMyTasks(owner);

  await pressButton('New task');
  await submitTask('Price list');

  expect(await screen.findByRole('button', { name: 'Price list, Client A, assigned to Mira K.' })).toBeOnTheScreen();
});

test('a typed date becomes the due date of a new task', async () => {
  const { owner } = await createTeam(API_URL);
  await openMyTasks(owner);

  await pressButton('New task');
  await submitTask('Price list tomorrow 3pm');

  expect(await screen.findByRole('button', { name: /^Price list, Client A, due .* 15:00/ })).toBeOnTheScreen();
});

test('the board chip keeps the last selected board', async () => {
  const { owner } = await createTeam(API_URL);
  await owner.createBoard({ name: 'Bookkeeping' });
  await openMyTasks(owner);
  await pressButton('New task');
  await selectBoard('Bookkeeping');
  await submitTask('Send invoices');

  await pressButton('New task');

  expect(await screen.findByRole('button', { name: 'Board, Bookkeeping' })).toBeOnTheScreen();
});

test('the board chip falls back to an active board when the selected one is archived', async () => {
  const { owner } = await createTeam(API_URL);
  const boardId = await owner.createBoard({ name: 'Bookkeeping' });
  await openMyTasks(owner);
  await pressButton('New task');
  await selectBoard('Bookkeeping');

  await owner.applyMutations({ type: 'updateBoard', args: { boardId, archived: true } });

  expect(await screen.findByRole('button', { name: 'Board, Client A' })).toBeOnTheScreen();
});

test('the list of a member holds only the tasks assigned to that member', async () => {
  const { owner, member, boardId } = await createTeam(API_URL);
  await owner.createTask(boardId, { title: 'Price list', assigneeId: owner.id });
  await owner.createTask(boardId, { title: 'Cookie notice', assigneeId: member.id });

  await openMemberTasks(owner);

  expect(await screen.findByRole('button', { name: /, Client A/ })).toHaveAccessibleName(
    'Cookie notice, Client A, assigned to Jon O.',
  );
});

test('the list of a member is replaced when that member leaves the last shared board', async () => {
  const { owner, member, boardId } = await createTeam(API_URL);
  await openMemberTasks(owner);

  await member.applyMutations({ type: 'leaveBoard', args: { boardId } });

  expect(await screen.findByText('You no longer share a board')).toBeOnTheScreen();
});
