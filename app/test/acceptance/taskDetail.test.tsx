import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addChecklistItems } from '@weeklane/dev/testing/addChecklistItems';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { State, type PanGesture } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { openTab, pressButton, pressControl, typeText } from '../support/actions';
import { openBoard } from '../support/boardActions';
import { dragCardToColumn } from '../support/dragActions';
import { API_URL } from '../support/renderApp';
import { expectMemberToSee, openCard, openTeamTask, typeAndBlur } from '../support/taskActions';

const OFFLINE_MESSAGE = 'Offline – changes will sync';

async function openChecklist(texts: string[]): Promise<void> {
  const team = await createTeam(API_URL);
  await addChecklistItems(team.owner, team.task, texts);
  await openTeamTask(team);
}

function listItemTexts(): unknown[] {
  return screen.getAllByRole('checkbox').map((checkbox): unknown => checkbox.props.accessibilityLabel);
}

async function openProfileFromWorkspace(): Promise<void> {
  await pressButton('Back');
  await openTab('Profile');
}

test('Acceptance check 3: Completion', async () => {
  const team = await createTeam(API_URL);
  await openBoard(team.owner);

  await dragCardToColumn('Send draft', 'in_progress');
  await openCard('Send draft');
  await pressControl('radio', 'Done');

  expect(screen.getByText('Mira K. moved this from To Do to In Progress')).toBeOnTheScreen();
  expect(screen.getByText('Mira K. moved this from In Progress to Done')).toBeOnTheScreen();
  await expectMemberToSee(team, { status: 'done', completedBy: team.owner.id });
  expect(screen.getByLabelText(/^Completed, \w+, \d+:\d\d$/)).toBeOnTheScreen();
  await pressButton('Back');
  await openProfileFromWorkspace();
  expect(await screen.findByLabelText('All time, 1 completed')).toBeOnTheScreen();
});

test('Acceptance check 4: Reopen', async () => {
  const team = await createTeam(API_URL);
  await team.owner.applyMutations({ type: 'moveTask', args: { ...team.task, status: 'done' } });
  await openBoard(team.owner);
  await openProfileFromWorkspace();
  await screen.findByLabelText('All time, 1 completed');
  await openTab('Boards');
  await pressButton(/^Client A, .*open task/);
  await pressControl('radio', 'Done 1');
  await openCard('Send draft');

  await pressControl('radio', 'Review');

  await expectMemberToSee(team, { status: 'review', completedAt: null });
  await pressButton('Back');
  await openProfileFromWorkspace();
  expect(await screen.findByLabelText('All time, 0 completed')).toBeOnTheScreen();
});

test('Acceptance check 5: Checklist', async () => {
  await openChecklist(['Hero', 'Navigation', 'Layout', 'Footer', 'Export']);

  await pressControl('checkbox', 'Hero');
  await pressControl('checkbox', 'Footer');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Send draft, / })).toHaveTextContent(/2\/5/);
});

test('Acceptance check 9: Offline edit', async () => {
  const team = await createTeam(API_URL);
  const { connectivity } = await openTeamTask(team);
  await act(() => connectivity.setOnline(false));
  await screen.findByText(OFFLINE_MESSAGE);

  await typeAndBlur('Title', 'Send final draft');
  await act(() => connectivity.setOnline(true));

  await waitFor(() => expect(screen.queryByText(OFFLINE_MESSAGE)).not.toBeOnTheScreen());
  await expectMemberToSee(team, { title: 'Send final draft' });
});

test('Return adds a checklist item and leaves the field ready for the next', async () => {
  await openChecklist(['Hero']);
  await pressButton('Add item');

  await typeText('New checklist item', 'Footer');
  await fireEvent(screen.getByLabelText('New checklist item'), 'submitEditing');

  expect(listItemTexts()).toEqual(['Hero', 'Footer']);
  expect(screen.getByLabelText('New checklist item')).toHaveDisplayValue('');
});

test('dragging a checklist item by its handle reorders it', async () => {
  await openChecklist(['Hero', 'Layout', 'Footer']);

  await act(() =>
    fireGestureHandler<PanGesture>(getByGestureTestId('checklist-drag-0'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: State.ACTIVE, translationY: 50 },
      { state: State.END, translationY: 50 },
    ]),
  );

  await waitFor(() => expect(listItemTexts()).toEqual(['Layout', 'Hero', 'Footer']));
});

test('the Move up accessibility action reorders a checklist item', async () => {
  await openChecklist(['Hero', 'Layout', 'Footer']);

  await fireEvent(screen.getByRole('checkbox', { name: 'Footer' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(listItemTexts()).toEqual(['Hero', 'Footer', 'Layout']);
});

test('Undo returns a deleted checklist item to its index', async () => {
  await openChecklist(['Hero', 'Layout', 'Footer']);
  await pressButton('Edit Layout');
  await pressButton('Delete Layout');

  await pressButton('Undo');

  expect(listItemTexts()).toEqual(['Hero', 'Layout', 'Footer']);
});
