import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTeam, type TestTeam } from '@weeklane/dev/testing/createTeam';
import { openTab, pressButton, pressControl } from '../support/actions';
import { emitForegroundEvent } from '../support/emitForegroundEvent';
import { startFakeClock, stopFakeClock } from '../support/fakeClock';
import { API_URL, createDevice, renderApp } from '../support/renderApp';
import { openTeamTask, typeAndBlur } from '../support/taskActions';

let team: TestTeam;

beforeEach(async () => {
  team = await createTeam(API_URL);
});

afterEach(stopFakeClock);

function queryRenderedText(text: string) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

describe('the board behind an edited task', () => {
  beforeEach(async () => {
    await openTeamTask(team);
    await typeAndBlur('Title', 'Send final draft');
  });

  test('is not rendered again while it is hidden', () => {
    expect(queryRenderedText('Send draft')).toBeOnTheScreen();
  });

  test('shows the change as soon as a swipe back reveals it', async () => {
    // The event bubbles from a control of the board to the native view of its screen.
    await fireEvent(screen.getByLabelText('Board settings', { includeHiddenElements: true }), 'willAppear');

    expect(queryRenderedText('Send draft')).not.toBeOnTheScreen();
  });
});

test('a tab below two screens shows the changes that were made above it', async () => {
  await openTeamTask(team);
  await pressControl('radio', 'Done');

  await pressButton('Back');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Client A, 0 open tasks' })).toBeOnTheScreen();
});

test('a tab shows a deadline that passed while it was hidden', async () => {
  startFakeClock('2027-01-12T09:41:00+01:00');
  await team.owner.applyMutations({ type: 'updateTask', args: { ...team.task, dueAt: '2027-01-12T09:00:00.000Z' } });
  await renderApp(createDevice(team.owner));
  await screen.findByText('Send draft');
  await openTab('Profile');
  jest.setSystemTime(new Date('2027-01-12T10:30:00+01:00'));
  await emitForegroundEvent();

  await openTab('Home');

  expect(screen.getByRole('button', { name: 'View 1 overdue task' })).toBeOnTheScreen();
});

test('a sheet closes when another screen covers the one that opened it', async () => {
  const { emitIncomingLink } = await openTeamTask(team);
  await pressButton('Due, No date');
  const sheetButton = screen.getByRole('button', { name: 'Date, Pick a date' });

  await act(() => emitIncomingLink('weeklane://join/ABCD2345'));

  expect(sheetButton).not.toBeOnTheScreen();
});

test('My tasks no longer lists a task that was completed on the screen above it', async () => {
  await team.owner.createTask(team.boardId, { title: 'Price list', assigneeId: team.owner.id });
  await renderApp(createDevice(team.owner));
  await openTab('Boards');
  await pressButton(/^My tasks/);
  await pressButton(/^Price list/);
  await pressControl('radio', 'Done');

  await pressButton('Back');

  expect(screen.queryByText('Price list')).not.toBeOnTheScreen();
});
