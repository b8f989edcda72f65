import { act, render, screen } from '@testing-library/react-native';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { Text } from 'react-native';
import { z } from 'zod';
import { VirtualList } from '../../src/components/lists/VirtualList';
import { openTab, pickDateOrTime, pressButton, pressControl, typeText } from '../support/actions';
import { emitForegroundEvent } from '../support/emitForegroundEvent';
import { startFakeClock, stopFakeClock } from '../support/fakeClock';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

beforeEach(() => startFakeClock('2027-01-12T09:41:00+01:00'));
afterEach(stopFakeClock);

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function renderWithTask(dueAt: string) {
  const user = await TestUser.signUp(API_URL);
  await user.createTask(await user.createBoard(), { title: 'Send draft', dueAt, assigneeId: null });
  const device = await renderApp(createDevice(user));
  await findButton(/January, 1 task$/);
  return device;
}

async function renderNewYorkAccountInTokyo() {
  const user = await TestUser.signUp(API_URL, 'Mira K.', 'America/New_York');
  await user.createEvent({ title: 'Dentist', start: '2027-01-12T12:00:00Z', end: '2027-01-12T13:00:00Z' });
  const device = createDevice(user);
  device.deviceSettings.timeZone = 'Asia/Tokyo';
  return renderApp(device);
}

async function openEventEditor() {
  const user = await TestUser.signUp(API_URL);
  const eventId = await user.createEvent();
  const device = await renderApp(createDevice(user));
  await pressButton('Dentist, 15:00 – 16:00');
  return { user, eventId, device };
}

describe('Home', () => {
  test('Undo reopens a task that was completed from its row', async () => {
    await renderWithTask('2027-01-12T17:00:00+01:00');
    await pressControl('checkbox', 'Complete Send draft');
    await screen.findByRole('checkbox', { checked: true });

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Complete Send draft' })).not.toBeChecked();
  });

  test('a task counts as overdue once its deadline has passed', async () => {
    await renderWithTask('2027-01-12T17:00:00+01:00');

    jest.setSystemTime(new Date('2027-01-12T17:01:00+01:00'));
    await emitForegroundEvent();

    expect(await findButton('View 1 overdue task')).toBeVisible();
  });

  test('the selected day advances at midnight', async () => {
    await renderWithTask('2027-01-12T17:00:00+01:00');

    // A foreground event makes the app read the new time. Its own timer then crosses midnight.
    jest.setSystemTime(new Date('2027-01-12T23:59:59+01:00'));
    await emitForegroundEvent();

    expect(await screen.findByRole('button', { name: 'Wednesday 13 January', selected: true })).toBeVisible();
  });

  test('the selection returns to today when the date changes', async () => {
    await renderWithTask('2027-01-12T17:00:00+01:00');
    await pressButton('Friday 15 January');

    jest.setSystemTime(new Date('2027-01-13T08:00:00+01:00'));
    await emitForegroundEvent();

    expect(await screen.findByRole('button', { name: 'Wednesday 13 January', selected: true })).toBeVisible();
  });

  test('the month title collapses the month to the selected week', async () => {
    await renderWithTask('2027-01-12T17:00:00+01:00');

    await pressButton('January 2027');

    expect(screen.getAllByRole('button', { name: /day \d+ January/ })).toHaveLength(7);
  });

  test('the quick event sheet keeps its title across a restart', async () => {
    const device = await renderApp(createDevice(await TestUser.signUp(API_URL)));
    await pressButton('New event');
    await typeText('Title', 'Lunch');
    await screen.unmount();

    await renderApp(device);
    await pressButton('New event');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lunch');
  });
});

describe('an account in New York on a device in Tokyo', () => {
  test('a quick event is added to the tapped day', async () => {
    jest.setSystemTime(new Date('2027-08-10T21:10:00-04:00'));
    await renderNewYorkAccountInTokyo();

    await pressButton('Saturday 28 August');
    await pressButton('New event');
    await typeText('Title', 'Concert');
    await pressButton('Save');

    expect(await findButton('Concert, 21:30 – 22:30')).toBeVisible();
    expect(await findButton('Saturday 28 August, 1 event')).toBeSelected();
  });

  test('accepting the time zone offer shows times in Tokyo', async () => {
    await renderNewYorkAccountInTokyo();
    await findButton('Dentist, 7:00 – 8:00');

    await pressButton('Switch to Tokyo');

    expect(await findButton('Dentist, 21:00 – 22:00')).toBeVisible();
  });

  test('a declined time zone offer does not return after a restart', async () => {
    const device = await renderNewYorkAccountInTokyo();
    await pressButton('Keep New York');
    await screen.unmount();

    await renderApp(device);

    await findButton('Dentist, 7:00 – 8:00');
    expect(screen.queryByRole('button', { name: 'Switch to Tokyo' })).toBeNull();
  });
});

