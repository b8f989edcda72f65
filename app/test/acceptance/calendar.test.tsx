import { screen, within } from '@testing-library/react-native';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { openTab, pickDateOrTime, pressButton, pressControl, typeText } from '../support/actions';
import { startFakeClock, stopFakeClock } from '../support/fakeClock';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

beforeEach(() => startFakeClock('2027-01-04T09:41:00+01:00'));
afterEach(stopFakeClock);

test('Acceptance check 1: Quick event', async () => {
  await renderApp(createDevice(await TestUser.signUp(API_URL)));
  await screen.findByText('Nothing today');

  await pressButton('Add event');
  await typeText('Title', 'Dentist');
  await pressButton('Start time, 10:00');
  await pickDateOrTime('15:00');
  await pressControl('radio', '1 h');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Dentist, 15:00 – 16:00' })).toBeVisible();
  const dayCell = screen.getByRole('button', { name: 'Monday 4 January, 1 event', selected: true });
  expect(within(dayCell).getByTestId('day-dot')).toBeVisible();
});

test('Acceptance check 8: Schedule merge', async () => {
  const user = await TestUser.signUp(API_URL);
  const boardId = await user.createBoard({ name: 'Client A' });
  await user.createTask(boardId, { title: 'Send draft', dueAt: '2027-01-05T17:00:00+01:00', assigneeId: null });
  await user.createEvent({ title: 'Dentist', start: '2027-01-05T10:00:00+01:00', end: '2027-01-05T11:00:00+01:00' });
  await renderApp(createDevice(user));

  await openTab('Schedule');

  expect(await screen.findByText('Client A')).toBeVisible();
  const rows = screen.getAllByLabelText(/^(Tuesday 5 January$|Dentist|Send draft|Wednesday 6 January,)/);
  expect(rows.map((row): unknown => row.props['aria-label'] ?? row.props.accessibilityLabel)).toEqual([
    'Tuesday 5 January',
    'Dentist, 10:00 – 11:00',
    'Send draft, Client A, due 5 Jan 17:00',
    'Wednesday 6 January, nothing planned',
  ]);
});
