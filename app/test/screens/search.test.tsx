import { screen } from '@testing-library/react-native';
import { addChecklistItems } from '@weeklane/dev/testing/addChecklistItems';
import { addComment } from '@weeklane/dev/testing/addComment';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TEST_TIME_ZONE } from '@weeklane/dev/testing/testTimeZone';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { openTab, pressButton, typeText } from '../support/actions';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

async function runSearch(user: TestUser, query: string): Promise<void> {
  await renderApp(createDevice(user));
  await openTab('Boards');
  await pressButton('Search');
  await typeText('Search Weeklane', query);
}

test('a checklist item result opens its task', async () => {
  const { owner, task } = await createTeam(API_URL);
  await addChecklistItems(owner, task, ['Café photos']);
  await runSearch(owner, 'CAFE');

  await pressButton('Café photos, Send draft, Client A');

  expect(await screen.findByDisplayValue('Send draft')).toBeOnTheScreen();
});

test('a comment result expands the activity of its task up to that comment', async () => {
  const { owner, member, task } = await createTeam(API_URL);
  await addComment(member, task, 'Use the warmer green');
  await Promise.all(Array.from({ length: 10 }, () => addComment(owner, task, 'A later comment')));
  await runSearch(owner, 'warmer');

  await pressButton('Use the warmer green, Jon O., Send draft, Client A');

  expect(await screen.findByRole('button', { name: 'Options for the comment by Jon O.' })).toBeOnTheScreen();
});

test('a board result opens the board', async () => {
  const { owner } = await createTeam(API_URL);
  await runSearch(owner, 'client');

  await pressButton('Client A, 1 open task, 2 members');

  expect(await screen.findByRole('button', { name: 'Board settings' })).toBeOnTheScreen();
});

test('a series result opens its next occurrence', async () => {
  const user = await TestUser.signUp(API_URL);
  const currentYear = new Date().getFullYear();
  const firstDate = `${currentYear - 2}-06-15`;
  const recurrence = { rule: 'FREQ=YEARLY;INTERVAL=4', timeZone: TEST_TIME_ZONE, extraStarts: [] };
  await user.createEvent({ start: firstDate, end: firstDate, allDay: true, recurrence });
  await runSearch(user, 'dentist');

  await pressButton(/^Dentist, .*Repeats$/);

  expect(await screen.findByRole('button', { name: /^Start date/ })).toHaveAccessibleName(
    new RegExp(`${currentYear + 2}`),
  );
});

test('"Show more" lists the results beyond the preview of a group', async () => {
  const { owner, boardId } = await createTeam(API_URL);
  await Promise.all([1, 2, 3, 4, 5].map((number) => owner.createTask(boardId, { title: `Client call ${number}` })));
  await runSearch(owner, 'client');

  await pressButton('Show more tasks');

  expect(await screen.findAllByRole('button', { name: /^Client call/ })).toHaveLength(5);
});

test('a result disappears when another member deletes its task', async () => {
  const { owner, member, task } = await createTeam(API_URL);
  await runSearch(member, 'draft');
  await screen.findByRole('button', { name: 'Send draft, Client A, To Do' });

  await owner.applyMutations({ type: 'deleteTask', args: task });

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('the query of an opened result can be run again from the recent searches', async () => {
  const { owner } = await createTeam(API_URL);
  await runSearch(owner, 'draft');
  await pressButton('Send draft, Client A, To Do');
  await pressButton('Back');
  await pressButton('Clear search');

  await pressButton('draft');

  expect(await screen.findByRole('button', { name: 'Send draft, Client A, To Do' })).toBeOnTheScreen();
});