describe('event editor', () => {
  test('More passes the title and the duration to the editor', async () => {
    await renderApp(createDevice(await TestUser.signUp(API_URL)));
    await pressButton('New event');
    await typeText('Title', 'Lunch');
    await pressControl('radio', '30 min');

    await pressButton('More');
    await screen.findByLabelText('Notes');
    await pressButton('Save');

    expect(await findButton('Lunch, 10:00 – 10:30')).toBeVisible();
  });

  test('an end before the start is an inline error that prevents saving', async () => {
    await openEventEditor();
    await pressButton('End time, 16:00');
    await pickDateOrTime('14:00');

    await pressButton('Save');

    expect(screen.getByText('The end can’t be before the start.')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Edit event' })).toBeVisible();
  });

  test('picking a reminder requests the notification permission', async () => {
    const { device } = await openEventEditor();
    device.localNotifications.promptResponse = 'denied';

    await pressButton('Reminder, None');
    await pressControl('radio', '15 min before');

    expect(await screen.findByText('Notifications are off')).toBeVisible();
  });

  test('closing with unsaved text asks before it discards the text', async () => {
    await openEventEditor();
    await typeText('Title', 'Orthodontist');

    await pressButton('Close');
    await pressButton('Discard');

    expect(await findButton('Dentist, 15:00 – 16:00')).toBeVisible();
  });

  test('Undo restores a deleted event', async () => {
    await openEventEditor();
    await pressButton('Delete event');
    await screen.findByText('Nothing today');

    await pressButton('Undo');

    expect(await findButton('Dentist, 15:00 – 16:00')).toBeVisible();
  });

  test('a typed title merges with an end that another device changes', async () => {
    const { user, eventId } = await openEventEditor();
    await typeText('Title', 'Orthodontist');

    await act(() => user.applyMutations({ type: 'updateEvent', args: { eventId, end: '2027-01-12T17:00:00+01:00' } }));
    await findButton('End time, 17:00');
    await pressButton('Save');

    expect(await findButton('Orthodontist, 15:00 – 17:00')).toBeVisible();
  });

  test('a typed title can be saved as a new event after another device deletes the event', async () => {
    const { user, eventId } = await openEventEditor();
    await typeText('Title', 'Orthodontist');

    await act(() => user.applyMutations({ type: 'deleteEvent', args: { eventId } }));
    await pressButton('Save as a new event');

    expect(await findButton('Orthodontist, 15:00 – 16:00')).toBeVisible();
  });
});

describe('Schedule', () => {
  test('an empty week adds an event to its selected day', async () => {
    await renderWithTask('2027-01-20T17:00:00+01:00');
    await openTab('Schedule');
    await pressButton('Thursday 14 January');

    await pressButton('Add event');
    await typeText('Title', 'Concert');
    await pressButton('Save');

    expect(await findButton('Thursday 14 January, 1 event')).toBeSelected();
  });

  test('a week that "Only mine" empties offers to show all deadlines', async () => {
    await renderWithTask('2027-01-12T17:00:00+01:00');
    await openTab('Schedule');
    await pressControl('radio', 'Only mine');

    await pressButton('Show all deadlines');

    expect(await findButton(/^Send draft/)).toBeVisible();
  });

  test('"Only mine" still applies after a restart', async () => {
    const device = await renderWithTask('2027-01-12T17:00:00+01:00');
    await openTab('Schedule');
    await pressControl('radio', 'Only mine');
    await screen.unmount();

    await renderApp(device);
    await findButton(/^Send draft/);
    await openTab('Schedule');

    expect(await screen.findByRole('radio', { name: 'Only mine' })).toBeChecked();
    expect(screen.queryByText('Send draft')).toBeNull();
  });
});

test('a list ignores a layout event that arrives after its row was removed', async () => {
  const renderItem = ({ item }: { item: string }) => <Text>{item}</Text>;
  await render(<VirtualList data={['Dentist', 'Lunch']} renderItem={renderItem} />);
  const emitLayoutEvent = z.function({ input: [z.unknown()] }).parse(screen.getByText('Lunch').parent?.props.onLayout);

  await screen.rerender(<VirtualList data={['Dentist']} renderItem={renderItem} />);

  expect(() => emitLayoutEvent({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow();
});
