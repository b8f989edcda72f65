import { screen, waitFor } from '@testing-library/react-native';
import { createTeam } from '@weeklane/dev/testing/createTeam';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import type { Task } from '@weeklane/domain';
import { pickDateOrTime, pressButton, pressControl, typeText } from '../support/actions';
import { openBoard } from '../support/boardActions';
import { startFakeClock, stopFakeClock } from '../support/fakeClock';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

beforeEach(() => startFakeClock('2027-01-04T09:41:00+01:00'));
afterEach(stopFakeClock);

async function typeEvent(text: string): Promise<void> {
  await renderApp(createDevice(await TestUser.signUp(API_URL)));
  await screen.findByText('Nothing today');
  await pressButton('Add event');
  await typeText('Title', text);
}

async function typeTask(text: string): Promise<TestUser> {
  const { owner } = await createTeam(API_URL);
  await openBoard(owner);
  await pressButton('Add task to To Do');
  await typeText('New task title', text);
  return owner;
}

async function waitForServerTask(user: TestUser, expectedFields: Partial<Task>): Promise<void> {
  await waitFor(async () => {
    const { tasks } = await user.downloadData();
    expect(tasks.listAll()).toContainEqual(expect.objectContaining(expectedFields));
  });
}

test('a typed date and time schedule the event', async () => {
  await typeEvent('Dentist tomorrow 3pm');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Dentist, 15:00 – 16:00' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Tuesday 5 January, 1 event', selected: true })).toBeVisible();
});

test('a typed time range selects its duration', async () => {
  await typeEvent('Workshop 2-3:30pm');

  expect(await screen.findByRole('radio', { name: '1 h 30 min' })).toBeChecked();
});

test('the chip turns the date and time of an event back into its title', async () => {
  await typeEvent('Dentist tomorrow 3pm');

  await pressButton('Recognised “tomorrow 3pm”, keep as text');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Dentist tomorrow 3pm, 10:00 – 11:00' })).toBeVisible();
});

test('a picked time and duration win over the typed ones', async () => {
  await typeEvent('Dentist 3-5pm');

  await pressButton('Start time, 15:00');
  await pickDateOrTime('16:00');
  await pressControl('radio', '30 min');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Dentist, 16:00 – 16:30' })).toBeVisible();
});

test('a typed date, name and priority fill the task', async () => {
  const user = await typeTask('Send invoice fri @mira !high');

  await pressButton('Add task');

  const dueAt = '2027-01-08T16:00:00.000Z';
  await waitForServerTask(user, { title: 'Send invoice', dueAt, assigneeId: user.id, priority: 'high' });
});

test('the chip turns the due date of a task back into its title', async () => {
  const user = await typeTask('Watch Friday !low');

  await pressButton('Due Fri, 17:00, keep as text');
  await pressButton('Add task');

  await waitForServerTask(user, { title: 'Watch Friday', dueAt: null, priority: 'low' });
});

test('an ignored phrase is parsed again in the next task', async () => {
  await typeTask('Watch Friday');
  await pressButton('Due Fri, 17:00, keep as text');
  await pressButton('Add task');

  await typeText('New task title', 'Send invoice Friday');

  expect(await screen.findByRole('button', { name: 'Due Fri, 17:00, keep as text' })).toBeOnTheScreen();
});

test('parsed words do not count against the title length', async () => {
  await typeTask(`${'x'.repeat(140)} tomorrow`);

  expect(screen.getByRole('button', { name: 'Add task' })).toBeEnabled();
  expect(screen.queryByText(/Too long/)).toBeNull();
});
