import { fireEvent, screen } from '@testing-library/react-native';
import { buildSystemEvent } from '@weeklane/dev/app/deviceCalendars/buildSystemEvent';
import { listSampleEvents, SAMPLE_CALENDARS } from '@weeklane/dev/app/deviceCalendars/sampleCalendars';
import type { FakeServices } from '@weeklane/dev/app/fakes/createFakeServices';
import { TestUser } from '@weeklane/dev/testing/TestUser';
import { openTab, pickDateOrTime, pressButton, pressControl } from '../support/actions';
import { createDeviceWithWorkCalendar } from '../support/createDeviceWithWorkCalendar';
import { emitForegroundEvent } from '../support/emitForegroundEvent';
import { startFakeClock, stopFakeClock } from '../support/fakeClock';
import { API_URL, createDevice, renderApp } from '../support/renderApp';

const DEVICE_EVENT_LABEL = 'Sprint review, 11:00 – 12:00, Work';
const BLOCK_LABEL = 'Send draft, 15:00 – 16:00, Time block · Client A';

beforeEach(() => startFakeClock('2027-01-12T09:41:00+01:00'));
afterEach(stopFakeClock);

function emitRefreshEvent() {
  return fireEvent(screen.getByRole('button', { name: DEVICE_EVENT_LABEL }), 'refresh');
}

function createDeviceWithCalendars(user: TestUser) {
  const device = createDevice(user);
  device.deviceCalendars.calendars = SAMPLE_CALENDARS;
  device.deviceCalendars.events = listSampleEvents('2027-01-12', 'Europe/Berlin');
  return device;
}

async function openPicker(device: FakeServices) {
  await renderApp(device);
  await openTab('Profile');
  await pressButton(/^Settings, /);
  await pressButton('Phone calendars, Off');
}

async function renderHomeWithWorkCalendar() {
  const device = createDeviceWithWorkCalendar(await TestUser.signUp(API_URL));
  device.deviceCalendars.events = listSampleEvents('2027-01-12', 'Europe/Berlin');
  await renderApp(device);
  await screen.findByRole('button', { name: DEVICE_EVENT_LABEL });
  return device;
}

async function renderHomeWithBlock() {
  const user = await TestUser.signUp(API_URL);
  const taskFields = { title: 'Send draft', assigneeId: user.id, dueAt: '2027-01-12T17:00:00+01:00' };
  const { taskId } = await user.createTask(await user.createBoard(), taskFields);
  await user.createEvent({ title: 'Previous title', taskId });
  await renderApp(createDevice(user));
  await screen.findByRole('button', { name: BLOCK_LABEL });
}

describe('device calendars', () => {
  test('Schedule shows the events of only the selected calendar', async () => {
    await renderHomeWithWorkCalendar();

    await openTab('Schedule');

    expect(await screen.findByRole('button', { name: DEVICE_EVENT_LABEL })).toBeVisible();
    expect(screen.queryByText('Noor’s birthday')).toBeNull();
  });

  test('pressing an event shows its read-only details', async () => {
    await renderHomeWithWorkCalendar();

    await pressButton(DEVICE_EVENT_LABEL);

    expect(screen.getByLabelText('Work, Read-only. Edit it in your calendar app.')).toBeVisible();
    expect(screen.getByRole('link', { name: 'https://meet.example/sprint-review' })).toBeVisible();
  });

  test.each([
    ['on foreground', emitForegroundEvent],
    ['on pull-to-refresh', emitRefreshEvent],
  ])('events are read again %s', async (_triggerName, emitEvent) => {
    const device = await renderHomeWithWorkCalendar();
    const times = { start: '2027-01-12T12:00:00.000Z', end: '2027-01-12T13:00:00.000Z' };
    device.deviceCalendars.events.push(buildSystemEvent({ calendarId: 'work', title: 'Interview', ...times }));

    await emitEvent();

    expect(await screen.findByRole('button', { name: 'Interview, 13:00 – 14:00, Work' })).toBeVisible();
  });

  test('a calendar that was selected in the picker shows on Home after a restart', async () => {
    const device = createDeviceWithCalendars(await TestUser.signUp(API_URL));
    await openPicker(device);
    await pressButton('Choose calendars');
    await pressControl('switch', 'Work');
    await pressButton('Back');
    await screen.findByRole('button', { name: 'Phone calendars, 1 shown' });

    await screen.unmount();
    await renderApp(device);

    expect(await screen.findByRole('button', { name: DEVICE_EVENT_LABEL })).toBeVisible();
  });

  test('events are written to neither the cache nor the mutation queue', async () => {
    const device = await renderHomeWithWorkCalendar();

    expect([...device.storage.values.values()].join()).not.toContain('Sprint review');
  });

  test('a revoked permission replaces the events with a warning', async () => {
    const device = await renderHomeWithWorkCalendar();
    device.deviceCalendars.permission = 'denied';

    await emitForegroundEvent();

    expect(await screen.findByText('Phone calendars aren’t showing')).toBeVisible();
    expect(screen.queryByText('Sprint review')).toBeNull();
  });

  test('the picker lists calendars once a denied permission is granted in system settings', async () => {
    const device = createDeviceWithCalendars(await TestUser.signUp(API_URL));
    device.deviceCalendars.promptResult = 'denied';
    await openPicker(device);
    await pressButton('Choose calendars');
    await pressButton('Open system settings');

    device.deviceCalendars.permission = 'granted';
    await emitForegroundEvent();

    expect(await screen.findByRole('switch', { name: 'Work' })).toBeVisible();
  });

  test('Try again retries a failed read', async () => {
    const device = createDeviceWithCalendars(await TestUser.signUp(API_URL));
    device.deviceCalendars.permission = 'granted';
    device.deviceCalendars.isFailing = true;
    await openPicker(device);
    await screen.findByText('Couldn’t read your calendars');

    device.deviceCalendars.isFailing = false;
    await pressButton('Try again');

    expect(await screen.findByRole('switch', { name: 'Work' })).toBeVisible();
  });
});

describe('time blocks', () => {
  test('pressing a block opens its task', async () => {
    await renderHomeWithBlock();

    await pressButton(BLOCK_LABEL);

    expect(await screen.findByRole('heading', { name: 'Checklist' })).toBeVisible();
  });

  test('a block moves to the start time that is saved in its editor', async () => {
    await renderHomeWithBlock();

    await pressButton('Move or remove time block for Send draft');
    await pressButton(/^Start time/);
    await pickDateOrTime('13:00');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Send draft, 13:00 – 14:00/ })).toBeVisible();
  });

  test('completing the task hides its future block', async () => {
    await renderHomeWithBlock();

    await pressControl('checkbox', 'Complete Send draft');

    expect(screen.queryByRole('button', { name: BLOCK_LABEL })).toBeNull();
  });
});
