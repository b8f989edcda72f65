import { act, screen } from '@testing-library/react-native';
import { addChecklistItems } from '@weeklane/dev/testing/addChecklistItems';
import { createTeam, type TestTeam } from '@weeklane/dev/testing/createTeam';
import { AppState } from 'react-native';
import * as autosavedTextModule from '../../src/hooks/tasks/useAutosavedText';
import { openTab, pickDateOrTime, pressButton, pressControl, typeText } from '../support/actions';
import { openBoard } from '../support/boardActions';
import { emitForegroundEvent } from '../support/emitForegroundEvent';
import { startFakeClock, stopFakeClock } from '../support/fakeClock';
import { API_URL, createDevice, renderApp } from '../support/renderApp';
import { expectMemberToSee, openCard, openTeamTask, typeAndBlur } from '../support/taskActions';

let team: TestTeam;

beforeEach(async () => {
  team = await createTeam(API_URL);
});

test('a focused field saves by itself', async () => {
  await openTeamTask(team);

  await typeText('Description', 'Both layouts');

  await expectMemberToSee(team, { description: 'Both layouts' });
});

test('going back saves the focused field', async () => {
  await openTeamTask(team);
  await typeText('Title', 'Send final draft');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: /^Send final draft, / })).toBeOnTheScreen();
});

test('switching to another app queues the text of the focused field', async () => {
  const { connectivity } = await openTeamTask(team);
  await act(() => connectivity.setOnline(false));
  const addListenerSpy = jest.spyOn(AppState, 'addEventListener').mockClear();
  await typeText('Title', 'Send final draft');

  await act(() => addListenerSpy.mock.calls.forEach(([, listener]) => listener('background')));

  expect(screen.getByText('1 unsent')).toBeOnTheScreen();
});

test('a title past the limit is still there when the task is opened again', async () => {
  await openTeamTask(team);
  await typeText('Title', 'x'.repeat(141));

  await pressButton('Back');
  await openCard('Send draft');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(141));
  expect(screen.getByText('Too long · 141/140')).toBeOnTheScreen();
});

test('a rename by another member does not replace the text in the focused field', async () => {
  await openTeamTask(team);
  await typeText('Title', 'Local title');

  await act(() =>
    team.member.applyMutations({ type: 'updateTask', args: { ...team.task, title: 'Remote title', priority: 'high' } }),
  );
  await screen.findByRole('button', { name: 'Priority, High' });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Local title');
});

test('text in the focused field can be copied after another member deletes the task', async () => {
  const { connectivity, sharingRecord } = await openTeamTask(team);
  await act(() => connectivity.setOnline(false));
  await typeText('Description', 'Both layouts');
  await act(() => team.member.applyMutations({ type: 'deleteTask', args: team.task }));
  await act(() => connectivity.setOnline(true));

  await pressButton('View');
  await pressButton('Copy text');

  expect(sharingRecord.clipboardText).toBe('Both layouts');
});

test('a title past the limit can be copied after another member deletes the task', async () => {
  const { sharingRecord } = await openTeamTask(team);
  await typeText('Title', 'x'.repeat(141));
  await act(() => team.member.applyMutations({ type: 'deleteTask', args: team.task }));

  await pressButton(/1 change/);
  await pressButton('Copy text');

  expect(sharingRecord.clipboardText).toBe('x'.repeat(141));
});

test('pressing a link in the description opens it', async () => {
  await team.owner.applyMutations({ type: 'updateTask', args: { ...team.task, description: 'See example.com/brief' } });
  const { sharingRecord } = await openTeamTask(team);

  await pressControl('link', 'example.com/brief');

  expect(sharingRecord.openedUrls).toEqual(['https://example.com/brief']);
});

test('a picked priority reaches another member', async () => {
  await openTeamTask(team);

  await pressButton('Priority, Medium');
  await pressControl('radio', 'Urgent');

  await expectMemberToSee(team, { priority: 'urgent' });
});

describe('the due date of a task that is due at 09:30', () => {
  beforeEach(async () => {
    await team.owner.applyMutations({ type: 'updateTask', args: { ...team.task, dueAt: '2027-02-01T08:30:00.000Z' } });
    // A Monday in the account's time zone, and already Tuesday in the device's.
    startFakeClock('2027-01-04T20:00:00+01:00');
    await openTeamTask(team);
    await pressButton(/^Due, /);
  });

  afterEach(stopFakeClock);

  test.each([
    ['Today', '2027-01-04T08:30:00.000Z'],
    ['Tomorrow', '2027-01-05T08:30:00.000Z'],
    ['Next Monday', '2027-01-11T08:30:00.000Z'],
  ])('is set by the preset %s to %s', async (presetLabel, expectedDueAt) => {
    await pressControl('radio', presetLabel);

    await expectMemberToSee(team, { dueAt: expectedDueAt });
  });

  test('has no preset Next Monday on a Sunday, when Tomorrow is that date', async () => {
    jest.setSystemTime(new Date('2027-01-10T12:00:00+01:00'));

    await emitForegroundEvent();

    expect(screen.getByRole('radio', { name: 'Tomorrow' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Next Monday' })).not.toBeOnTheScreen();
  });

  test('is removed by Clear', async () => {
    await pressButton('Clear due date');

    await expectMemberToSee(team, { dueAt: null });
  });
});

test('a picked due date defaults to 17:00 in the time zone of the account', async () => {
  await openTeamTask(team);

  await pressButton('Due, No date');
  await pressButton('Date, Pick a date');
  await pickDateOrTime('2031-01-15');

  await expectMemberToSee(team, { dueAt: '2031-01-15T16:00:00.000Z' });
});

test('Undo returns a deleted task to the board', async () => {
  await openTeamTask(team);
  await pressButton('Task options');
  await pressButton('Delete task');
  await screen.findByRole('radio', { name: 'To Do 0' });

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: /^Send draft, / })).toBeOnTheScreen();
});

test('Undo returns a deleted task with its comment draft', async () => {
  await openTeamTask(team);
  await typeText('Comment', 'One more thing');
  await pressButton('Task options');
  await pressButton('Delete task');

  await pressButton('Undo');
  await openCard('Send draft');

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('One more thing');
});

test('Recently deleted restores a task that another member deleted', async () => {
  await team.member.applyMutations({ type: 'deleteTask', args: team.task });
  await openBoard(team.owner);
  await pressButton('Board settings');
  await pressButton(/^Recently deleted/);

  await pressButton('Restore Send draft');

  await expectMemberToSee(team, { title: 'Send draft' });
});

describe('a rename that a later one superseded', () => {
  beforeEach(async () => {
    const { connectivity } = await openTeamTask(team);
    await act(() => connectivity.setOnline(false));
    await typeAndBlur('Title', 'Local title');
    await pressButton('Offline – changes will sync, 1 unsent');
    await screen.findByText('Waiting to send');
    await act(() => team.member.applyMutations({ type: 'updateTask', args: { ...team.task, title: 'Remote title' } }));
    await act(() => connectivity.setOnline(true));
  });

  test('wins after Retry', async () => {
    await pressButton('Retry');

    await expectMemberToSee(team, { title: 'Local title' });
  });

  test('leaves Unsent changes after Discard', async () => {
    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
  });
});

test('a board that the server rejected at the plan limit offers the Paywall', async () => {
  const { connectivity } = await renderApp(createDevice(team.owner));
  await openTab('Boards');
  await screen.findByText('Client A');
  await act(() => connectivity.setOnline(false));
  await pressButton('New board');
  await typeText('Board name', 'Client D');
  await pressButton('Create board');
  await act(() => Promise.all([team.owner.createBoard(), team.owner.createBoard()]));
  await act(() => connectivity.setOnline(true));

  await pressButton('View');

  expect(await screen.findByRole('button', { name: 'See Pro' })).toBeOnTheScreen();
});

test('the banner reports a failed write to storage', async () => {
  const { storage } = await openTeamTask(team);
  storage.writeError = new Error('The disk is full');

  await typeText('Title', 'Send final draft');

  expect(await screen.findByText('Can’t save on this phone')).toBeOnTheScreen();
});

test('checking an item renders no other item', async () => {
  // Every render of a checklist row calls useAutosavedText once.
  const rowRenderSpy = jest.spyOn(autosavedTextModule, 'useAutosavedText');
  await addChecklistItems(team.owner, team.task, ['Header', 'Body', 'Footer']);
  await openTeamTask(team);
  rowRenderSpy.mockClear();

  await pressControl('checkbox', 'Body');

  expect(new Set(rowRenderSpy.mock.calls.map(([{ savedText }]) => savedText))).toEqual(new Set(['Body']));
});
